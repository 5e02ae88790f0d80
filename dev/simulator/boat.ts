import { toLatLon, type LatLon } from '../../src/shared/geo/coordinates';
import { getBearingDeg, getDestination, getDistanceM } from '../../src/shared/geo/measure';
import type { Route } from './routes';

const SWING_RADIUS_M = 8;
const SWING_PERIOD_S = 90;
const DRAG_SPEED_MPS = 3;
const DRAG_BEARING_DEG = 60;

export interface Boat {
  position: LatLon;
  courseDeg: number;
  /** The waypoints still ahead. */
  waypoints: LatLon[];
  /** The point around which the boat swings, or null while it is under way. */
  swingCenter: LatLon | null;
  elapsedS: number;
}

export function createBoat({ waypoints: [start, ...remaining] }: Route): Boat {
  const position = toLatLon(start);
  const returnWaypoints = [start, ...remaining].reverse().slice(1);
  return {
    position,
    courseDeg: 0,
    waypoints: [...remaining, ...returnWaypoints].map(toLatLon),
    swingCenter: remaining.length === 0 ? position : null,
    elapsedS: 0,
  };
}

function swingBoat(boat: Boat, swingCenter: LatLon, isDragging: boolean): Boat {
  const center = isDragging
    ? getDestination(swingCenter, DRAG_SPEED_MPS, DRAG_BEARING_DEG)
    : swingCenter;
  const phase = (2 * Math.PI * boat.elapsedS) / SWING_PERIOD_S;
  const offsetM = SWING_RADIUS_M * Math.abs(Math.sin(phase / 2));
  const position = getDestination(center, offsetM, DRAG_BEARING_DEG + 50 * Math.sin(phase * 1.3));
  return {
    ...boat,
    position,
    swingCenter: center,
    courseDeg: getBearingDeg(boat.position, position),
  };
}

function steerBoat(boat: Boat, speedMps: number): Boat {
  const [target, ...laterWaypoints] = boat.waypoints;
  if (!target) return boat;
  if (getDistanceM(boat.position, target) <= speedMps) {
    return { ...boat, position: target, waypoints: [...laterWaypoints, target] };
  }
  const courseDeg = getBearingDeg(boat.position, target);
  return { ...boat, courseDeg, position: getDestination(boat.position, speedMps, courseDeg) };
}

/** Returns the boat one second later. */
export function advanceBoat(boat: Boat, speedMps: number, isDragging: boolean): Boat {
  const laterBoat = { ...boat, elapsedS: boat.elapsedS + 1 };
  return boat.swingCenter
    ? swingBoat(laterBoat, boat.swingCenter, isDragging)
    : steerBoat(laterBoat, speedMps);
}
