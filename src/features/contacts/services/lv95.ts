import type { BoundingBox, LatLon } from '../../../shared/geo/coordinates';

/** The extent of Switzerland, outside which the Swiss grid is not used. */
const LV95_BOX: BoundingBox = { minLat: 45.82, maxLat: 47.81, minLon: 5.96, maxLon: 10.49 };

const ARC_SECONDS_PER_DEGREE = 3600;

export interface Lv95Position {
  eastM: number;
  northM: number;
}

/**
 * Converts WGS84 to the Swiss grid LV95 with swisstopo's approximate formula, which is good to
 * about 1 m. Returns null outside LV95_BOX.
 */
export function toLv95({ lat, lon }: LatLon): Lv95Position | null {
  const { minLat, maxLat, minLon, maxLon } = LV95_BOX;
  if (lat < minLat || lat > maxLat || lon < minLon || lon > maxLon) return null;

  // The offsets from Bern in units of 10,000 arc seconds.
  const phi = (lat * ARC_SECONDS_PER_DEGREE - 169_028.66) / 10_000;
  const lambda = (lon * ARC_SECONDS_PER_DEGREE - 26_782.5) / 10_000;
  return {
    eastM:
      2_600_072.37 +
      211_455.93 * lambda -
      10_938.51 * lambda * phi -
      0.36 * lambda * phi ** 2 -
      44.54 * lambda ** 3,
    northM:
      1_200_147.07 +
      308_807.95 * phi +
      3_745.25 * lambda ** 2 +
      76.63 * phi ** 2 -
      194.56 * lambda ** 2 * phi +
      119.79 * phi ** 3,
  };
}

/** Returns e.g. "2 695 890 / 1 231 530": east, then north, in whole metres. */
export function formatLv95({ eastM, northM }: Lv95Position): string {
  return [eastM, northM]
    .map((valueM) => valueM.toFixed(0).replace(/^(\d)(\d{3})(\d{3})$/, '$1\u00a0$2\u00a0$3'))
    .join(' / ');
}
