import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import { useNow } from '../../../shared/time/useNow';
import { createSwissNow, type SwissNow } from '../services/stationSchedule';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns an object whose identity changes once a minute. */
export function useSwissNow(): SwissNow {
  const timeMs = useNow(CLOCK_INTERVAL_MS);
  const minuteStartMs = timeMs - (timeMs % millisecondsInMinute);
  return useMemo(() => createSwissNow(minuteStartMs), [minuteStartMs]);
}
