import type { Zone } from '../../content/core';

function getZoneRank({ type, shoreBand }: Zone): number {
  if (type === 'exclusion') return 0;
  if (type === 'sportBan') return 4;
  if (shoreBand === 'inner') return 1;
  return shoreBand === 'outer' ? 3 : 2;
}

/** Orders by importance: exclusion, inner shore zone, local limit, outer shore zone, sport ban. */
export function compareZones(first: Zone, second: Zone): number {
  if (first.id === second.id) return 0;
  return getZoneRank(first) - getZoneRank(second) || (first.id < second.id ? -1 : 1);
}
