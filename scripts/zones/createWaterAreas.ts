import type { Lake, Shoreline } from '../../src/shared/map/shorelineSchema';
import { bufferArea, createCorridor, subtractArea, toArea, type Area } from '../shoreline/areas';
import type { ChartFeatures } from '../shoreline/chartFeatures';

/** The areas of one water that its zones are cut from. */
export interface WaterAreas {
  charted: Area;
  /** All that may really be water: `charted`, grown onto the land by its accuracy. */
  grown: Area;
  /** Returns the water that is certainly further than `distanceM` from the shore. */
  getOpenWater: (distanceM: number) => Area;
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
): Record<Lake, WaterAreas> {
  const getChartedArea = (lake: Lake) => toArea(waters.filter((water) => water.lake === lake));
  const createLakeAreas = (lake: Lake) => {
    const charted = getChartedArea(lake);
    return createAreas(charted, bufferArea(charted, accuracyM), accuracyM);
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
