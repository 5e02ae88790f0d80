import * as turf from '@turf/turf';
import type { ShipStation } from '../../src/features/content/core';
import { toLonLat } from '../../src/shared/geo/coordinates';
import type { Lake, Shoreline } from '../../src/shared/map/shorelineSchema';
import {
  bufferArea,
  createCircle,
  createCorridor,
  subtractArea,
  toArea,
  uniteAreas,
  type Area,
} from '../shoreline/areas';
import type { ChartFeatures } from '../shoreline/chartFeatures';

const LANDING_RADIUS_M = 50;

/** The areas of one water that its zones are cut from. */
export interface WaterAreas {
  charted: Area;
  /** All that may really be water: `charted`, grown onto the land by its accuracy. */
  grown: Area;
  /** Returns the water that is certainly further than `distanceM` from the shore. */
  getOpenWater: (distanceM: number) => Area;
}

/**
 * Grows a lake by `accuracyM`, and around the landings that it has on land: they are on the water
 * even where the shoreline errs by more. Stations far from the lake, on the Limmat, stay outside.
 */
function growLake(charted: Area, accuracyM: number, stations: readonly ShipStation[]): Area {
  const grown = bufferArea(charted, accuracyM);
  const landings = stations
    .map(toLonLat)
    .filter((position) => !turf.booleanPointInPolygon(position, charted))
    .map((position) => createCircle(position, LANDING_RADIUS_M))
    .filter((landing) => turf.booleanIntersects(landing, grown));
  return uniteAreas([grown, ...landings]);
}

function createAreas(charted: Area, grown: Area, accuracyM: number): WaterAreas {
  const openWaterByDistance = new Map<number, Area>();
  return {
    charted,
    grown,
    getOpenWater(distanceM) {
      const openWater =
        openWaterByDistance.get(distanceM) ?? bufferArea(charted, -(distanceM + accuracyM));
      openWaterByDistance.set(distanceM, openWater);
      return openWater;
    },
  };
}

export function createWaterAreas(
  { waters, accuracyM }: Pick<Shoreline, 'waters' | 'accuracyM'>,
  canal: ChartFeatures['linthCanal'],
  stations: readonly ShipStation[],
): Record<Lake, WaterAreas> {
  const getChartedArea = (lake: Lake) => toArea(waters.filter((water) => water.lake === lake));
  const createLakeAreas = (lake: Lake) => {
    const charted = getChartedArea(lake);
    const lakeStations = stations.filter((station) => station.lake === lake);
    return createAreas(charted, growLake(charted, accuracyM, lakeStations), accuracyM);
  };
  const zurich = createLakeAreas('zurich');
  const walen = createLakeAreas('walen');

  // The canal keeps its own accuracy after a shoreline import. It ends at the charted lakes, so it
  // overlaps their zones at both mouths and leaves no gap.
  const canalStrip = createCorridor(canal.centerline, canal.widthM / 2 + canal.accuracyM);
  const grownCanal = [zurich.charted, walen.charted].reduce(subtractArea, canalStrip);
  return {
    zurich,
    walen,
    linth: createAreas(getChartedArea('linth'), grownCanal, canal.accuracyM),
  };
}
