import { version } from '../package.json';
import { appStateMonitor } from '../src/native/appStateMonitor';
import { asyncStorage } from '../src/native/asyncStorage';
import type { Services } from '../src/shared/services/services';
import { systemClock, yieldToEventLoop } from '../src/shared/services/systemClock';
import { createDevAnchorServices } from './anchor/createDevAnchorServices';
import { createDevGuideServices } from './guide/createDevGuideServices';
import { createDevOfflineServices } from './offline/createDevOfflineServices';
import { createDevPointServices } from './points/createDevPointServices';
import { createSimulatedLocation } from './simulator/createSimulatedLocation';
import type { Simulator } from './simulator/createSimulator';

/** Stand-ins that run in a browser and in a development build, steered by `simulator`. */
export function createDevServices(simulator: Simulator): Services {
  const { logEvent } = simulator.getState();
  return {
    appHost: {
      appVersion: version,
      languageCodes: [globalThis.navigator.language?.slice(0, 2) ?? 'en'],
      hideSplashScreen: () => {},
    },
    appState: appStateMonitor,
    clock: systemClock,
    haptics: {
      playWarning: () => logEvent('Vibration: warning'),
      playTap: () => logEvent('Vibration: tap'),
    },
    keepAwake: { setEnabled: () => {} },
    links: {
      async dialNumber(phoneNumber) {
        logEvent(`Dial ${phoneNumber}`);
        return simulator.getState().canDial;
      },
      openWebPage: async (url) => logEvent(`Open ${url}`),
      openAppSettings: async () => logEvent('Open system settings'),
    },
    location: createSimulatedLocation(simulator),
    network: { isOnline: () => simulator.getState().isOnline, subscribe: simulator.subscribe },
    storage: asyncStorage,
    yieldToEventLoop,
    ProviderMap: null,
    ...createDevAnchorServices(simulator),
    ...createDevGuideServices(simulator),
    ...createDevOfflineServices(simulator),
    ...createDevPointServices(simulator),
  };
}
