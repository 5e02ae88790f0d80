import * as turf from '@turf/turf';
import type { Lake, Shoreline } from '../../src/shared/map/shorelineSchema';
import { bufferFeature, subtractArea, toArea, type Area } from '../shoreline/areas';
import type { ChartFeatures } from '../shoreline/chartFeatures';

/** The areas of one water that its zones are cut from. */
export interface WaterAreas {
  charted: Area;
  /** All that may really be water: `charted`, grown onto the land by its accuracy. */
  grown: Area;
  /** Returns all of `grown` that may really lie within `distanceM` of the shore. */
  getShoreBand: (distanceM: number) => Area;
}

function createAreas(charted: Area, grown: Area, accuracyM: number): WaterAreas {
  const bandsByDistance = new Map<number, Area>();
  return {
    charted,
    grown,
    getShoreBand(distanceM) {
      const band =
        bandsByDistance.get(distanceM) ??
        subtractArea(grown, bufferFeature(charted, -(distanceM + accuracyM)));
      bandsByDistance.set(distanceM, band);
      return band;
    },
  };
}

export function createWaterAreas(
  { waters, accuracyM }: Pick<Shoreline, 'waters' | 'accuracyM'>,
  canal: ChartFeatures['linthCanal'],
): Record<Lake, WaterAreas> {
  const getChartedArea = (lake: Lake) => toArea(waters.filter((water) => water.lake === lake));
  const createLakeAreas = (lake: Lake) => {
    const charted = getChartedArea(lake);
    return createAreas(charted, bufferFeature(charted, accuracyM), accuracyM);
  };
  const zurich = createLakeAreas('zurich');
  const walen = createLakeAreas('walen');

  // The canal keeps its own accuracy after a shoreline import. It ends at the charted lakes, so it
  // overlaps their zones at both mouths and leaves no gap.
  const canalStrip = bufferFeature(
    turf.lineString(canal.centerline),
    canal.widthM / 2 + canal.accuracyM,
  );
  const grownCanal = [zurich.charted, walen.charted].reduce(subtractArea, canalStrip);
  return {
    zurich,
    walen,
    linth: createAreas(getChartedArea('linth'), grownCanal, canal.accuracyM),
  };
}
