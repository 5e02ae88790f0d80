import type { ShipStation, Zone } from '../../src/features/content/core';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import {
  COVERAGE_AREA,
  cropArea,
  intersectAreas,
  subtractArea,
  toStoredPolygons,
  type Area,
} from '../shoreline/areas';
import { loadChartFeatures } from '../shoreline/chartFeatures';
import { loadCantonAreas } from '../shoreline/sourceFiles';
import { createWaterAreas } from './createWaterAreas';
import { resolveShape, type ShapeContext } from './resolveShape';
import { loadZoneDefinitions, type Shape, type ZoneDefinition } from './zoneDefinitions';

function computeZoneArea(within: Shape[], except: Shape[], context: ShapeContext): Area {
  const resolve = (shape: Shape) => resolveShape(shape, context);
  const includedArea = within.map(resolve).reduce(intersectAreas, COVERAGE_AREA);
  const zoneArea = except.map(resolve).reduce(subtractArea, includedArea);
  return cropArea(context.water.grown, zoneArea);
}

/** Returns one zone for each polygon that a definition yields on each of its lakes. */
export function buildZones(
  shoreline: Pick<Shoreline, 'waters' | 'accuracyM'>,
  stations: readonly ShipStation[],
  definitions: readonly ZoneDefinition[] = loadZoneDefinitions(),
): Zone[] {
  const { islands, linthCanal } = loadChartFeatures();
  const waterAreas = createWaterAreas(shoreline, linthCanal, stations);
  const cantons = loadCantonAreas();

  return definitions.flatMap(({ id, lakes, within, except, downstreamSpeedLimitKmh, ...rule }) =>
    lakes.flatMap((lake) => {
      const area = computeZoneArea(within, except, {
        water: waterAreas[lake],
        shorelineAccuracyM: shoreline.accuracyM,
        stations,
        cantons,
        islands,
      });
      const polygons = toStoredPolygons(area);
      if (polygons.length === 0) throw new Error(`Zone "${id}" covers no water of lake "${lake}".`);
      return polygons.map(({ polygon, holes }, index) => ({
        ...rule,
        id: `${id}-${lake}-${index + 1}`,
        lake,
        polygon,
        holes: holes.length > 0 ? holes : undefined,
        downstream: downstreamSpeedLimitKmh
          ? { speedLimitKmh: downstreamSpeedLimitKmh, centerline: linthCanal.centerline }
          : undefined,
      }));
    }),
  );
}
