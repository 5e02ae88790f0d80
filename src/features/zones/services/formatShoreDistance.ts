import { formatDistance } from '../../../shared/geo/units';

/** The shoreline is not accurate enough for a finer figure. */
const DISTANCE_STEP_M = 10;

/** Returns e.g. "≈ 220 m" or "≈ 1.3 km". */
export function formatShoreDistance(distanceM: number): string {
  return `≈ ${formatDistance(Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M)}`;
}
