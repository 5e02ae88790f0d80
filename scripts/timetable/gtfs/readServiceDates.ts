import { z } from 'zod/v3';
import { getWeekday, listDates } from '../../../src/shared/time/calendarDate';
import type { Feed } from './openFeed';

const ADDED_EXCEPTION_TYPE = '1';

const dateSchema = z
  .string()
  .regex(/^20\d{6}$/, 'Expected a date as YYYYMMDD')
  .transform((text) => `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`)
  .pipe(z.string().date());

const flagSchema = z.enum(['0', '1']).transform((flag) => flag === '1');

const calendarRowSchema = z.object({
  service_id: z.string(),
  monday: flagSchema,
  tuesday: flagSchema,
  wednesday: flagSchema,
  thursday: flagSchema,
  friday: flagSchema,
  saturday: flagSchema,
  sunday: flagSchema,
  start_date: dateSchema,
  end_date: dateSchema,
});

const exceptionRowSchema = z.object({
  service_id: z.string(),
  date: dateSchema,
  exception_type: z.enum(['1', '2']),
});

const WEEKDAY_COLUMNS = {
  mon: 'monday',
  tue: 'tuesday',
  wed: 'wednesday',
  thu: 'thursday',
  fri: 'friday',
  sat: 'saturday',
  sun: 'sunday',
} as const;

/** Returns the dates on which each service runs, by `service_id`. Holidays are exceptions. */
export async function readServiceDates(
  feed: Feed,
  serviceIds: ReadonlySet<string>,
): Promise<Map<string, Set<string>>> {
  const filter = { column: 'service_id', values: serviceIds };
  const datesByServiceId = new Map<string, Set<string>>();

  for (const row of await feed.readRows('calendar.txt', calendarRowSchema, filter)) {
    const dates = listDates(row.start_date, row.end_date).filter(
      (date) => row[WEEKDAY_COLUMNS[getWeekday(date)]],
    );
    datesByServiceId.set(row.service_id, new Set(dates));
  }
  for (const row of await feed.readRows('calendar_dates.txt', exceptionRowSchema, filter)) {
    const dates = datesByServiceId.get(row.service_id) ?? new Set();
    if (row.exception_type === ADDED_EXCEPTION_TYPE) dates.add(row.date);
    else dates.delete(row.date);
    datesByServiceId.set(row.service_id, dates);
  }
  return datesByServiceId;
}
