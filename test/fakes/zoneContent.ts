import type { Content, Zone } from '../../src/features/content/core';
import { toLonLat, type LatLon, type LonLat } from '../../src/shared/geo/coordinates';
import { getDestination } from '../../src/shared/geo/measure';
import { OPEN_WATER } from './fixes';

/** Returns the position `eastM` east and `northM` north of `OPEN_WATER`. */
export function getOffsetPosition(eastM: number, northM = 0): LatLon {
  return getDestination(getDestination(OPEN_WATER, northM, 0), eastM, 90);
}

/** Returns an open ring: a square of `2 * halfSideM` whose centre is `eastM` east of `OPEN_WATER`. */
export function createSquare(halfSideM: number, eastM = 0): LonLat[] {
  return [
    getOffsetPosition(eastM - halfSideM, -halfSideM),
    getOffsetPosition(eastM + halfSideM, -halfSideM),
    getOffsetPosition(eastM + halfSideM, halfSideM),
    getOffsetPosition(eastM - halfSideM, halfSideM),
  ].map(toLonLat);
}

/** Returns a 10 km/h zone, 400 m square around `OPEN_WATER`, with the specification's fields only. */
export function createZone(overrides: Partial<Zone> = {}): Zone {
  return {
    id: 'speed',
    type: 'speedShore',
    lake: 'zurich',
    polygon: createSquare(200),
    speedLimitKmh: 10,
    bannedSports: [],
    validFrom: null,
    validTo: null,
    description: 'Höchstens 10 km/h.',
    ...overrides,
  };
}

export function createKiteBan(overrides: Partial<Zone> = {}): Zone {
  const fields = { id: 'kiteBan', speedLimitKmh: null, description: 'Kitesurfen verboten.' };
  return createZone({ ...fields, type: 'sportBan', bannedSports: ['kite'], ...overrides });
}

export function createExclusion(overrides: Partial<Zone> = {}): Zone {
  const fields = { id: 'exclusion', speedLimitKmh: null, description: 'Befahren verboten.' };
  return createZone({ ...fields, type: 'exclusion', ...overrides });
}

/** Returns content with `zones` on a square lake whose shore lies 2 km from `OPEN_WATER`. */
export function createZoneContent(zones: Zone[]): Content {
  return {
    bundle: {
      version: '1',
      publishedAt: '2027-01-01T00:00:00Z',
      zones,
      ports: [],
      shipStations: [],
      departures: [],
      infoArticles: [],
      contacts: [],
    },
    shoreline: {
      accuracyM: 50,
      attribution: '',
      waters: [{ lake: 'zurich', polygon: createSquare(2000), holes: [] }],
      cantonBorders: [],
      ferryLanes: [],
      labels: [],
      shoals: [],
    },
  };
}
