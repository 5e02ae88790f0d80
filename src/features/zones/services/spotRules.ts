import type { LatLon } from '../../../shared/geo/coordinates';
import { isInsideCoverage } from '../../../shared/geo/coverage';
import type { Content, Zone } from '../../content/core';
import { findActiveZones, getShoreProximity, type ShoreProximity } from './chartLookup';
import { compareZones } from './zoneOrder';

export type SpotRules =
  | { kind: 'outsideCoverage' | 'land' }
  | { kind: 'water'; shore: ShoreProximity | null; zones: Zone[] };

/** Overlapping polygons of one rule differ in nothing that the user reads. */
function getRuleKey({ id, name, description }: Zone): string {
  return name === undefined ? id : `${name}\n${description}`;
}

/** Returns each rule that applies at `position` on `date` once, most important first. */
export function getSpotRules(
  { bundle, shoreline }: Content,
  position: LatLon,
  date: string,
): SpotRules {
  if (!isInsideCoverage(position)) return { kind: 'outsideCoverage' };
  const shore = getShoreProximity(shoreline, position);
  const zones = findActiveZones(bundle.zones, position, date).sort(compareZones);
  if (!shore && zones.length === 0) return { kind: 'land' };
  const zonesByRule = new Map(zones.map((zone) => [getRuleKey(zone), zone]));
  return { kind: 'water', shore, zones: [...zonesByRule.values()] };
}
