import { z } from 'zod/v3';
import type { LatLon } from '../../../shared/geo/coordinates';
import { getBearingDeg, getCompassPoint } from '../../../shared/geo/measure';
import type { RecordFormat } from '../../../shared/storage/storedRecord';

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 200;
export const DEFAULT_RADIUS_M = 30;
export const RADIUS_STEP_M = 5;

export const ALARM_FIX_COUNT = 3;
export const GPS_TIMEOUT_MS = 60_000;
export const SILENCE_DURATION_MS = 60_000;

const anchorWatchSchema = z.object({
  state: z.enum(['off', 'armed', 'alarming', 'silenced']),
  dropLat: z.number(),
  dropLon: z.number(),
  radiusM: z.number().int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  /** An ISO time, which also identifies the watch. */
  armedAt: z.string(),
  lastDistanceM: z.number(),
  /** Set while `state` is alarming or silenced. */
  alarmCause: z.enum(['drag', 'gpsLost']).nullable(),
  /** Consecutive outside fixes. It stops at ALARM_FIX_COUNT. */
  outsideCount: z.number().int(),
  /** The last usable fix. */
  lastFix: z.object({
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number(),
    timestampMs: z.number(),
  }),
  /** The clock's time when `lastFix` arrived. */
  lastReceivedAtMs: z.number(),
  /** The end of the pause. It stays set when an inside fix re-arms the watch before then. */
  silencedUntilMs: z.number().nullable(),
  /** The longest gap that a restart caused and that the user has not acknowledged. */
  interruptedForMs: z.number().nullable(),
  /** The lowest battery threshold reported since the charger was last connected. */
  batteryWarningPercent: z.number().nullable(),
});

export type AnchorWatch = z.infer<typeof anchorWatchSchema>;
export type AlarmCause = NonNullable<AnchorWatch['alarmCause']>;
export type WatchFix = AnchorWatch['lastFix'];

export const ANCHOR_WATCH_KEY = 'anchorWatch';
export const ANCHOR_WATCH_FORMAT: RecordFormat<AnchorWatch> = {
  version: 1,
  schema: anchorWatchSchema,
};

/** Holds no position and is never stored. */
export const OFF_WATCH: AnchorWatch = {
  state: 'off',
  dropLat: 0,
  dropLon: 0,
  radiusM: DEFAULT_RADIUS_M,
  armedAt: '',
  lastDistanceM: 0,
  alarmCause: null,
  outsideCount: 0,
  lastFix: { lat: 0, lon: 0, accuracyM: 0, timestampMs: 0 },
  lastReceivedAtMs: 0,
  silencedUntilMs: null,
  interruptedForMs: null,
  batteryWarningPercent: null,
};

export function getDropPoint({ dropLat, dropLon }: AnchorWatch): LatLon {
  return { lat: dropLat, lon: dropLon };
}

export function isGpsLost(watch: AnchorWatch, nowMs: number): boolean {
  return nowMs - watch.lastReceivedAtMs >= GPS_TIMEOUT_MS;
}

export function isBoatOutside(watch: AnchorWatch): boolean {
  return watch.lastDistanceM > watch.radiusM;
}

/** Returns where the boat was last seen from the anchor, in whole metres and as a compass point. */
export function getBoatOffset(watch: AnchorWatch) {
  return {
    distanceM: Math.round(watch.lastDistanceM),
    compassPoint: getCompassPoint(getBearingDeg(getDropPoint(watch), watch.lastFix)),
  };
}
