import { timetableSchema } from '../../src/features/content/core';
import { createServiceDay, isRunningOn } from '../../src/features/ships/core';
import { buildDepartures } from './buildDepartures';
import { loadStations } from './loadStations';
import { loadTimetable } from './loadTimetable';
import { listSeasonDates } from './seasons';
import type { Route } from './timetableSource';

const stations = loadStations();

function buildRoute(calls: string, starts: Route['starts'] = { mondays: '10:00' }) {
  const mondays = [{ from: '2027-01-04', to: '2027-01-25', serviceDays: ['mon' as const] }];
  const routes = [{ line: '3730', calls, starts }];
  return buildDepartures({ coverage: [], calendars: { mondays }, routes }, stations);
}

function listDirections(calls: string) {
  return buildRoute(calls).map(({ direction }) => direction);
}

it('makes a departure of every call but the last, with the calls that follow it', () => {
  expect(buildRoute('Thalwil, Horgen 18-20, Meilen 30')).toMatchObject([
    {
      time: '10:00',
      onwardCalls: [
        { stationName: 'Horgen', time: '10:18' },
        { stationName: 'Meilen', time: '10:30' },
      ],
    },
    { time: '10:20', onwardCalls: [{ stationName: 'Meilen', time: '10:30' }] },
  ]);
});

it('names the terminus as the direction', () => {
  expect(listDirections('Thalwil, Horgen 18, Meilen 30')).toEqual(['Meilen', 'Meilen']);
});

it('names the farthest station on the way out of a loop, and the terminus on the way back', () => {
  const calls =
    'Zürich Bürkliplatz, Zürichhorn 13, Thalwil 47, Kilchberg ZH 62, Zürich Bürkliplatz 85';

  expect(listDirections(calls)).toEqual([
    'Thalwil',
    'Thalwil',
    'Zürich Bürkliplatz',
    'Zürich Bürkliplatz',
  ]);
});

it('never names a station as its own direction when a trip ends with a loop', () => {
  expect(listDirections('Horgen, Wädenswil 20, Stäfa 33, Wädenswil 46')).toEqual([
    'Wädenswil',
    'Stäfa',
    'Wädenswil',
  ]);
});

it('includes the last time of a series', () => {
  const departures = buildRoute('Horgen, Meilen 10', { mondays: '06:00-06:30/15, 21:45' });

  expect(departures.map(({ time }) => time)).toEqual(['06:00', '06:15', '06:30', '21:45']);
});

it('moves a call after midnight to the next day', () => {
  expect(buildRoute('Thalwil, Horgen 18, Meilen 30', { mondays: '23:50' })).toMatchObject([
    { time: '23:50', serviceDays: ['mon'] },
    { time: '00:08', serviceDays: ['tue'], seasonFrom: '2027-01-05', seasonTo: '2027-01-26' },
  ]);
});

it.each([
  ['Horgen, Genf 10', { mondays: '10:00' }, '"Genf" is not in content/stations.tsv'],
  ['Horgen, Meilen', { mondays: '10:00' }, '"Meilen" needs its minutes'],
  ['Horgen, Meilen 20, Stäfa 10', { mondays: '10:00' }, 'runs backwards at "Stäfa 10"'],
  ['Horgen, Meilen 10', { fridays: '10:00' }, '"fridays" is not in calendars'],
  ['Horgen, Meilen 10', { mondays: '10.00' }, 'start "10.00" is neither'],
  ['Horgen, Meilen 10', { mondays: '10:00-10:20/15' }, 'do not reach 10:20'],
])('names the mistake in "%s" with %j', (calls, starts, expectedMessage) => {
  expect(() => buildRoute(calls, starts)).toThrow(expectedMessage);
});

it('has a departure of the operator on every day that the shipped timetable covers', () => {
  const { departures, timetableCoverage = [] } = timetableSchema.parse(loadTimetable());

  const emptyDates = timetableCoverage.flatMap((coverage) => {
    const stationIds = stations
      .filter(({ operatorId }) => operatorId === coverage.operatorId)
      .map(({ id }) => id);
    const ownDepartures = departures.filter(({ stationId }) => stationIds.includes(stationId));
    return listSeasonDates(coverage)
      .map(createServiceDay)
      .filter((day) => !ownDepartures.some((departure) => isRunningOn(departure, day)));
  });

  expect(emptyDates).toEqual([]);
});
