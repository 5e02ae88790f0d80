import type { LatLon } from '../../../shared/geo/coordinates';
import type { AnchorWatch } from '../services/anchorWatch';
import type { TrackPoint } from '../services/swingTrack';
import type { EffectName } from './effects/createEffectRunner';

export type ArmingRefusal = 'locationOff' | 'noBackgroundAccess' | 'noFix' | 'trackingFailed';

/** Each action resolves once its effects have run. Only `deleteStoredData` can reject. */
export interface AnchorState {
  watch: AnchorWatch;
  isWatching: boolean;
  /** While `unreadable`, the task and the notifications of the stored watch are left running. */
  loadStatus: 'pending' | 'loaded' | 'unreadable';
  /** The boat's positions since arming or since the last restart, oldest first. */
  track: readonly TrackPoint[];
  /** The effects whose last run failed. Every fix and every tick runs them again. */
  failedEffects: readonly EffectName[];
  isTestingAlarm: boolean;
  /** Resumes the stored watch and connects the foreground fixes and the notification buttons. */
  start: () => Promise<void>;
  /** Starts a watch around the position store's current fix. */
  arm: (radiusM: number) => Promise<'armed' | ArmingRefusal>;
  silence: () => Promise<void>;
  disarm: () => Promise<void>;
  changeCircle: (center: LatLon, radiusM: number) => Promise<void>;
  acknowledgeInterruption: () => Promise<void>;
  /** Runs the signals of an alarm without changing the watch. A real alarm ends the test. */
  setTestingAlarm: (isTestingAlarm: boolean) => Promise<void>;
  /** Checks the permissions again and repeats the effects that failed. */
  refresh: () => Promise<void>;
  /** Stops a running watch and removes its stored state. */
  deleteStoredData: () => Promise<void>;
}
