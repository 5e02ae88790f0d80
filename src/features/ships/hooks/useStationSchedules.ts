import { useContentStore } from '../../content';
import type { Timetable } from '../../content/core';
import { createStationSchedules, type StationSchedule } from '../services/stationSchedule';

/** One index per bundle, shared by all components and released with the bundle. */
const schedulesByTimetable = new WeakMap<Timetable, ReadonlyMap<string, StationSchedule>>();

function getStationSchedules(timetable: Timetable): ReadonlyMap<string, StationSchedule> {
  const schedules = schedulesByTimetable.get(timetable) ?? createStationSchedules(timetable);
  schedulesByTimetable.set(timetable, schedules);
  return schedules;
}

/** Returns the schedules by station id. */
export function useStationSchedules(): ReadonlyMap<string, StationSchedule> {
  return useContentStore((state) => getStationSchedules(state.bundle));
}
