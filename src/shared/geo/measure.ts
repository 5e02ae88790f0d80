import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { toLonLat, type LatLon } from './coordinates';

/** Returns the haversine distance in metres. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  return distance(toLonLat(from), toLonLat(to), { units: 'meters' });
}

/** Returns the initial bearing in degrees clockwise from true north, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return (bearing(toLonLat(from), toLonLat(to)) + 360) % 360;
}

/** Returns the position that lies `distanceM` from `origin` on `bearingDeg`. */
export function getDestination(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const point = destination(toLonLat(origin), distanceM, bearingDeg, { units: 'meters' });
  const [lon = NaN, lat = NaN] = point.geometry.coordinates;
  return { lat, lon };
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the nearest of the eight compass points for `bearingDeg` in [0, 360]. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'n';
}

export interface ItemWithDistance<Item> {
  item: Item;
  /** Null without an origin. */
  distanceM: number | null;
}

/** Returns `items` nearest first, or in their given order when `origin` is null. */
export function sortByDistance<Item extends LatLon>(
  items: readonly Item[],
  origin: LatLon | null,
): ItemWithDistance<Item>[] {
  if (!origin) return items.map((item) => ({ item, distanceM: null }));
  return items
    .map((item) => ({ item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
