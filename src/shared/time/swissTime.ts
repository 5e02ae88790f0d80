import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

// Time zone libraries depend on Intl.DateTimeFormat, whose results differ between Hermes on
// Android and on iOS. Europe/Zurich has had one rule since 1996, so it is computed here.

const STANDARD_OFFSET_MS = millisecondsInHour;
const SUMMER_OFFSET_MS = 2 * millisecondsInHour;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of a month that has 31 days. */
function getTransitionTimeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * millisecondsInDay;
}

function isSummerTime(timeMs: number): boolean {
  const year = new Date(timeMs).getUTCFullYear();
  return (
    timeMs >= getTransitionTimeMs(year, MARCH_INDEX) &&
    timeMs < getTransitionTimeMs(year, OCTOBER_INDEX)
  );
}

/** Returns an ISO 8601 string whose date and time fields are Swiss local time. */
function formatSwissDateTime(timeMs: number): string {
  const offsetMs = isSummerTime(timeMs) ? SUMMER_OFFSET_MS : STANDARD_OFFSET_MS;
  return new Date(timeMs + offsetMs).toISOString();
}

/** Returns the Swiss calendar date at `timeMs` as "yyyy-MM-dd". */
export function getSwissDate(timeMs: number): string {
  return formatSwissDateTime(timeMs).slice(0, 10);
}

/** Returns the Swiss time of day at `timeMs` as "HH:mm". */
export function getSwissTime(timeMs: number): string {
  return formatSwissDateTime(timeMs).slice(11, 16);
}

/**
 * Returns the epoch milliseconds of the Swiss `date` ("yyyy-MM-dd") and `time` ("HH:mm").
 * As with `Date`, a time that March skips moves an hour forward, and a time that October repeats
 * is its first occurrence.
 */
export function parseSwissDateTime(date: string, time: string): number {
  const localTimeMs = Date.parse(`${date}T${time}:00Z`);
  const summerTimeMs = localTimeMs - SUMMER_OFFSET_MS;
  return isSummerTime(summerTimeMs) ? summerTimeMs : localTimeMs - STANDARD_OFFSET_MS;
}
