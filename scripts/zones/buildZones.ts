import type { ShipStation, Zone } from '../../src/features/content/core';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';

export function buildZones(_shoreline: Shoreline, _stations: readonly ShipStation[]): Zone[] {
  return [];
}
