import type { BoundingBox, LatLon } from './coordinates';

export const COVERAGE_BOX: BoundingBox = { minLat: 46.9, maxLat: 47.4, minLon: 8.4, maxLon: 9.4 };

export function isInsideCoverage({ lat, lon }: LatLon): boolean {
  const { minLat, maxLat, minLon, maxLon } = COVERAGE_BOX;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}
