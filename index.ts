import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createStores } from './src/createStores';
import { createNativeServices } from './src/native/createNativeServices';
import { shippedContent } from './src/shippedContent';

const services = createNativeServices();

// The anchor store defines the background location task. That must happen here, at module scope:
// the system can launch the app for the task alone, and then no component is mounted.
const stores = createStores(services, shippedContent);

registerRootComponent(() => createElement(App, { services, stores }));
