import type { LatLon } from '../../../shared/geo/coordinates';
import { getDistanceM } from '../../../shared/geo/measure';

export const MAX_TRACK_POINT_COUNT = 400;
const MIN_POINT_DISTANCE_M = 1;

/**
 * Returns `track` with `position` appended, unless the boat has hardly moved. A full track loses
 * every second point of its older half, so that it still covers the whole watch.
 */
export function extendSwingTrack(track: readonly LatLon[], position: LatLon): readonly LatLon[] {
  const lastPoint = track.at(-1);
  if (lastPoint && getDistanceM(lastPoint, position) < MIN_POINT_DISTANCE_M) return track;
  const keptPoints =
    track.length < MAX_TRACK_POINT_COUNT
      ? track
      : track.filter((_, index) => index % 2 === 0 || index >= MAX_TRACK_POINT_COUNT / 2);
  return [...keptPoints, { lat: position.lat, lon: position.lon }];
}
