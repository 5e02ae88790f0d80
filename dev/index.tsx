import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createStores } from '../src/createStores';
import { shippedContent } from '../src/shippedContent';
import { createDevServices } from './createDevServices';
import { createSimulator } from './simulator/createSimulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';

const simulator = createSimulator();
const services = createDevServices(simulator);
const stores = createStores(services, shippedContent);

// The browser tests and the browser's console steer the boat through this global.
Object.assign(globalThis, { simulator });

function DevApp() {
  return (
    <>
      <App services={services} stores={stores} />
      <SimulatorPanel simulator={simulator} />
    </>
  );
}

registerRootComponent(DevApp);
