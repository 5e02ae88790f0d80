import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../shared/services/ServicesContext';
import { useNow } from '../../../shared/time/useNow';
import { getWatchProblems, getWatchStatus } from '../services/watchStatus';
import { useAnchorStore } from './useAnchorStore';

/** Returns the clock's time at this render, and renders again every second. */
export function useTickingTimeMs(): number {
  const { clock } = useServices();
  useNow(1000);
  return clock.getTimeMs();
}

export function useWatchStatus() {
  const nowMs = useTickingTimeMs();
  return useAnchorStore((state) => getWatchStatus(state, nowMs));
}

export function useWatchProblems() {
  return useAnchorStore(useShallow(getWatchProblems));
}
