import type { TFunction } from 'i18next';
import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import { getBearingDeg, getCompassPoint, sortByDistance } from '../../../shared/geo/measure';
import { formatDistance } from '../../../shared/geo/units';

/** A landmark further away than this does not help a dispatcher. */
const MAX_LANDMARK_DISTANCE_M = 10_000;
const DISTANCE_STEP_M = 50;

export interface Landmark extends LatLon {
  name: string;
}

/**
 * Returns `position` relative to the nearest of `landmarks`, e.g. "600 m south-west of Meilen".
 * Returns null outside the coverage box and beyond MAX_LANDMARK_DISTANCE_M.
 */
export function describePosition(
  position: LatLon,
  landmarks: readonly Landmark[],
  t: TFunction,
): string | null {
  const [nearest] = sortByDistance(landmarks, position);
  const distanceM = nearest?.distanceM ?? Infinity;
  if (!nearest || distanceM > MAX_LANDMARK_DISTANCE_M || !isInsideCoverage(position)) return null;

  const { name } = nearest.item;
  if (distanceM < DISTANCE_STEP_M) return t('contacts.position.atLandmark', { name });
  return t('contacts.position.fromLandmark', {
    name,
    distance: formatDistance(Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M),
    direction: t(`common.compass.${getCompassPoint(getBearingDeg(nearest.item, position))}`),
  });
}
