import * as turf from '@turf/turf';
import type { Position } from 'geojson';

const PASS_COUNT = 3;
const MAX_CUT_M = 60;

function interpolate(from: Position, to: Position, fraction: number): Position {
  return from.map((value, axis) => value + ((to[axis] ?? value) - value) * fraction);
}

function cutCorners(ring: Position[]): Position[] {
  const vertices = ring.flatMap((start, index) => {
    const end = ring[index + 1];
    if (!end) return [];
    const fraction = Math.min(0.25, MAX_CUT_M / turf.distance(start, end, { units: 'meters' }));
    return [interpolate(start, end, fraction), interpolate(end, start, fraction)];
  });
  return [...vertices, ...vertices.slice(0, 1)];
}

/**
 * Rounds a closed ring by Chaikin's algorithm. Unlike Turf's `polygonSmooth` it limits each cut to
 * MAX_CUT_M, since a quarter of a 2 km edge would move the shore by hundreds of metres.
 */
export function roundCorners(ring: Position[]): Position[] {
  let roundedRing = ring;
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    roundedRing = cutCorners(roundedRing);
  }
  return roundedRing;
}
