import type { LatLon } from '../../../shared/geo/coordinates';
import { getDistanceM } from '../../../shared/geo/measure';

export const MAX_TRACK_POINT_COUNT = 400;
const MIN_POINT_DISTANCE_M = 1;

export interface TrackPoint extends LatLon {
  /** Counts the points of a watch, including those that were dropped. */
  sequenceNumber: number;
}

/**
 * Thins the older half of a full track to about half as many points, evenly over its whole span.
 * Dropping every second point instead would soon erase the first hours of a night.
 */
function thinTrack(track: readonly TrackPoint[]): TrackPoint[] {
  const recentPoints = track.slice(-MAX_TRACK_POINT_COUNT / 2);
  const olderPoints = track.slice(0, -MAX_TRACK_POINT_COUNT / 2);
  const bucketSize = (recentPoints[0]?.sequenceNumber ?? 0) / (MAX_TRACK_POINT_COUNT / 4);
  const pointsByBucket = new Map(
    olderPoints.map((point) => [Math.floor(point.sequenceNumber / bucketSize), point]),
  );
  return [...pointsByBucket.values(), ...recentPoints];
}

/** Returns `track` with `position` appended, unless the boat has hardly moved. */
export function extendSwingTrack(
  track: readonly TrackPoint[],
  { lat, lon }: LatLon,
): readonly TrackPoint[] {
  const lastPoint = track.at(-1);
  if (lastPoint && getDistanceM(lastPoint, { lat, lon }) < MIN_POINT_DISTANCE_M) return track;
  const keptPoints = track.length < MAX_TRACK_POINT_COUNT ? track : thinTrack(track);
  return [...keptPoints, { lat, lon, sequenceNumber: (lastPoint?.sequenceNumber ?? 0) + 1 }];
}
