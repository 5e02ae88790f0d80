import type { Sample } from '../../../shared/services/guideServices';
import { getSwissDate } from '../../../shared/time/swissTime';

const CENTIMETRES_PER_METRE = 100;

/**
 * Metres above sea level from January to December, by gauge id. Computed from BAFU's daily means
 * of 1991 to 2020 (gauge 2014: from 2008). There is none for the Linth Canal.
 */
const MONTHLY_MEAN_LEVELS_M: Record<string, readonly number[]> = {
  2209: [
    405.8, 405.72, 405.77, 405.92, 406.02, 406.04, 406.02, 406.01, 406.01, 405.96, 405.92, 405.9,
  ],
  2014: [
    405.76, 405.68, 405.72, 405.87, 405.96, 406.01, 405.98, 405.97, 405.97, 405.93, 405.88, 405.85,
  ],
  2118: [
    418.54, 418.54, 418.66, 418.94, 419.57, 419.65, 419.37, 419.16, 419.06, 418.82, 418.68, 418.6,
  ],
};

/** Returns whole centimetres above the mean of the month of `level`, or null without a mean. */
export function getDifferenceFromMeanCm(gaugeId: string, level: Sample): number | null {
  const monthIndex = Number(getSwissDate(level.timeMs).slice(5, 7)) - 1;
  const meanLevelM = MONTHLY_MEAN_LEVELS_M[gaugeId]?.[monthIndex];
  if (meanLevelM === undefined) return null;
  return Math.round((level.value - meanLevelM) * CENTIMETRES_PER_METRE);
}
