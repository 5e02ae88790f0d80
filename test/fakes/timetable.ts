import type { Departure, ShipStation, Timetable } from '../../src/features/content/core';
import { WEEKDAYS } from '../../src/shared/time/calendarDate';

export const STATION: ShipStation = {
  id: '8503670',
  name: 'Wädenswil',
  lake: 'zurich',
  lat: 47.23014,
  lon: 8.67535,
  operatorId: 'zsg',
};

/** A departure from STATION on every day of 2027. */
export function createDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    stationId: STATION.id,
    time: '10:31',
    line: '3733',
    direction: 'Stäfa',
    serviceDays: [...WEEKDAYS],
    seasonFrom: '2027-01-01',
    seasonTo: '2027-12-31',
    ...overrides,
  };
}

type Coverage = NonNullable<Timetable['timetableCoverage']>[number];

/** A timetable of STATION alone that covers every day of 2027, unless `coverage` says otherwise. */
export function createTimetable(departures: Departure[], coverage?: Partial<Coverage>): Timetable {
  return {
    shipStations: [STATION],
    shipOperators: [{ id: 'zsg', name: 'ZSG', url: 'https://www.zsg.ch' }],
    departures,
    timetableCoverage: [
      {
        operatorId: 'zsg',
        from: '2027-01-01',
        to: '2027-12-31',
        serviceDays: [...WEEKDAYS],
        isProvisional: false,
        ...coverage,
      },
    ],
  };
}
