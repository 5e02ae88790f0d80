import { readFileSync } from 'node:fs';
import type { Timetable } from '../../src/features/content/core';
import { buildDepartures } from './buildDepartures';
import { loadOperators } from './loadOperators';
import { loadStations } from './loadStations';
import { parseTimetableSource, TIMETABLE_SOURCE_PATH } from './timetableSource';

export function loadTimetable(): Timetable {
  const source = parseTimetableSource(readFileSync(TIMETABLE_SOURCE_PATH, 'utf8'));
  const shipStations = loadStations();
  return {
    shipStations,
    departures: buildDepartures(source, shipStations),
    shipOperators: loadOperators().map(({ agencyId, ...operator }) => operator),
    timetableCoverage: source.coverage,
  };
}
