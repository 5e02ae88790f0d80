import type { Fix } from '../../../shared/services/location';

/** A timestamp further ahead of the clock than this is wrong, or the clock was set back. */
const MAX_TIMESTAMP_LEAD_MS = 10_000;

/** Zone rules and the anchor watch distrust a fix whose `accuracyM` exceeds this. */
export const MAX_RELIABLE_ACCURACY_M = 50;

function hasValidValues({ lat, lon, accuracyM, timestampMs }: Fix): boolean {
  const isFinite = [lat, lon, accuracyM, timestampMs].every(Number.isFinite);
  return isFinite && accuracyM > 0 && !(lat === 0 && lon === 0);
}

/**
 * Returns whether `fix` has valid values and is newer than `lastTimestampMs`. An older fix passes
 * when `lastTimestampMs` lies ahead of `nowMs`: one wrong timestamp must not block all later fixes.
 */
export function isAcceptableFix(fix: Fix, lastTimestampMs: number | null, nowMs: number): boolean {
  if (!hasValidValues(fix)) return false;
  if (lastTimestampMs === null || fix.timestampMs > lastTimestampMs) return true;
  const isDuplicate = fix.timestampMs === lastTimestampMs;
  return !isDuplicate && lastTimestampMs - nowMs > MAX_TIMESTAMP_LEAD_MS;
}

/** Returns the fixes of a batch oldest first, without those whose values are invalid. */
export function sortFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter(hasValidValues)
    .sort((first, second) => first.timestampMs - second.timestampMs);
}
