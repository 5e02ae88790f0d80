import { useMemo } from 'react';
import { useCoarsePosition } from '../../position';
import {
  createStationEntries,
  filterStations,
  type StationFilter,
  type StationRow,
} from '../services/stationList';
import type { SwissNow } from '../services/stationSchedule';
import { useStationSchedules } from './useStationSchedules';

/** The order is fixed once per visit, so that rows do not move under the user's finger. */
export function useStationList(filter: StationFilter, now: SwissNow): StationRow[] {
  const schedules = useStationSchedules();
  const origin = useCoarsePosition(Infinity);
  const entries = useMemo(
    () => createStationEntries(schedules.values(), origin),
    [schedules, origin],
  );
  return useMemo(() => filterStations(entries, filter, now), [entries, filter, now]);
}
