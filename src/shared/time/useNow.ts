import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns the clock's epoch milliseconds, renewed every `intervalMs` and on return to the app. */
export function useNow(intervalMs: number): number {
  const { clock, appState } = useServices();
  const [nowMs, setNowMs] = useState(clock.getTimeMs);

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, updateTime);
    function updateTime() {
      setNowMs(clock.getTimeMs());
      cancelTimer();
      cancelTimer = clock.startTimer(intervalMs, updateTime);
    }
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, intervalMs]);

  return nowMs;
}
