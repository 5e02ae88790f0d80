import { shippedContent } from '../../src/shippedContent';
import { runCommand } from '../shared/runCommand';
import { renderTiles, TILE_MAX_ZOOM, TILE_MIN_ZOOM } from '../tiles/renderTiles';
import { createPack } from './createPack';
import { EXPORT_DIRECTORY, exportBundle } from './exportBundle';
import { exportPack } from './exportPack';

void runCommand(async () => {
  const { bundle, shoreline } = shippedContent;
  const tiles = await renderTiles(shoreline);
  const pack = createPack(tiles, { minZoom: TILE_MIN_ZOOM, maxZoom: TILE_MAX_ZOOM });
  exportPack(pack, EXPORT_DIRECTORY);
  exportBundle(EXPORT_DIRECTORY);

  const { version, tileCount, sizeBytes } = pack.manifest;
  console.log(
    `Wrote ${EXPORT_DIRECTORY}: bundle ${bundle.version}, ` +
      `pack ${version} (${tileCount} tiles, ${sizeBytes} bytes).`,
  );
});
