import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const SWISS_TIME_ZONE = 'Europe/Zurich';

/** Returns the Swiss calendar date at `timeMs` as "yyyy-MM-dd". */
export function getSwissDate(timeMs: number): string {
  return formatInTimeZone(timeMs, SWISS_TIME_ZONE, 'yyyy-MM-dd');
}

/** Returns the Swiss time of day at `timeMs` as "HH:mm". */
export function getSwissTime(timeMs: number): string {
  return formatInTimeZone(timeMs, SWISS_TIME_ZONE, 'HH:mm');
}

/** Returns the epoch milliseconds of the Swiss `date` ("yyyy-MM-dd") and `time` ("HH:mm"). */
export function parseSwissDateTime(date: string, time: string): number {
  return fromZonedTime(`${date}T${time}`, SWISS_TIME_ZONE).getTime();
}
