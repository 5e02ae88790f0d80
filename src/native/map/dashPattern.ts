import { PixelRatio, Platform } from 'react-native';
import { COVERAGE_BOX } from '../../shared/geo/coverage';
import { getMetersPerPoint } from '../../shared/map/camera/mercator';

/** iOS creates one span per dash along the whole line, so dashes stop shrinking at this zoom. */
const MAX_DASH_ZOOM = 15;
const CENTER_LAT = (COVERAGE_BOX.minLat + COVERAGE_BOX.maxLat) / 2;

/** Returns one point in the unit of `lineDashPattern`: metres on iOS, pixels on Android. */
export function getDashUnitsPerPoint(zoom: number): number {
  if (Platform.OS !== 'ios') return PixelRatio.get();
  return getMetersPerPoint(CENTER_LAT, Math.min(Math.round(zoom), MAX_DASH_ZOOM));
}
