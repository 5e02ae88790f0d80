import type { Departure } from '../../content/core';

/** Returns the names of the stations at which the ship calls before it reaches its `direction`. */
export function listViaStations({ onwardCalls = [], direction }: Departure): string[] {
  const names = onwardCalls.map(({ stationName }) => stationName);
  return names.slice(0, Math.max(0, names.indexOf(direction)));
}

/** Returns the time at which the ship reaches its `direction`, if the timetable has it. */
export function getArrivalTime({ onwardCalls, direction }: Departure): string | undefined {
  return onwardCalls?.find(({ stationName }) => stationName === direction)?.time;
}

/** Returns the time at which a round trip ends at `stationName` again, if this is one. */
export function getReturnTime({ onwardCalls }: Departure, stationName: string): string | undefined {
  const lastCall = onwardCalls?.at(-1);
  return lastCall?.stationName === stationName ? lastCall.time : undefined;
}
