import { createDeparture, createTimetable, STATION } from '../../../../test/fakes/timetable';
import type { LatLon } from '../../../shared/geo/coordinates';
import {
  createStationEntries,
  EMPTY_FILTER,
  filterStations,
  type StationFilter,
} from './stationList';
import { createStationSchedules, createSwissNow } from './stationSchedule';

const schedules = createStationSchedules({
  ...createTimetable([createDeparture()]),
  shipStations: [
    { ...STATION, id: 'weesen', name: 'Weesen', lake: 'walen', lon: 9.1, operatorId: 'walensee' },
    STATION,
    { ...STATION, id: 'uerikon', name: 'Uerikon', lon: 8.76 },
  ],
});

function listNames(filter: Partial<StationFilter>, origin: LatLon | null = null) {
  const entries = createStationEntries(schedules.values(), origin);
  const now = createSwissNow(Date.parse('2027-01-11T09:41:00+01:00'));
  return filterStations(entries, { ...EMPTY_FILTER, ...filter }, now).map(
    ({ schedule }) => schedule.station.name,
  );
}

it('lists the nearest station first', () => {
  expect(listNames({}, STATION)).toEqual(['Wädenswil', 'Uerikon', 'Weesen']);
});

it('lists by name without a position, "ä" beside "a"', () => {
  expect(listNames({})).toEqual(['Uerikon', 'Wädenswil', 'Weesen']);
});

it('finds "Wädenswil" by "waedenswil"', () => {
  expect(listNames({ query: 'waedenswil' })).toEqual(['Wädenswil']);
});

it('filters by lake', () => {
  expect(listNames({ lake: 'walen' })).toEqual(['Weesen']);
});

it('hides only the stations that are known to have no departure left today', () => {
  expect(listNames({ isRunningToday: true })).toEqual(['Wädenswil', 'Weesen']);
});
