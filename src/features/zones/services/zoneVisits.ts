import type { Zone } from '../../content/core';
import { compareZones } from './zoneOrder';

/** A visit outlasts the exit by this long, so that a banner does not flicker on an edge. */
const EXIT_DELAY_MS = 10_000;

export interface ZoneVisit {
  zone: Zone;
  /** The timestamp of the first fix outside `zone`, or null while inside. */
  outsideSinceMs: number | null;
}

/** Returns visits of `currentZones`, most important first, then those left less than 10 s ago. */
export function updateZoneVisits(
  visits: readonly ZoneVisit[],
  currentZones: readonly Zone[],
  timestampMs: number,
): ZoneVisit[] {
  const currentVisits = [...currentZones]
    .sort(compareZones)
    .map((zone) => ({ zone, outsideSinceMs: null }));
  const endingVisits = visits
    .filter(({ zone }) => !currentZones.some(({ id }) => id === zone.id))
    .map(({ zone, outsideSinceMs }) => ({ zone, outsideSinceMs: outsideSinceMs ?? timestampMs }))
    .filter(({ outsideSinceMs }) => timestampMs - outsideSinceMs < EXIT_DELAY_MS);
  return [...currentVisits, ...endingVisits];
}
