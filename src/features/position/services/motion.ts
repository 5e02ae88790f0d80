import { getBearingDeg, getDistanceM } from '../../../shared/geo/measure';
import { toKmh, toKnots } from '../../../shared/geo/units';
import type { Fix } from '../../../shared/services/location';

/** A longer gap between two fixes resets the smoothing; this long without one, the fix is stale. */
export const MAX_FIX_GAP_MS = 15_000;

const SMOOTHING_FIX_COUNT = 3;
const MIN_SHOWN_SPEED_KN = 0.5;
const MAX_DERIVED_SPEED_KMH = 150;

/** The latest accepted fix and what follows from it and its predecessors. */
export interface Motion {
  fix: Fix;
  /** False for a first fix, after a gap and after a clock change: timers must restart. */
  isContinuous: boolean;
  recentSpeedsMps: readonly number[];
  /** The median of `recentSpeedsMps`, 0 below 0.5 kn, or null while no speed is known. */
  speedMps: number | null;
  /** Null while `speedMps` is 0 or null. */
  courseDeg: number | null;
}

function isPresent(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value >= 0;
}

function getSpeedMps(fix: Fix, previousFix: Fix | null): number | null {
  const reportedSpeedMps = isPresent(fix.speedMps) ? fix.speedMps : null;
  if (!previousFix) return reportedSpeedMps;

  const distanceM = getDistanceM(previousFix, fix);
  // Android reports an absent speed as 0.
  const isFalseZero = reportedSpeedMps === 0 && distanceM > fix.accuracyM;
  if (reportedSpeedMps !== null && !isFalseZero) return reportedSpeedMps;

  const derivedSpeedMps = distanceM / ((fix.timestampMs - previousFix.timestampMs) / 1000);
  return toKmh(derivedSpeedMps) > MAX_DERIVED_SPEED_KMH ? null : derivedSpeedMps;
}

function getCourseDeg(fix: Fix, previous: Motion | null): number | null {
  if (isPresent(fix.courseDeg)) return fix.courseDeg;
  if (!previous) return null;
  // The bearing between equal positions is undefined and would read as north.
  const hasMoved = fix.lat !== previous.fix.lat || fix.lon !== previous.fix.lon;
  return hasMoved ? getBearingDeg(previous.fix, fix) : previous.courseDeg;
}

/** The median, unlike the mean, ignores a single jump and follows a real change within two fixes. */
function getSmoothedSpeedMps(speedsMps: readonly number[]): number | null {
  const sortedSpeeds = [...speedsMps].sort((first, second) => first - second);
  const lowerMiddle = sortedSpeeds[Math.floor((sortedSpeeds.length - 1) / 2)];
  const upperMiddle = sortedSpeeds[Math.floor(sortedSpeeds.length / 2)];
  if (lowerMiddle === undefined || upperMiddle === undefined) return null;
  const medianMps = (lowerMiddle + upperMiddle) / 2;
  return toKnots(medianMps) < MIN_SHOWN_SPEED_KN ? 0 : medianMps;
}

/** Returns the motion after `fix`, which must have passed `isAcceptableFix`. */
export function updateMotion(motion: Motion | null, fix: Fix): Motion {
  const gapMs = motion ? fix.timestampMs - motion.fix.timestampMs : Infinity;
  const previous = gapMs > 0 && gapMs <= MAX_FIX_GAP_MS ? motion : null;

  const fixSpeedMps = getSpeedMps(fix, previous?.fix ?? null);
  const earlierSpeedsMps = previous?.recentSpeedsMps ?? [];
  const recentSpeedsMps =
    fixSpeedMps === null
      ? earlierSpeedsMps
      : [...earlierSpeedsMps, fixSpeedMps].slice(-SMOOTHING_FIX_COUNT);
  const speedMps = getSmoothedSpeedMps(recentSpeedsMps);

  return {
    fix,
    isContinuous: previous !== null,
    recentSpeedsMps,
    speedMps,
    courseDeg: speedMps ? getCourseDeg(fix, previous) : null,
  };
}
