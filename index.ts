import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createStores } from './src/createStores';
import { loadShippedContent } from './src/loadShippedContent';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();
const stores = createStores(services, loadShippedContent());

registerRootComponent(() => createElement(App, { services, stores }));
