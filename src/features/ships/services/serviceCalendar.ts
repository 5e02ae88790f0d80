import { getWeekday, type Weekday } from '../../../shared/time/calendarDate';
import type { Departure, ServiceDates } from '../../content/core';

/** A calendar date with its weekday, computed once for all departures that are tested against it. */
export interface ServiceDay {
  date: string;
  weekday: Weekday;
}

export function createServiceDay(date: string): ServiceDay {
  return { date, weekday: getWeekday(date) };
}

function matchesServiceDates(serviceDates: ServiceDates, { date, weekday }: ServiceDay): boolean {
  const { serviceDays, addedDates, removedDates } = serviceDates;
  if (removedDates?.includes(date)) return false;
  return serviceDays.includes(weekday) || (addedDates?.includes(date) ?? false);
}

/** The service dates within an inclusive date range. */
export interface Season extends ServiceDates {
  from: string;
  to: string;
}

export function isDayInSeason(season: Season, day: ServiceDay): boolean {
  return season.from <= day.date && day.date <= season.to && matchesServiceDates(season, day);
}

export function isRunningOn(departure: Departure, day: ServiceDay): boolean {
  const isInSeason = departure.seasonFrom <= day.date && day.date <= departure.seasonTo;
  return isInSeason && matchesServiceDates(departure, day);
}
