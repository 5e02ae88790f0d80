import { geoMercator } from 'd3-geo';
import type { LatLon, LonLat } from '../../geo/coordinates';

/** Width of the Web Mercator square in points at zoom 0. */
const WORLD_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;

/** Web Mercator coordinates in points at zoom 0; y grows southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

export type WorldBox = [minX: number, minY: number, maxX: number, maxY: number];

const projection = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([WORLD_SIZE / 2, WORLD_SIZE / 2]);

/** Returns the `[x, y]` world coordinates of `vertex`. */
export function projectVertex(vertex: LonLat): [x: number, y: number] {
  return projection(vertex) ?? [NaN, NaN];
}

export function projectPosition({ lat, lon }: LatLon): WorldPoint {
  const point = projectVertex([lon, lat]);
  return { x: point[0], y: point[1] };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLon {
  const [lon, lat] = projection.invert?.([x, y]) ?? [NaN, NaN];
  return { lat, lon };
}

/** Returns the ground distance that one screen point covers at latitude `lat` and `zoom`. */
export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / (WORLD_SIZE * 2 ** zoom);
}
