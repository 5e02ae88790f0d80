import fc from 'fast-check';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { createTestPack, createTestTiles } from '../../../../test/fakes/hostedContent';
import { unpackTiles } from './unpackTiles';

function createOptions(tiles: Record<string, Uint8Array<ArrayBuffer>>) {
  const { archive, manifest } = createTestPack(tiles);
  return {
    archive,
    expectedTileCount: manifest.tileCount,
    outputDirectory: 'output',
    signal: new AbortController().signal,
    onProgress: () => {},
  };
}

it('restores tiles of any sizes, wherever the slices divide them', async () => {
  const tileSizes = fc.array(fc.integer({ min: 1, max: 40_000 }), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(tileSizes, async (sizes) => {
      const services = createFakeServices();
      // The signature of a ZIP entry, which must not be mistaken for one inside a tile.
      const tiles = sizes.map((size) => new Uint8Array(Buffer.alloc(size, 'PK\x03\x04')));
      const entries = tiles.map((bytes, index) => [`9/0/${index}.png`, bytes] as const);

      await unpackTiles(services, createOptions(Object.fromEntries(entries)));

      for (const [path, bytes] of entries) {
        expect(Buffer.compare(services.fileStore.files.get(`output/${path}`)!, bytes)).toBe(0);
      }
    }),
  );
});

it('waits for a timer when its time slice is used up', async () => {
  const services = createFakeServices();
  const options = {
    ...createOptions(createTestTiles(1)),
    onProgress: () => services.clock.advanceWithoutTimers(5),
  };

  void unpackTiles(services, options);
  await new Promise(setImmediate);
  expect(services.fileStore.files.size).toBe(2);

  services.clock.advance(0);
  await new Promise(setImmediate);
  expect(services.fileStore.files.size).toBe(4);
});
