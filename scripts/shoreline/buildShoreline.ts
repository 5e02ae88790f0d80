import type { ShipStation } from '../../src/features/content/core';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';

export function buildShoreline(_stations: readonly ShipStation[]): Shoreline {
  return {
    accuracyM: 50,
    attribution: '',
    waters: [],
    cantonBorders: [],
    ferryLanes: [],
    labels: [],
    shoals: [],
  };
}
