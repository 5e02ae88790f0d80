import type { TFunction } from 'i18next';
import type { Language } from '../../../shared/i18n/language';
import { formatDate } from '../../../shared/time/formatDate';
import type { Departure } from '../../content/core';
import { getArrivalTime, listViaStations } from './route';
import type { SwissNow } from './stationSchedule';

const MINUTES_PER_HOUR = 60;

export function formatCountdown(totalMinutes: number, t: TFunction): string {
  if (totalMinutes === 0) return t('ships.countdown.now');
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t('ships.countdown.minutes', { minutes });
  if (minutes === 0) return t('ships.countdown.hours', { hours });
  return t('ships.countdown.hoursAndMinutes', { hours, minutes });
}

/** Returns "Today, Mon 11 Jan", "Tomorrow, Tue 12 Jan", "Wed 13 Jan" or "Mon 3 Jan 2028". */
export function formatDay(date: string, now: SwissNow, language: Language, t: TFunction): string {
  const text = formatDate(date, 'short', language);
  if (date === now.today.date) return t('ships.today', { date: text });
  if (date === now.followingDays[0]?.date) return t('ships.tomorrow', { date: text });
  const year = date.slice(0, 4);
  return now.today.date.startsWith(year) ? text : `${text} ${year}`;
}

/** Returns "via Thalwil, Horgen", or "direct, arrives 10:44", or null when the route is unknown. */
export function formatRoute(departure: Departure, t: TFunction): string | null {
  const viaStations = listViaStations(departure);
  if (viaStations.length > 0) return t('ships.via', { stations: viaStations.join(', ') });
  const time = getArrivalTime(departure);
  return time === undefined ? null : t('ships.direct', { time });
}
