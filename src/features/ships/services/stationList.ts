import type { LatLon } from '../../../shared/geo/coordinates';
import { sortByDistance } from '../../../shared/geo/measure';
import type { Lake } from '../../../shared/map/shorelineSchema';
import { createSearchEntries, searchEntries, type SearchEntry } from '../../../shared/text/search';
import {
  getCoverageStatus,
  hasDepartureLeftToday,
  type StationSchedule,
  type SwissNow,
} from './stationSchedule';

export interface StationRow {
  schedule: StationSchedule;
  distanceM: number | null;
}

export interface StationFilter {
  query: string;
  lake: Lake | null;
  isRunningToday: boolean;
}

export const EMPTY_FILTER: StationFilter = { query: '', lake: null, isRunningToday: false };

/** Returns all stations ready for searching: nearest first, or by name when `origin` is null. */
export function createStationEntries(
  schedules: Iterable<StationSchedule>,
  origin: LatLon | null,
): SearchEntry<StationRow>[] {
  const positions = [...schedules].map((schedule) => ({ ...schedule.station, schedule }));
  const rows = sortByDistance(positions, origin).map(({ item, distanceM }) => ({
    schedule: item.schedule,
    distanceM,
  }));
  const entries = createSearchEntries(rows, ({ schedule }) => schedule.station.name);
  if (origin) return entries;
  return entries.sort((first, second) => (first.normalizedText < second.normalizedText ? -1 : 1));
}

export function filterStations(
  entries: readonly SearchEntry<StationRow>[],
  { query, lake, isRunningToday }: StationFilter,
  now: SwissNow,
): StationRow[] {
  return searchEntries(entries, query)
    .filter(({ schedule }) => lake === null || schedule.station.lake === lake)
    .filter(({ schedule }) => !isRunningToday || mayRunToday(schedule, now));
}

/** A station whose timetable for today is unknown stays listed, since ships may well call there. */
function mayRunToday(schedule: StationSchedule, now: SwissNow): boolean {
  return (
    hasDepartureLeftToday(schedule, now) || getCoverageStatus(schedule, now.today) === 'notCovered'
  );
}
