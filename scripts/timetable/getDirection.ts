import type { ShipStation } from '../../src/features/content/core';
import { getDistanceM } from '../../src/shared/geo/measure';

/**
 * Returns the station to name as the direction at `stations[callIndex]`. That is the terminus,
 * except on the outward half of a loop, where it is the loop's farthest station.
 */
export function getDirection(stations: readonly ShipStation[], callIndex: number): ShipStation {
  const terminus = stations.at(-1);
  if (!terminus) throw new Error('getDirection: stations is empty');

  const loopStartIndex = stations.lastIndexOf(terminus, callIndex);
  if (loopStartIndex === -1) return terminus;

  const loop = stations.slice(loopStartIndex, stations.indexOf(terminus, callIndex + 1));
  const distancesM = loop.map((station) => getDistanceM(terminus, station));
  const farthestIndex = loopStartIndex + distancesM.indexOf(Math.max(...distancesM));
  return callIndex < farthestIndex ? (stations[farthestIndex] ?? terminus) : terminus;
}
