import { unzipSync } from 'fflate';
import { createTestTiles } from '../../test/fakes/hostedContent';
import { createPack } from './createPack';

const ZOOM_RANGE = { minZoom: 9, maxZoom: 15 };
const tiles = createTestTiles(1, 3, 10);

afterEach(() => jest.useRealTimers());

it('archives every tile under its path', () => {
  expect({ ...unzipSync(createPack(tiles, ZOOM_RANGE).archive) }).toEqual(tiles);
});

it('yields the same bytes for tiles in another order on another day', () => {
  const pack = createPack(tiles, ZOOM_RANGE);
  jest.useFakeTimers({ now: Date.parse('2030-06-01') });

  expect(createPack(Object.fromEntries(Object.entries(tiles).reverse()), ZOOM_RANGE)).toEqual(pack);
});

it('changes the version when a tile changes', () => {
  const changedTiles = { ...tiles, '15/0/0.png': Uint8Array.of(2) };

  expect(createPack(changedTiles, ZOOM_RANGE).manifest.version).not.toBe(
    createPack(tiles, ZOOM_RANGE).manifest.version,
  );
});
