import type { ShipStation } from '../../src/features/content/core';
import { toLatLon } from '../../src/shared/geo/coordinates';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { buildLabels } from './buildLabels';
import { buildWaters } from './buildWaters';
import { loadChartFeatures } from './chartFeatures';
import { loadCantonBorders, loadLakeSource, loadTowns } from './sourceFiles';

/** For the canton borders, the islands and the place names, whatever the lakes' source is. */
const FIXED_CREDITS = ['BFS GEOSTAT', 'swisstopo', 'GeoNames'];

/** Returns the base chart, built from the files in content/shoreline/. */
export function buildShoreline(stations: readonly ShipStation[]): Shoreline {
  const source = loadLakeSource();
  const features = loadChartFeatures();
  const waters = buildWaters(source.features, features);
  const credits = new Set([source.credit, ...FIXED_CREDITS]);
  return {
    accuracyM: source.accuracyM,
    attribution: `© ${[...credits].join(', ')}`,
    waters,
    cantonBorders: loadCantonBorders(),
    ferryLanes: features.ferryLanes,
    labels: buildLabels({ waters, features, towns: loadTowns(), stations }),
    shoals: features.shoals.map(({ name, position }) => ({ name, ...toLatLon(position) })),
  };
}
