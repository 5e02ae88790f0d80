import fc from 'fast-check';
import { FACILITIES, type Port } from '../../content/core';
import { getAvailability, getCombinedAvailability } from './portFilter';

function createPort(overrides: Partial<Port> = {}): Port {
  return {
    id: 'port',
    name: 'Port',
    lake: 'zurich',
    lat: 47.2,
    lon: 8.7,
    infrastructure: [],
    moorings: null,
    guestBerths: null,
    contactIds: [],
    ...overrides,
  };
}

it.each<[Partial<Port>, string]>([
  [{ guestBerths: 6 }, 'confirmed'],
  [{ guestAccess: 'public' }, 'confirmed'],
  [{ guestBerths: null }, 'unknown'],
  [{ guestBerths: 0 }, 'absent'],
])('rates the guest berths of %j as %s', (overrides, expected) => {
  expect(getAvailability(createPort(overrides), 'guestBerths')).toBe(expected);
});

it('confirms facilities when all are listed, and otherwise rates them unknown, never absent', () => {
  const facilityList = fc.subarray([...FACILITIES]);

  fc.assert(
    fc.property(facilityList, facilityList, (infrastructure, requirements) => {
      const areAllListed = requirements.every((facility) => infrastructure.includes(facility));

      expect(getCombinedAvailability(createPort({ infrastructure }), requirements)).toBe(
        areAllListed ? 'confirmed' : 'unknown',
      );
    }),
  );
});

it('rates a combination absent when one requirement is absent and another unknown', () => {
  const port = createPort({ guestBerths: 0 });

  expect(getCombinedAvailability(port, ['fuel', 'guestBerths'])).toBe('absent');
});
