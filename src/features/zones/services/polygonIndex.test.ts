import { booleanPointInPolygon, pointToLineDistance } from '@turf/turf';
import * as fc from 'fast-check';
import { OPEN_WATER } from '../../../../test/fakes/fixes';
import { createSquare, getOffsetPosition } from '../../../../test/fakes/zoneContent';
import { toLonLat, type LatLon } from '../../../shared/geo/coordinates';
import { getDestination } from '../../../shared/geo/measure';
import { createPolygonIndex, getClosedRings } from './polygonIndex';

function createStarRing(center: LatLon, radiiM: number[]) {
  return radiiM.map((radiusM, index) =>
    toLonLat(getDestination(center, radiusM, (360 * index) / radiiM.length)),
  );
}

const radii = (min: number, max: number) =>
  fc.array(fc.integer({ min, max }), { minLength: 6, maxLength: 40, size: 'max' });

// Half a metre of offset keeps a position off the vertices, where either answer is right.
const positionArbitrary = fc
  .tuple(fc.integer({ min: -1500, max: 1500 }), fc.integer({ min: -1500, max: 1500 }))
  .map(([eastM, northM]) => getOffsetPosition(eastM + 0.5, northM + 0.5));

const areasArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: -500, max: 500 }), radii(600, 2000), radii(50, 450))
    .map(([eastM, outerRadiiM, holeRadiiM]) => ({
      polygon: createStarRing(getOffsetPosition(eastM), outerRadiiM),
      holes: [createStarRing(getOffsetPosition(eastM), holeRadiiM)],
    })),
  { minLength: 1, maxLength: 4 },
);

it('finds the same polygons as Turf', () => {
  fc.assert(
    fc.property(areasArbitrary, positionArbitrary, (areas, position) => {
      const expected = areas.filter((area) =>
        booleanPointInPolygon(toLonLat(position), {
          type: 'Polygon',
          coordinates: getClosedRings(area),
        }),
      );

      const found = createPolygonIndex(areas).findContaining(position);

      expect(found.map((area) => areas.indexOf(area)).sort()).toEqual(
        expected.map((area) => areas.indexOf(area)),
      );
    }),
  );
});

it('measures the distance to the nearest edge within 0.5 % of Turf', () => {
  fc.assert(
    fc.property(areasArbitrary, positionArbitrary, (areas, position) => {
      const distancesM = areas
        .flatMap(getClosedRings)
        .map((coordinates) =>
          pointToLineDistance(
            toLonLat(position),
            { type: 'LineString', coordinates },
            { units: 'meters' },
          ),
        );
      const expectedM = Math.min(...distancesM);

      const errorM = Math.abs(createPolygonIndex(areas).getEdgeDistanceM(position) - expectedM);

      // Turf's edges are great circles, which bow up to 0.3 m from ours at these lengths.
      expect(errorM).toBeLessThan(expectedM * 0.005 + 0.3);
    }),
    { numRuns: 40 },
  );
});

it('counts a vertex due north of the position once', () => {
  const { lat, lon } = OPEN_WATER;
  const polygon = [
    { lat: lat + 0.01, lon },
    { lat, lon: lon + 0.01 },
    { lat: lat - 0.01, lon },
    { lat, lon: lon - 0.01 },
  ].map(toLonLat);

  expect(createPolygonIndex([{ polygon }]).findContaining(OPEN_WATER)).toHaveLength(1);
});

it('treats open and closed rings alike', () => {
  const polygon = createSquare(100);
  const index = createPolygonIndex([{ polygon }, { polygon: [...polygon, polygon[0]] }]);

  expect(index.findContaining(OPEN_WATER)).toHaveLength(2);
});

it('finds nothing without polygons', () => {
  expect(createPolygonIndex([]).findContaining(OPEN_WATER)).toEqual([]);
});
