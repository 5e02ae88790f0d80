import { getMetersPerPoint } from './camera/mercator';
import type { MapCamera } from './mapTypes';

export const MAX_SCALE_BAR_WIDTH = 110;

export interface ScaleBar {
  width: number;
  label: string;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten metres within MAX_SCALE_BAR_WIDTH. */
export function getScaleBar({ center, zoom }: MapCamera): ScaleBar {
  const metersPerPoint = getMetersPerPoint(center.lat, zoom);
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerPoint;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = ([5, 2].find((factor) => factor * magnitudeM <= maxLengthM) ?? 1) * magnitudeM;
  return {
    width: Math.round(lengthM / metersPerPoint),
    label: lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`,
  };
}
