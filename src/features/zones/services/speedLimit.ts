import CheapRuler from 'cheap-ruler';
import { toLatLon, toLonLat, type LatLon, type LonLat } from '../../../shared/geo/coordinates';
import { getBearingDeg, getDestination } from '../../../shared/geo/measure';
import { toMps } from '../../../shared/geo/units';
import type { Zone } from '../../content/core';
import type { Motion } from '../../position/core';
import { compareZones } from './zoneOrder';

const MAX_DOWNSTREAM_ANGLE_DEG = 90;
const LOOK_AHEAD_S = 20;

export interface SpeedLimit {
  zone: Zone;
  limitKmh: number;
}

function isHeadingDownstream(centerline: LonLat[], position: LatLon, courseDeg: number): boolean {
  const { index } = new CheapRuler(position.lat).pointOnLine(centerline, toLonLat(position));
  const [from, to] = centerline.slice(index, index + 2).map(toLatLon);
  if (!from || !to) return false;
  const flowDeg = getBearingDeg(from, to);
  const angleDeg = Math.abs(((courseDeg - flowDeg + 540) % 360) - 180);
  return angleDeg <= MAX_DOWNSTREAM_ANGLE_DEG;
}

function getZoneLimitKmh(zone: Zone, position: LatLon, courseDeg: number | null): number | null {
  const { downstream, speedLimitKmh } = zone;
  if (!downstream || courseDeg === null) return speedLimitKmh;
  const isDownstream = isHeadingDownstream(downstream.centerline, position, courseDeg);
  return isDownstream ? downstream.speedLimitKmh : speedLimitKmh;
}

/** Returns the lowest limit among the speed zones in `zones`, or null when none has a limit. */
export function getSpeedLimit(
  zones: readonly Zone[],
  position: LatLon,
  courseDeg: number | null,
): SpeedLimit | null {
  let lowestLimit: SpeedLimit | null = null;
  for (const zone of zones.filter(({ type }) => type === 'speedShore').sort(compareZones)) {
    const limitKmh = getZoneLimitKmh(zone, position, courseDeg);
    if (limitKmh !== null && limitKmh < (lowestLimit?.limitKmh ?? Infinity)) {
      lowestLimit = { zone, limitKmh };
    }
  }
  return lowestLimit;
}

/** Compares in m/s: converting a speed of exactly the limit to km/h can round it upwards. */
export function isOverLimit(speedMps: number | null, limit: SpeedLimit | null): boolean {
  return speedMps !== null && limit !== null && speedMps > toMps(limit.limitKmh);
}

/** Returns the first limit that the present course and speed would break within 20 s, or null. */
export function findLimitAhead(
  { fix, speedMps, courseDeg }: Motion,
  findZones: (position: LatLon) => Zone[],
): SpeedLimit | null {
  if (speedMps === null || courseDeg === null) return null;
  for (let elapsedS = 1; elapsedS <= LOOK_AHEAD_S; elapsedS++) {
    const position = getDestination(fix, speedMps * elapsedS, courseDeg);
    const limit = getSpeedLimit(findZones(position), position, courseDeg);
    if (isOverLimit(speedMps, limit)) return limit;
  }
  return null;
}
