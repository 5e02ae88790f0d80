import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Sample } from '../../../shared/services/guideServices';
import { addCalendarDays, listDates } from '../../../shared/time/calendarDate';
import { getSwissDate, parseSwissDateTime } from '../../../shared/time/swissTime';

export const HISTORY_DURATION_MS = 7 * millisecondsInDay;
/** Longer than the 3 hours by which the hourly means trail the current value. */
const MAX_GAP_MS = 6 * millisecondsInHour;

/** Shares of the plot, from 0 at its left and top edge to 1. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartLayout {
  /** The line, broken where measurements are missing. */
  segments: ChartPoint[][];
  currentPoint: ChartPoint;
  /** The Swiss days, each with the part of the x axis that it covers. */
  days: { date: string; startX: number; endX: number }[];
  minValue: number;
  maxValue: number;
  /** The values at the bottom and the top edge. */
  axisMinValue: number;
  axisMaxValue: number;
}

/**
 * Lays out the 7 days up to `current`, or returns null when `history` has no sample in them.
 * The y axis spans at least `minSpan`, so that a steady value does not look like a storm.
 */
export function createChartLayout(
  history: readonly Sample[],
  current: Sample,
  minSpan: number,
): ChartLayout | null {
  const startMs = current.timeMs - HISTORY_DURATION_MS;
  const pastSamples = history.filter(({ timeMs }) => timeMs >= startMs && timeMs < current.timeMs);
  if (pastSamples.length === 0) return null;

  const samples = [...pastSamples, current];
  const values = samples.map(({ value }) => value);
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const span = Math.max(maxValue - minValue, minSpan);
  const axisMaxValue = (minValue + maxValue + span) / 2;

  function getX(timeMs: number): number {
    return Math.min(1, Math.max(0, (timeMs - startMs) / HISTORY_DURATION_MS));
  }
  function getPoint({ timeMs, value }: Sample): ChartPoint {
    return { x: getX(timeMs), y: (axisMaxValue - value) / span };
  }

  const segments: ChartPoint[][] = [];
  let previousTimeMs = -Infinity;
  for (const sample of samples) {
    if (sample.timeMs - previousTimeMs > MAX_GAP_MS) segments.push([]);
    segments.at(-1)?.push(getPoint(sample));
    previousTimeMs = sample.timeMs;
  }

  const days = listDates(getSwissDate(startMs), getSwissDate(current.timeMs)).map((date) => ({
    date,
    startX: getX(parseSwissDateTime(date, '00:00')),
    endX: getX(parseSwissDateTime(addCalendarDays(date, 1), '00:00')),
  }));

  return {
    segments,
    currentPoint: getPoint(current),
    days,
    minValue,
    maxValue,
    axisMinValue: axisMaxValue - span,
    axisMaxValue,
  };
}
