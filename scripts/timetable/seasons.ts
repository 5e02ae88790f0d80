import { createServiceDay, isDayInSeason, type Season } from '../../src/features/ships/core';
import { addCalendarDays, listDates, WEEKDAYS } from '../../src/shared/time/calendarDate';

/** A longer break starts a new season, instead of being listed day by day as removed dates. */
const MAX_GAP_DAY_COUNT = 14;

export function listSeasonDates(season: Season): string[] {
  return listDates(season.from, season.to).filter((date) =>
    isDayInSeason(season, createServiceDay(date)),
  );
}

/** Returns the season with the fewest exceptions that runs on exactly `dates` (at least one). */
export function createSeason(dates: ReadonlySet<string>): Season {
  const sortedDates = [...dates].sort();
  const from = sortedDates[0];
  const to = sortedDates.at(-1);
  if (from === undefined || to === undefined) throw new Error('createSeason: dates is empty');

  const days = listDates(from, to).map(createServiceDay);
  const serviceDays = WEEKDAYS.filter((weekday) => {
    const candidates = days.filter((day) => day.weekday === weekday);
    return candidates.filter(({ date }) => dates.has(date)).length > candidates.length / 2;
  });
  const exceptionDates = days
    .filter(({ date, weekday }) => dates.has(date) !== serviceDays.includes(weekday))
    .map(({ date }) => date);
  const addedDates = exceptionDates.filter((date) => dates.has(date));
  const removedDates = exceptionDates.filter((date) => !dates.has(date));
  return {
    from,
    to,
    serviceDays,
    ...(addedDates.length > 0 && { addedDates }),
    ...(removedDates.length > 0 && { removedDates }),
  };
}

/** Returns seasons that together run on exactly `dates`. */
export function createSeasons(dates: Iterable<string>): Season[] {
  const groups: Set<string>[] = [];
  let latestDateOfGroup = '';
  for (const date of [...dates].sort()) {
    if (date > latestDateOfGroup) groups.push(new Set());
    groups.at(-1)?.add(date);
    latestDateOfGroup = addCalendarDays(date, MAX_GAP_DAY_COUNT);
  }
  return groups.map(createSeason);
}
