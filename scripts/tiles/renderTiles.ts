import { setImmediate } from 'node:timers/promises';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { drawTile, getUniformSurface } from './drawTile';
import { encodeTile } from './encodeTile';
import { registerLabelFonts } from './labelStyles';
import { layOutChart } from './layOutChart';

export const TILE_MIN_ZOOM = 8;
export const TILE_MAX_ZOOM = 15;

/** Returns the day chart as 512 px PNG tiles by "z/x/y.png". Uniform tiles share their bytes. */
export async function renderTiles(shoreline: Shoreline): Promise<Record<string, Uint8Array>> {
  registerLabelFonts();
  const pngsByContent = new Map<string, Uint8Array>();
  const pngsByPath: Record<string, Uint8Array> = {};
  for (let zoom = TILE_MIN_ZOOM; zoom <= TILE_MAX_ZOOM; zoom++) {
    const layout = layOutChart(shoreline, zoom);
    for (const tile of layout.tiles) {
      const contentKey = getUniformSurface(layout, tile) ?? tile.path;
      const png = pngsByContent.get(contentKey) ?? encodeTile(drawTile(layout, tile));
      pngsByContent.set(contentKey, png);
      pngsByPath[tile.path] = png;
      // Node frees a canvas's native memory only between turns of the event loop.
      await setImmediate();
    }
  }
  return pngsByPath;
}
