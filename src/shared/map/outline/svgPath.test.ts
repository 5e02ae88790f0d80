import { createPhoneViewport } from '../../../../test/map/mapFixtures';
import { toLonLat, type LonLat } from '../../geo/coordinates';
import { unprojectPoint } from '../camera/mercator';
import { toWorldPoint } from '../camera/worldCamera';
import { createLinePath, createRingPath } from './svgPath';

const VIEWPORT = {
  ...createPhoneViewport({ center: { lat: 47.22, lon: 8.79 }, zoom: 15 }),
  width: 200,
  height: 100,
};

/** Returns the vertices at the given x, y pairs in the points of VIEWPORT. */
function createLine(...points: [x: number, y: number][]): LonLat[] {
  return points.map(([x, y]) =>
    toLonLat(unprojectPoint(toWorldPoint(VIEWPORT, { x: x - 100, y: y - 50 }))),
  );
}

describe('SVG paths', () => {
  it('closes a ring and its hole in one path', () => {
    const ring = createLine([10, 10], [190, 10], [100, 90]);
    const hole = createLine([90, 20], [110, 20], [100, 40]);

    expect(createRingPath([ring, hole], VIEWPORT)).toBe(
      'M10 10 190 10 100 90ZM90 20 110 20 100 40Z',
    );
  });

  it('fills the viewport with a ring that surrounds it', () => {
    const ring = createLine([-9000, -9000], [9000, -9000], [9000, 9000], [-9000, 9000]);

    const coordinates = createRingPath([ring], VIEWPORT).match(/-?\d+/g);

    expect(new Set(coordinates)).toEqual(new Set(['-8', '208', '108']));
  });

  it('splits a line that leaves the viewport and returns', () => {
    const line = createLine([50, 20], [5000, 20], [5000, 80], [50, 80]);

    expect(createLinePath([line], VIEWPORT)).toBe('M50 20 208 20M208 80 50 80');
  });

  it('is empty for a line outside the viewport', () => {
    expect(createLinePath([createLine([300, 20], [400, 20])], VIEWPORT)).toBe('');
  });

  it('skips vertices that are too close to see, except the last', () => {
    const line = createLine([10, 10], [10.5, 10], [50, 10], [50.5, 10]);

    expect(createLinePath([line], VIEWPORT)).toBe('M10 10 50 10 50.5 10');
  });
});
