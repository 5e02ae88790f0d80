import { secondsInMinute } from 'date-fns/constants';
import type { ShipStation, TimetableCoverage } from '../../../src/features/content/core';
import { formatCalls, formatStarts, type Call } from '../routeNotation';
import { createSeason, createSeasons } from '../seasons';
import type { TimetableSource } from '../timetableSource';
import type { FeedTrip } from './readTrips';

/** Rounds down, so that no departure is shown later than it is. */
function toMinutes(timeS: number): number {
  return Math.floor(timeS / secondsInMinute);
}

/** Returns one run of `trip` over the calls at `stations`, or null when fewer than 2 are left. */
function createRun(trip: FeedTrip, startS: number, stations: readonly ShipStation[]) {
  const knownCalls = trip.calls.flatMap((call) => {
    const station = stations.find(({ id }) => id === call.didok);
    return station ? { ...call, stationName: station.name } : [];
  });
  const [firstCall, secondCall] = knownCalls;
  if (!firstCall || !secondCall) return null;

  const startMin = toMinutes(startS + firstCall.departureOffsetS);
  const calls = knownCalls.map((call): Call => ({
    stationName: call.stationName,
    arrivalOffsetMin: call === firstCall ? 0 : toMinutes(startS + call.arrivalOffsetS) - startMin,
    departureOffsetMin: toMinutes(startS + call.departureOffsetS) - startMin,
    canBoard: call.canBoard,
    canAlight: call.canAlight,
  }));
  return { startMin, calls: formatCalls(calls) };
}

/** An operator is covered on the dates on which it has a trip. Of other dates nothing is known. */
function createCoverage(trips: readonly FeedTrip[]): TimetableCoverage[] {
  return [...new Set(trips.map(({ operatorId }) => operatorId))].map((operatorId) => {
    const dates = trips
      .filter((trip) => trip.operatorId === operatorId)
      .flatMap((trip) => [...trip.dates]);
    return { operatorId, ...createSeason(new Set(dates)), isProvisional: false };
  });
}

/** Groups `allTrips` into routes with equal calls, and calendars with equal dates. */
export function createTimetableSource(
  allTrips: readonly FeedTrip[],
  stations: readonly ShipStation[],
): TimetableSource {
  const trips = allTrips.filter(({ dates }) => dates.size > 0);
  const calendars: TimetableSource['calendars'] = {};
  const calendarNames = new Map<string, string>();
  const routes = new Map<string, { line: string; calls: string; starts: Map<string, number[]> }>();

  function getCalendarName(dates: ReadonlySet<string>): string {
    const key = [...dates].sort().join();
    const name = calendarNames.get(key) ?? `calendar-${calendarNames.size + 1}`;
    calendarNames.set(key, name);
    calendars[name] ??= createSeasons(dates);
    return name;
  }

  for (const trip of trips) {
    for (const startS of trip.startsS) {
      const run = createRun(trip, startS, stations);
      if (!run) continue;
      const key = `${trip.line} ${run.calls}`;
      const route = routes.get(key) ?? { line: trip.line, calls: run.calls, starts: new Map() };
      const calendarName = getCalendarName(trip.dates);
      route.starts.set(calendarName, [...(route.starts.get(calendarName) ?? []), run.startMin]);
      routes.set(key, route);
    }
  }

  return {
    coverage: createCoverage(trips),
    calendars,
    routes: [...routes.values()].map(({ line, calls, starts }) => ({
      line,
      calls,
      starts: Object.fromEntries(
        [...starts].map(([name, startsMin]) => [name, formatStarts(new Set(startsMin))]),
      ),
    })),
  };
}
