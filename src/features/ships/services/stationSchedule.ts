import { millisecondsInMinute } from 'date-fns/constants';
import { addCalendarDays } from '../../../shared/time/calendarDate';
import { getSwissDate, getSwissTime, parseSwissDateTime } from '../../../shared/time/swissTime';
import type {
  Departure,
  ShipOperator,
  ShipStation,
  Timetable,
  TimetableCoverage,
} from '../../content/core';
import { createServiceDay, isDayInSeason, isRunningOn, type ServiceDay } from './serviceCalendar';

const MAX_SEARCH_DAY_COUNT = 366;

/** All that the timetable says about one station. */
export interface StationSchedule {
  station: ShipStation;
  operator: ShipOperator | undefined;
  /** Of all seasons, sorted by time of day. */
  departures: Departure[];
  /** Null when `departures` is complete for every day. */
  coverage: TimetableCoverage[] | null;
}

/** Indexes `timetable` by station id. */
export function createStationSchedules(timetable: Timetable): Map<string, StationSchedule> {
  const { shipStations, shipOperators, timetableCoverage, departures } = timetable;
  const schedules = new Map<string, StationSchedule>();
  for (const station of shipStations) {
    const coverage = timetableCoverage?.filter((entry) => entry.operatorId === station.operatorId);
    schedules.set(station.id, {
      station,
      operator: shipOperators?.find(({ id }) => id === station.operatorId),
      departures: [],
      coverage: coverage && station.operatorId !== undefined ? coverage : null,
    });
  }
  for (const departure of departures)
    schedules.get(departure.stationId)?.departures.push(departure);
  for (const schedule of schedules.values()) schedule.departures.sort(compareTimes);
  return schedules;
}

function compareTimes(first: Departure, second: Departure): number {
  return Number(first.time > second.time) - Number(first.time < second.time);
}

export type CoverageStatus = 'official' | 'provisional' | 'notCovered';

export function getCoverageStatus(schedule: StationSchedule, day: ServiceDay): CoverageStatus {
  if (schedule.coverage === null) return 'official';
  const coverage = schedule.coverage.find((entry) => isDayInSeason(entry, day));
  if (!coverage) return 'notCovered';
  return coverage.isProvisional ? 'provisional' : 'official';
}

export function listDepartures(schedule: StationSchedule, day: ServiceDay): Departure[] {
  return schedule.departures.filter((departure) => isRunningOn(departure, day));
}

/** The current minute in Swiss time. */
export interface SwissNow {
  timeMs: number;
  today: ServiceDay;
  /** "HH:mm". A departure counts as upcoming until its minute has ended. */
  time: string;
  /** The seven days after `today`. */
  followingDays: ServiceDay[];
}

export function createSwissNow(timeMs: number): SwissNow {
  const date = getSwissDate(timeMs);
  return {
    timeMs,
    today: createServiceDay(date),
    time: getSwissTime(timeMs),
    followingDays: [1, 2, 3, 4, 5, 6, 7].map((dayCount) =>
      createServiceDay(addCalendarDays(date, dayCount)),
    ),
  };
}

export interface DatedDeparture {
  departure: Departure;
  day: ServiceDay;
}

/**
 * Returns the next departure of the coming week. The search ends at a day that the timetable does
 * not cover, since a later departure might not be the next one.
 */
export function findNextDeparture(schedule: StationSchedule, now: SwissNow): DatedDeparture | null {
  for (const day of [now.today, ...now.followingDays]) {
    const earliestTime = day === now.today ? now.time : '00:00';
    const departure = schedule.departures.find(
      (candidate) => candidate.time >= earliestTime && isRunningOn(candidate, day),
    );
    if (departure) return { departure, day };
    if (getCoverageStatus(schedule, day) === 'notCovered') return null;
  }
  return null;
}

export function hasDepartureLeftToday(schedule: StationSchedule, now: SwissNow): boolean {
  return schedule.departures.some(
    (departure) => departure.time >= now.time && isRunningOn(departure, now.today),
  );
}

/** Returns the first date in the year after `date` that has a known departure. */
export function findNextServiceDate(schedule: StationSchedule, date: string): string | null {
  const candidates = schedule.departures.filter(({ seasonTo }) => seasonTo > date);
  if (candidates.length === 0) return null;
  for (let dayCount = 1; dayCount <= MAX_SEARCH_DAY_COUNT; dayCount++) {
    const day = createServiceDay(addCalendarDays(date, dayCount));
    if (candidates.some((departure) => isRunningOn(departure, day))) return day.date;
  }
  return null;
}

export type EmptyReason = 'allDeparted' | 'notCovered' | 'noService';

/** Returns why `day` has no upcoming departure. `noService` is only said of a covered day. */
export function getEmptyReason(schedule: StationSchedule, day: ServiceDay): EmptyReason {
  if (schedule.departures.some((departure) => isRunningOn(departure, day))) return 'allDeparted';
  return getCoverageStatus(schedule, day) === 'notCovered' ? 'notCovered' : 'noService';
}

export function hasProvisionalTimes({ timetableCoverage }: Timetable, day: ServiceDay): boolean {
  return (
    timetableCoverage?.some((entry) => entry.isProvisional && isDayInSeason(entry, day)) ?? false
  );
}

/** Returns the elapsed minutes until `departure`, also across a daylight-saving change. */
export function getMinutesUntil({ departure, day }: DatedDeparture, nowMs: number): number {
  const remainingMs = parseSwissDateTime(day.date, departure.time) - nowMs;
  return Math.max(0, Math.ceil(remainingMs / millisecondsInMinute));
}
