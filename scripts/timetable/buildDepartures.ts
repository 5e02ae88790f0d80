import { minutesInDay } from 'date-fns/constants';
import type { Departure, ShipStation } from '../../src/features/content/core';
import { addCalendarDays } from '../../src/shared/time/calendarDate';
import { getDirection } from './getDirection';
import { formatTime, parseCalls, parseStarts } from './routeNotation';
import { createSeasons, listSeasonDates } from './seasons';
import { TIMETABLE_SOURCE_PATH, type Route, type TimetableSource } from './timetableSource';

type UndatedDeparture = Pick<
  Departure,
  'stationId' | 'time' | 'line' | 'direction' | 'onwardCalls'
>;

interface TripDeparture {
  departure: UndatedDeparture;
  /** 1 for a call after the midnight that follows the trip's service date. */
  dayOffset: number;
}

function findStation(stations: readonly ShipStation[], stationName: string): ShipStation {
  const station = stations.find(({ name }) => name === stationName);
  if (station) return station;
  throw new Error(`${TIMETABLE_SOURCE_PATH}: "${stationName}" is not in content/stations.tsv`);
}

/** Returns the calls of one trip at which a passenger can board and travel on. */
function listTripDepartures(
  route: Route,
  startMin: number,
  allStations: readonly ShipStation[],
): TripDeparture[] {
  const calls = parseCalls(route.calls);
  const stations = calls.map(({ stationName }) => findStation(allStations, stationName));
  return calls.flatMap((call, callIndex) => {
    const onwardCalls = calls
      .slice(callIndex + 1)
      .filter(({ canAlight }) => canAlight)
      .map(({ stationName, arrivalOffsetMin }) => ({
        stationName,
        time: formatTime((startMin + arrivalOffsetMin) % minutesInDay),
      }));
    if (!call.canBoard || onwardCalls.length === 0) return [];
    const timeMin = startMin + call.departureOffsetMin;
    const departure = {
      stationId: findStation(allStations, call.stationName).id,
      time: formatTime(timeMin % minutesInDay),
      line: route.line,
      direction: getDirection(stations, callIndex).name,
      onwardCalls,
    };
    return { departure, dayOffset: Math.floor(timeMin / minutesInDay) };
  });
}

function listCalendarDates(source: TimetableSource, calendarName: string): string[] {
  const seasons = source.calendars[calendarName];
  if (seasons) return seasons.flatMap(listSeasonDates);
  throw new Error(`${TIMETABLE_SOURCE_PATH}: "${calendarName}" is not in calendars`);
}

/** Expands the routes of `source`. Equal departures are merged, so that none is listed twice. */
export function buildDepartures(
  source: TimetableSource,
  stations: readonly ShipStation[],
): Departure[] {
  const entries = new Map<string, { departure: UndatedDeparture; dates: Set<string> }>();
  for (const route of source.routes) {
    for (const [calendarName, starts] of Object.entries(route.starts)) {
      const serviceDates = listCalendarDates(source, calendarName);
      const tripDepartures = parseStarts(starts).flatMap((startMin) =>
        listTripDepartures(route, startMin, stations),
      );
      for (const { departure, dayOffset } of tripDepartures) {
        const key = JSON.stringify(departure);
        const entry = entries.get(key) ?? { departure, dates: new Set() };
        for (const date of serviceDates) entry.dates.add(addCalendarDays(date, dayOffset));
        entries.set(key, entry);
      }
    }
  }
  return [...entries.values()].flatMap(({ departure, dates }) =>
    createSeasons(dates).map(({ from, to, ...serviceDates }) => ({
      ...departure,
      seasonFrom: from,
      seasonTo: to,
      ...serviceDates,
    })),
  );
}
