/** Monday 11 January 2027, 09:41 Swiss time. */
export const DEFAULT_START_TIME = '2027-01-11T09:41:00+01:00';

export function createFakeClock(startTime = DEFAULT_START_TIME) {
  let timeMs = Date.parse(startTime);
  // Timers run on elapsed time, as real ones do: setting the clock does not move them.
  let elapsedMs = 0;
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();

  function moveTime(durationMs: number) {
    timeMs += durationMs;
    elapsedMs += durationMs;
  }

  function findNextTimer(endMs: number) {
    return [...timers]
      .filter((timer) => timer.dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getTimeMs: () => timeMs,

    startTimer(delayMs: number, callback: () => void) {
      const timer = { dueAtMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Lets `durationMs` pass and runs the timers that fall due, in order. */
    advance(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        moveTime(Math.max(0, timer.dueAtMs - elapsedMs));
        timer.callback();
      }
      moveTime(endMs - elapsedMs);
    },

    /** Lets time pass as in the Android background, where no JS timer runs. */
    advanceWithoutTimers: moveTime,

    /** Sets the clock as a user would. */
    setTimeMs(newTimeMs: number) {
      timeMs = newTimeMs;
    },

    /** Drops all timers, as the end of a process does. */
    clearTimers: () => timers.clear(),
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
