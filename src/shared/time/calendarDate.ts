import { millisecondsInDay } from 'date-fns/constants';

// A calendar date is a "yyyy-MM-dd" string. `Date` parses that form as UTC, so nothing here
// depends on the device's time zone, and two dates compare as strings.

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: string): Weekday {
  const daysSinceSunday = new Date(date).getUTCDay();
  return WEEKDAYS[daysSinceSunday - 1] ?? 'sun';
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns every date from `firstDate` to `lastDate`, both included. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}
