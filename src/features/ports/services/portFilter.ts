import type { Lake } from '../../../shared/map/shorelineSchema';
import type { Facility, Port } from '../../content/core';

export type Requirement = 'guestBerths' | Facility;

export type Availability = 'confirmed' | 'unknown' | 'absent';

export interface PortFilter {
  query: string;
  /** Null is every lake. */
  lake: Lake | null;
  requirements: readonly Requirement[];
}

export const EMPTY_PORT_FILTER: PortFilter = { query: '', lake: null, requirements: [] };

/** Only a `guestBerths` of 0 is `absent`: the content lists confirmed facilities, never missing ones. */
export function getAvailability(port: Port, requirement: Requirement): Availability {
  if (requirement !== 'guestBerths') {
    return port.infrastructure.includes(requirement) ? 'confirmed' : 'unknown';
  }
  if (port.guestBerths !== null) return port.guestBerths > 0 ? 'confirmed' : 'absent';
  return port.guestAccess === undefined ? 'unknown' : 'confirmed';
}

/** Returns the weakest availability among `requirements`; `confirmed` when there are none. */
export function getCombinedAvailability(
  port: Port,
  requirements: readonly Requirement[],
): Availability {
  const availabilities = requirements.map((requirement) => getAvailability(port, requirement));
  if (availabilities.includes('absent')) return 'absent';
  return availabilities.includes('unknown') ? 'unknown' : 'confirmed';
}
