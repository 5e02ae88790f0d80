import type { Language } from '../../../shared/i18n/language';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate, getSwissTime } from '../../../shared/time/swissTime';

/** Returns Swiss time: "09:30" today, "Sat 9 Jan, 09:30" this year, else with the year. */
export function formatMeasurementTime(timeMs: number, nowMs: number, language: Language): string {
  const date = getSwissDate(timeMs);
  const today = getSwissDate(nowMs);
  if (date === today) return getSwissTime(timeMs);
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'long';
  return `${formatDate(date, style, language)}, ${getSwissTime(timeMs)}`;
}
