import type { LatLon } from '../geo/coordinates';
import type { Unsubscribe } from './deviceServices';

/** One GPS reading. It is not validated: see `isAcceptableFix` in the position feature. */
export interface Fix extends LatLon {
  timestampMs: number;
  /** 0 or less when the receiver reported none. */
  accuracyM: number;
  speedMps: number | null;
  courseDeg: number | null;
}

/** `denied` can be asked for again; `blocked` can be changed only in the system settings. */
export type LocationAccess = 'undetermined' | 'granted' | 'denied' | 'blocked' | 'servicesOff';

export type FixListener = (fixes: readonly Fix[]) => void;

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's foreground permission prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /** Leads the user to the system's switch for location services. */
  openLocationSettings: () => Promise<void>;
  /** Delivers foreground fixes about once a second, also for a boat that lies still. */
  watchFixes: (listener: FixListener) => Promise<Unsubscribe>;
}
