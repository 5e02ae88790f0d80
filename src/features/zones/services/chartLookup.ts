import type { LatLon } from '../../../shared/geo/coordinates';
import type { Lake, Shoreline } from '../../../shared/map/shorelineSchema';
import type { Content, Zone } from '../../content/core';
import { createPolygonIndex, type PolygonIndex } from './polygonIndex';

type Water = Shoreline['waters'][number];

// An index is built by `buildIndexes` or its first query, and is freed with its bundle.
const zoneIndexes = new WeakMap<readonly Zone[], PolygonIndex<Zone>>();
const waterIndexes = new WeakMap<readonly Water[], PolygonIndex<Water>>();

function getIndex<Item extends Zone | Water>(
  indexes: WeakMap<readonly Item[], PolygonIndex<Item>>,
  items: readonly Item[],
): PolygonIndex<Item> {
  const index = indexes.get(items) ?? createPolygonIndex(items);
  indexes.set(items, index);
  return index;
}

export function buildIndexes({ bundle, shoreline }: Content): void {
  getIndex(zoneIndexes, bundle.zones);
  getIndex(waterIndexes, shoreline.waters);
}

/** Returns whether `zone` applies on the Swiss `date` ("yyyy-MM-dd"); both limits are inclusive. */
export function isZoneActive({ validFrom, validTo }: Zone, date: string): boolean {
  return (validFrom === null || validFrom <= date) && (validTo === null || date <= validTo);
}

/** Returns the `zones` that contain `position` and apply on `date`. */
export function findActiveZones(zones: readonly Zone[], position: LatLon, date: string): Zone[] {
  return getIndex(zoneIndexes, zones)
    .findContaining(position)
    .filter((zone) => isZoneActive(zone, date));
}

export interface ShoreProximity {
  /** Null on charted land. */
  lake: Lake | null;
  /** 0 on charted land. */
  distanceM: number;
}

/**
 * Returns where `position` lies relative to the shore, or null when it is further inland than the
 * shoreline's accuracy plus `positionAccuracyM` can explain.
 */
export function getShoreProximity(
  { waters, accuracyM }: Shoreline,
  position: LatLon,
  positionAccuracyM = 0,
): ShoreProximity | null {
  const index = getIndex(waterIndexes, waters);
  const distanceM = index.getEdgeDistanceM(position);
  const water = index.findContaining(position).at(0);
  if (water) return { lake: water.lake, distanceM };
  return distanceM <= accuracyM + positionAccuracyM ? { lake: null, distanceM: 0 } : null;
}
