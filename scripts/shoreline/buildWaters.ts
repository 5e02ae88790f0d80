import * as turf from '@turf/turf';
import type { Lake, Shoreline } from '../../src/shared/map/shorelineSchema';
import {
  createCorridor,
  getPolygonRings,
  subtractArea,
  toStoredPolygons,
  uniteAreas,
  type Area,
} from './areas';
import type { ChartFeatures } from './chartFeatures';
import type { LakeSource } from './sourceFiles';

type Island = ChartFeatures['islands'][number];
type Waterway = ChartFeatures['hurdenChannel'];

const ELLIPSE_VERTEX_COUNT = 32;

function createIslandEllipse(island: Island): Area {
  return turf.ellipse(island.center, island.lengthM / 2, island.widthM / 2, {
    units: 'meters',
    steps: ELLIPSE_VERTEX_COUNT,
    // At angle 0 the first semi-axis points east.
    angle: island.bearingDeg - 90,
  });
}

function createWaterwayArea({ centerline, widthM }: Waterway): Area {
  return createCorridor(centerline, widthM / 2);
}

/** Returns the largest hole of `water` that overlaps the ellipse of `island`, if there is one. */
export function findChartedIsland(water: Area, island: Island): Area | undefined {
  const ellipse = createIslandEllipse(island);
  return getPolygonRings(water)
    .flatMap(([, ...holes]) => holes.map((hole) => turf.polygon([hole])))
    .filter((hole) => turf.booleanIntersects(hole, ellipse))
    .sort((first, second) => turf.area(second) - turf.area(first))[0];
}

function addMissingIslands(lake: Area, islands: readonly Island[]): Area {
  const ellipses = islands
    .filter((island) => turf.booleanPointInPolygon(island.center, lake))
    .filter((island) => !findChartedIsland(lake, island))
    .map(createIslandEllipse);
  return ellipses.length > 0 ? subtractArea(lake, uniteAreas(ellipses)) : lake;
}

function addMissingChannel(lake: Area, channel: Waterway): Area {
  const midpoint = turf.centroid(turf.lineString(channel.centerline));
  if (turf.booleanPointInPolygon(midpoint, lake)) return lake;
  return uniteAreas([lake, createWaterwayArea(channel)]);
}

function toWaters(lake: Lake, area: Area): Shoreline['waters'] {
  return toStoredPolygons(area).map((polygon) => ({ lake, ...polygon }));
}

/** Returns the lakes with their islands and the Hurden channel, and the canal between them. */
export function buildWaters(
  lakes: LakeSource['features'],
  features: ChartFeatures,
): Shoreline['waters'] {
  const lakeWaters = lakes.flatMap((lake) => {
    const area = lake.id === 'zurich' ? addMissingChannel(lake, features.hurdenChannel) : lake;
    return toWaters(lake.id, addMissingIslands(area, features.islands));
  });
  const canal = lakes.reduce(subtractArea, createWaterwayArea(features.linthCanal));
  return [...lakeWaters, ...toWaters('linth', canal)];
}
