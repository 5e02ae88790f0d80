import type { Fix } from '../../../shared/services/location';
import { MAX_RELIABLE_ACCURACY_M, type PositionState } from '../../position/core';
import { MAX_RADIUS_M, RADIUS_STEP_M } from './anchorWatch';

const MAX_ARMING_FIX_AGE_MS = 10_000;
const ACCURACY_MARGIN_FACTOR = 2;

/** Returns the position's fix if it is recent and accurate enough to become the drop point. */
export function getArmingFix(
  { motion, receivedAtMs }: Pick<PositionState, 'motion' | 'receivedAtMs'>,
  nowMs: number,
): Fix | null {
  if (!motion || receivedAtMs === null) return null;
  const { fix, isContinuous } = motion;
  // A first fix can come from the system's cache. In a series, an old timestamp is clock skew.
  const takenAtMs = isContinuous ? receivedAtMs : Math.min(receivedAtMs, fix.timestampMs);
  const isRecent = nowMs - takenAtMs <= MAX_ARMING_FIX_AGE_MS;
  return isRecent && fix.accuracyM <= MAX_RELIABLE_ACCURACY_M ? fix : null;
}

/** Whether GPS scatter alone is likely to carry the boat out of the circle. */
export function isRadiusTooSmall(radiusM: number, accuracyM: number): boolean {
  return radiusM < ACCURACY_MARGIN_FACTOR * accuracyM;
}

/** Returns `radiusM`, enlarged where a boat `distanceM` from the anchor would set off the alarm. */
export function getSufficientRadiusM(
  radiusM: number,
  distanceM: number,
  accuracyM: number,
): number {
  const requiredRadiusM = distanceM + ACCURACY_MARGIN_FACTOR * accuracyM;
  const roundedRadiusM = Math.ceil(requiredRadiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return Math.min(MAX_RADIUS_M, Math.max(radiusM, roundedRadiusM));
}
