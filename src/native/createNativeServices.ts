import type { Services } from '../shared/services/services';
import { systemClock, yieldToEventLoop } from '../shared/services/systemClock';
import { createNativeAnchorServices } from './anchor/createNativeAnchorServices';
import { createAppHost } from './appHost';
import { appStateMonitor } from './appStateMonitor';
import { asyncStorage } from './asyncStorage';
import { createNativeGuideServices } from './guide/createNativeGuideServices';
import { haptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { linkOpener } from './linkOpener';
import { locationProvider } from './locationProvider';
import { getProviderMap } from './map/getProviderMap';
import { createNetworkMonitor } from './networkMonitor';
import { createNativeOfflineServices } from './offline/createNativeOfflineServices';
import { createNativePointServices } from './points/createNativePointServices';

export function createNativeServices(): Services {
  return {
    appHost: createAppHost(),
    appState: appStateMonitor,
    clock: systemClock,
    haptics,
    keepAwake: createKeepAwake(),
    links: linkOpener,
    location: locationProvider,
    network: createNetworkMonitor(),
    storage: asyncStorage,
    yieldToEventLoop,
    ProviderMap: getProviderMap(),
    ...createNativeAnchorServices(),
    ...createNativeGuideServices(),
    ...createNativeOfflineServices(),
    ...createNativePointServices(),
  };
}
