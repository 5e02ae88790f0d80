import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import type { Content } from '../../content/core';
import { MAX_FIX_GAP_MS, MAX_RELIABLE_ACCURACY_M, type Motion } from '../../position/core';
import { findActiveZones, getShoreProximity } from './chartLookup';
import { findLimitAhead, getSpeedLimit, isOverLimit, type SpeedLimit } from './speedLimit';
import { NO_SPEED_WARNING, updateSpeedWarning, type SpeedWarning } from './speedWarning';
import { updateZoneVisits, type ZoneVisit } from './zoneVisits';

const INACCURACY_TIMEOUT_MS = 5000;

/** What the accurate fixes so far say about the boat and the zones. No setting affects it. */
export interface ZoneTracking {
  /** The timestamp of the latest accurate fix. */
  timestampMs: number;
  /** The timestamp of the first inaccurate fix after it, if any. */
  inaccurateSinceMs: number | null;
  visits: ZoneVisit[];
  speedLimit: SpeedLimit | null;
  speedWarning: SpeedWarning;
  limitAhead: SpeedLimit | null;
  shoreDistanceM: number | null;
}

function skipInaccurateFix(tracking: ZoneTracking, timestampMs: number): ZoneTracking | null {
  const inaccurateSinceMs = tracking.inaccurateSinceMs ?? timestampMs;
  if (timestampMs - inaccurateSinceMs >= INACCURACY_TIMEOUT_MS) return null;
  return { ...tracking, inaccurateSinceMs };
}

/**
 * Returns the tracking after `motion` on the Swiss `date`. Null means that nothing is known: there
 * was no accurate fix yet, or 5 s of inaccurate ones.
 */
export function updateZoneTracking(
  tracking: ZoneTracking | null,
  motion: Motion,
  { bundle, shoreline }: Content,
  date: string,
): ZoneTracking | null {
  const { fix, speedMps, courseDeg } = motion;
  const { timestampMs } = fix;
  // Skipped fixes do not bridge a gap between accurate ones.
  const hasGap = tracking === null || timestampMs - tracking.timestampMs > MAX_FIX_GAP_MS;
  const previous = motion.isContinuous && !hasGap ? tracking : null;
  if (fix.accuracyM > MAX_RELIABLE_ACCURACY_M) {
    return previous && skipInaccurateFix(previous, timestampMs);
  }

  const findZones = (position: LatLon) => findActiveZones(bundle.zones, position, date);
  const zones = findZones(fix);
  const limit = getSpeedLimit(zones, fix, courseDeg);
  const shore = isInsideCoverage(fix) ? getShoreProximity(shoreline, fix, fix.accuracyM) : null;
  const shouldLookAhead = shore !== null && !isOverLimit(speedMps, limit);

  return {
    timestampMs,
    inaccurateSinceMs: null,
    visits: updateZoneVisits(previous?.visits ?? [], zones, timestampMs),
    speedLimit: limit,
    speedWarning: updateSpeedWarning(previous?.speedWarning ?? NO_SPEED_WARNING, {
      timestampMs,
      speedMps,
      limit,
    }),
    limitAhead: shouldLookAhead ? findLimitAhead(motion, findZones) : null,
    shoreDistanceM: shore?.distanceM ?? null,
  };
}
