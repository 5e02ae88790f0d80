import type { ComponentType } from 'react';
import type { ProviderMapProps } from '../map/mapTypes';
import type { AnchorServices } from './anchorServices';
import type {
  AppHost,
  AppStateMonitor,
  Clock,
  Haptics,
  KeepAwake,
  KeyValueStore,
  LinkOpener,
  NetworkMonitor,
} from './deviceServices';
import type { GuideServices } from './guideServices';
import type { LocationProvider } from './location';
import type { OfflineServices } from './offlineServices';
import type { PointServices } from './pointServices';

/** Everything that the app needs from the device and the network. An entry point hands it in. */
export interface Services extends AnchorServices, GuideServices, OfflineServices, PointServices {
  appHost: AppHost;
  appState: AppStateMonitor;
  clock: Clock;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: LinkOpener;
  location: LocationProvider;
  network: NetworkMonitor;
  storage: KeyValueStore;
  /** Resolves in a later turn of the event loop, so that touches and fixes are handled between. */
  yieldToEventLoop: () => Promise<void>;
  /** The Google map, or null when the build has no API key. */
  ProviderMap: ComponentType<ProviderMapProps> | null;
}
