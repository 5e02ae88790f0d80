import * as turf from '@turf/turf';
import type { ShipStation } from '../../src/features/content/core';
import { toLonLat } from '../../src/shared/geo/coordinates';
import {
  bufferArea,
  COVERAGE_AREA,
  createCircle,
  createCorridor,
  subtractArea,
  uniteAreas,
  type Area,
} from '../shoreline/areas';
import { findChartedIsland } from '../shoreline/buildWaters';
import type { ChartFeatures } from '../shoreline/chartFeatures';
import type { CantonArea } from '../shoreline/sourceFiles';
import type { WaterAreas } from './createWaterAreas';
import type { Shape } from './zoneDefinitions';

/** The borders come from the same generalised map as the default shoreline. */
const CANTON_BORDER_ACCURACY_M = 50;

export interface ShapeContext {
  water: WaterAreas;
  shorelineAccuracyM: number;
  stations: readonly ShipStation[];
  cantons: readonly CantonArea[];
  islands: ChartFeatures['islands'];
}

function getCantonArea(codes: readonly CantonArea['id'][], context: ShapeContext): Area {
  return uniteAreas(context.cantons.filter(({ id }) => codes.includes(id)));
}

function getIslandArea(name: string, { islands, water }: ShapeContext): Area {
  const island = islands.find((candidate) => candidate.name === name);
  const area = island && findChartedIsland(water.charted, island);
  if (!area) throw new Error(`The shoreline has no island named "${name}".`);
  return area;
}

/** Returns the area of `shape`, land included. Shapes that follow charted lines are grown by their accuracy. */
export function resolveShape(shape: Shape, context: ShapeContext): Area {
  if ('anyOf' in shape) return uniteAreas(shape.anyOf.map((part) => resolveShape(part, context)));
  if ('polygon' in shape) return turf.polygon([[...shape.polygon, ...shape.polygon.slice(0, 1)]]);
  if ('circle' in shape) return createCircle(shape.circle.center, shape.circle.radiusM);
  if ('corridor' in shape) {
    return createCorridor(shape.corridor.line, shape.corridor.halfWidthM);
  }
  if ('shoreDistanceM' in shape) {
    return subtractArea(COVERAGE_AREA, context.water.getOpenWater(shape.shoreDistanceM));
  }
  if ('cantons' in shape) {
    return bufferArea(getCantonArea(shape.cantons, context), CANTON_BORDER_ACCURACY_M);
  }
  if ('islands' in shape) {
    const islands = uniteAreas(shape.islands.names.map((name) => getIslandArea(name, context)));
    return bufferArea(islands, shape.islands.distanceM + context.shorelineAccuracyM);
  }
  const cantonArea = getCantonArea(shape.stations.cantons, context);
  const circles = context.stations
    .map(toLonLat)
    .filter((position) => turf.booleanPointInPolygon(position, cantonArea))
    .map((position) => createCircle(position, shape.stations.distanceM));
  return uniteAreas(circles);
}
