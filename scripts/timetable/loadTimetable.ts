import type { Timetable } from '../../src/features/content/core';
import { loadStations } from './loadStations';

export function loadTimetable(): Timetable {
  return { shipStations: loadStations(), departures: [] };
}
