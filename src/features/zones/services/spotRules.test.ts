import { OPEN_WATER } from '../../../../test/fakes/fixes';
import {
  createExclusion,
  createKiteBan,
  createZone,
  createZoneContent,
  getOffsetPosition,
} from '../../../../test/fakes/zoneContent';
import type { Zone } from '../../content/core';
import { getSpotRules } from './spotRules';

const DATE = '2027-07-01';

function getRuleIds(zones: Zone[]) {
  const spot = getSpotRules(createZoneContent(zones), OPEN_WATER, DATE);
  return spot.kind === 'water' ? spot.zones.map(({ id }) => id) : null;
}

it('lists the rules most important first', () => {
  const zones = [createKiteBan(), createZone(), createExclusion()];

  expect(getRuleIds(zones)).toEqual(['exclusion', 'speed', 'kiteBan']);
});

it('lists overlapping polygons of one rule once', () => {
  const zones = ['first', 'second'].map((id) => createKiteBan({ id, name: 'Steg' }));

  expect(getRuleIds(zones)).toHaveLength(1);
});

it('lists two rules of the same name', () => {
  const zones = [createZone({ name: 'Frauenwinkel' }), createKiteBan({ name: 'Frauenwinkel' })];

  expect(getRuleIds(zones)).toHaveLength(2);
});

it('leaves out a rule that does not apply yet', () => {
  expect(getRuleIds([createZone({ validFrom: '2027-07-02' })])).toEqual([]);
});

it.each([
  { eastM: 1900, expected: 'water' },
  { eastM: 2040, expected: 'water' },
  { eastM: 2060, expected: 'land' },
  { eastM: 100_000, expected: 'outsideCoverage' },
])('calls $eastM m $expected on a lake that ends at 2,000 ± 50 m', ({ eastM, expected }) => {
  expect(getSpotRules(createZoneContent([]), getOffsetPosition(eastM), DATE).kind).toBe(expected);
});
