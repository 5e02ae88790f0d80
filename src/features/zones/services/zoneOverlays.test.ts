import { booleanPointInPolygon } from '@turf/turf';
import * as fc from 'fast-check';
import {
  createExclusion,
  createKiteBan,
  createSquare,
  createZone,
} from '../../../../test/fakes/zoneContent';
import { dayChartColors } from '../../../shared/design/chartColors';
import { toLatLon } from '../../../shared/geo/coordinates';
import { getBearingDeg } from '../../../shared/geo/measure';
import type { Zone } from '../../content/core';
import { createHatch } from './hatch';
import { getClosedRings } from './polygonIndex';
import { createZoneOverlays } from './zoneOverlays';

const ZONES = [
  createExclusion(),
  createKiteBan(),
  createKiteBan({ id: 'windsurfBan', bannedSports: ['windsurf'] }),
  createZone({ bannedSports: ['wakeboard'] }),
];

type Options = Partial<Parameters<typeof createZoneOverlays>[1]>;

function createOverlays(zones: Zone[], options: Options = {}) {
  const defaults = { hiddenLayers: [], date: '2027-07-01', colors: dayChartColors };
  return createZoneOverlays(zones, { ...defaults, sport: 'none', ...options });
}

function getFillIds(zones: Zone[], options?: Options) {
  return createOverlays(zones, options).polygons.map(({ id }) => id);
}

describe('layers', () => {
  it('shows every sport ban beneath the speed zones without a profile', () => {
    expect(getFillIds(ZONES)).toEqual([
      'sportBan:kiteBan',
      'sportBan:windsurfBan',
      'speedShore:speed',
      'exclusion:exclusion',
    ]);
  });

  it("shows only the profile's bans, above the speed zones", () => {
    expect(getFillIds(ZONES, { sport: 'kite' })).toEqual([
      'speedShore:speed',
      'sportBan:kiteBan',
      'exclusion:exclusion',
    ]);
  });

  it('shows shore zones as bans to a wakeboarder, also with their own layer hidden', () => {
    const options: Options = { sport: 'wakeboard', hiddenLayers: ['speedShore', 'exclusion'] };

    expect(getFillIds(ZONES, options)).toEqual(['sportBan:speed']);
  });

  it('draws nothing when all layers are hidden', () => {
    const overlays = createOverlays(ZONES, {
      hiddenLayers: ['speedShore', 'exclusion', 'sportBan'],
    });

    expect(overlays).toEqual({ polygons: [], polylines: [] });
  });

  it('leaves out a zone that has expired', () => {
    expect(getFillIds([createKiteBan({ validTo: '2027-06-30' })])).toEqual([]);
  });

  it('fills the inner shore zone more strongly than the outer one', () => {
    const zones = [createZone({ shoreBand: 'inner' }), createZone({ shoreBand: 'outer' })];

    expect(createOverlays(zones).polygons.map(({ fillColor }) => fillColor)).toEqual([
      dayChartColors.speedZoneOuterFill,
      dayChartColors.speedZoneInnerFill,
    ]);
  });

  it.each([true, false])('dashes the edge of a zone if isApproximate is %s', (isApproximate) => {
    const { polylines } = createOverlays([createExclusion({ isApproximate })]);

    expect(polylines.at(-1)?.isDashed).toBe(isApproximate);
  });
});

describe('hatch', () => {
  it('stays inside the zone and outside its hole', () => {
    const halfSide = fc.integer({ min: 300, max: 3000 });
    fc.assert(
      fc.property(halfSide, fc.integer({ min: 20, max: 250 }), (outerM, holeM) => {
        const area = { polygon: createSquare(outerM), holes: [createSquare(holeM)] };
        const geometry = { type: 'Polygon' as const, coordinates: getClosedRings(area) };

        const samples = createHatch(area).flatMap(([from, to]) =>
          [0.01, 0.5, 0.99].map((part) => from.map((value, i) => value + part * (to[i] - value))),
        );

        expect(samples.filter((sample) => !booleanPointInPolygon(sample, geometry))).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });

  it('runs to the north-east', () => {
    const [[from, to]] = createHatch({ polygon: createSquare(200) });

    expect(getBearingDeg(toLatLon(from), toLatLon(to))).toBeCloseTo(45, 0);
  });

  it.each([
    [5, 1],
    [200, 10],
    [5000, 40],
  ])('gives a square of half side %d m %d lines', (halfSideM, expected) => {
    expect(createHatch({ polygon: createSquare(halfSideM) })).toHaveLength(expected);
  });
});
