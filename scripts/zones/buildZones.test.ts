import { booleanPointInPolygon, polygon } from '@turf/turf';
import fc from 'fast-check';
import type { Zone } from '../../src/features/content/core';
import { toLonLat, type LonLat } from '../../src/shared/geo/coordinates';
import { getDestination } from '../../src/shared/geo/measure';
import { buildZones } from './buildZones';
import { parseZoneDefinitions } from './zoneDefinitions';

const CENTER = { lat: 47.25, lon: 8.7 };
const LAKE_RADIUS_M = 1000;

/** Returns the position `offshoreM` from the shore of the circular lake; negative is on land. */
function getVertex(offshoreM: number, bearingDeg = 0): LonLat {
  return toLonLat(getDestination(CENTER, LAKE_RADIUS_M - offshoreM, bearingDeg));
}

function createYaml(fields: string) {
  return `- { id: test, lakes: [zurich], name: N, nameEn: N, description: D, descriptionEn: D, legalSource: L, ${fields} }`;
}

function buildCircularLakeZones(fields: string, accuracyM = 50) {
  const ring = Array.from({ length: 121 }, (_, index) => getVertex(0, (index * 3) % 360));
  const waters = [{ lake: 'zurich' as const, polygon: ring, holes: [] }];
  return buildZones({ waters, accuracyM }, [], parseZoneDefinitions(createYaml(fields)));
}

function isCovered(zones: Zone[], vertex: LonLat) {
  return zones.some((zone) =>
    booleanPointInPolygon(vertex, polygon([zone.polygon, ...(zone.holes ?? [])])),
  );
}

describe.each([5, 50])('a 300 m band on a shoreline accurate to %i m', (accuracyM) => {
  const TOLERANCE_M = 4;
  const zones = buildCircularLakeZones(
    'type: exclusion, within: [{ shoreDistanceM: 300 }]',
    accuracyM,
  );

  function expectCoverage(range: { min: number; max: number }, isExpected: boolean) {
    fc.assert(
      fc.property(fc.integer(range), fc.integer({ min: 0, max: 359 }), (offshoreM, bearingDeg) => {
        expect(isCovered(zones, getVertex(offshoreM, bearingDeg))).toBe(isExpected);
      }),
    );
  }

  it('is grown by the accuracy on both sides', () => {
    expectCoverage({ min: TOLERANCE_M - accuracyM, max: 300 + accuracyM - TOLERANCE_M }, true);
  });

  it('leaves the open water free', () => {
    expectCoverage({ min: 300 + accuracyM + TOLERANCE_M, max: LAKE_RADIUS_M }, false);
  });

  it('reaches no further inland than the accuracy', () => {
    expectCoverage({ min: -500, max: -accuracyM - TOLERANCE_M }, false);
  });
});

it('keeps a sport ban for a boat that the outline puts 40 m on land', () => {
  const [lon, lat] = getVertex(0);

  const zones = buildCircularLakeZones(
    `type: sportBan, bannedSports: [kite], within: [{ circle: { center: [${lat}, ${lon}], radiusM: 150 } }]`,
  );

  expect(isCovered(zones, getVertex(-40))).toBe(true);
});

it('yields one zone with its own id for each part of a split area', () => {
  const zones = buildCircularLakeZones(
    'type: exclusion, except: [{ corridor: { line: [[47.2, 8.7], [47.3, 8.7]], halfWidthM: 50 } }]',
  );

  expect(zones.map(({ id }) => id)).toEqual(['test-zurich-1', 'test-zurich-2']);
});

it.each([
  [
    'lies on land',
    'type: exclusion, within: [{ circle: { center: [47, 9], radiusM: 100 } }]',
    'Zone "test" covers no water of lake "zurich"',
  ],
  [
    'names an unknown island',
    'type: exclusion, within: [{ islands: { names: [Mainau], distanceM: 100 } }]',
    'no island named "Mainau"',
  ],
  ['has a misspelt key', 'type: exclusion, exept: []', "Unrecognized key(s) in object: 'exept'"],
  ['is a speed zone without a limit', 'type: speedShore', 'needs speedLimitKmh'],
  ['is a sport ban without a sport', 'type: sportBan', 'needs bannedSports'],
])('rejects a definition that %s', (_, fields, expectedMessage) => {
  expect(() => buildCircularLakeZones(fields)).toThrow(expectedMessage);
});
