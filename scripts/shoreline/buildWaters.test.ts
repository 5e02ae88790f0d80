import { area, booleanPointInPolygon, polygon } from '@turf/turf';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { toArea } from './areas';
import { buildWaters } from './buildWaters';
import { loadChartFeatures } from './chartFeatures';

const features = loadChartFeatures();

function createRectangle(west: number, south: number, east: number, north: number): LonLat[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const WEST_OF_HURDEN = createRectangle(8.77, 47.2, 8.792, 47.219);
const EAST_OF_HURDEN = createRectangle(8.798, 47.2, 8.82, 47.219);

function buildLakeZurich(coordinates: LonLat[][][]) {
  const geometry = { type: 'MultiPolygon' as const, coordinates };
  return buildWaters(
    [{ type: 'Feature', id: 'zurich', properties: null, geometry }],
    features,
  ).filter(({ lake }) => lake === 'zurich');
}

it('joins the two basins by the Hurden channel', () => {
  expect(buildLakeZurich([[WEST_OF_HURDEN], [EAST_OF_HURDEN]])).toHaveLength(1);
});

it('leaves a channel that the source has as it is', () => {
  const narrowChannel = createRectangle(8.794, 47.2071, 8.796, 47.2073);

  expect(buildLakeZurich([[narrowChannel]])).toEqual([
    { lake: 'zurich', polygon: narrowChannel, holes: [] },
  ]);
});

it('adds Ufenau with its measured size', () => {
  const [{ holes }] = buildLakeZurich([[WEST_OF_HURDEN]]);

  expect(area(polygon(holes)) / (Math.PI * 320 * 120)).toBeCloseTo(1, 1);
});

it('points the long axis of Ufenau east-north-east', () => {
  const lake = toArea(buildLakeZurich([[WEST_OF_HURDEN]]));

  expect(booleanPointInPolygon([8.7829, 47.21795], lake)).toBe(false);
});

it('adds no ellipse over an island that the source has', () => {
  const islandOffCenter = createRectangle(8.78, 47.217, 8.781, 47.218);

  const [{ holes }] = buildLakeZurich([[WEST_OF_HURDEN, islandOffCenter]]);

  expect(area(polygon(holes))).toBeCloseTo(area(polygon([islandOffCenter])));
});
