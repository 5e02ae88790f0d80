import type { Shoreline } from '../../src/shared/map/shorelineSchema';
import { drawTile, getUniformSurface } from './drawTile';
import { registerLabelFonts } from './labelStyles';
import { layOutChart, type ChartLayout } from './layOutChart';
import type { Tile } from './tileGrid';

export const TILE_MIN_ZOOM = 8;
export const TILE_MAX_ZOOM = 15;

/** PNGs are encoded on Node's thread pool. A batch keeps it busy and bounds the memory in use. */
const BATCH_SIZE = 16;

/** Returns the day chart as 512 px PNG tiles by "z/x/y.png". Uniform tiles share their bytes. */
export async function renderTiles(shoreline: Shoreline): Promise<Record<string, Uint8Array>> {
  registerLabelFonts();
  const pngsByContent = new Map<string, Promise<Uint8Array>>();

  async function renderTile(layout: ChartLayout, tile: Tile): Promise<[string, Uint8Array]> {
    const contentKey = getUniformSurface(layout, tile) ?? tile.path;
    const png = pngsByContent.get(contentKey) ?? drawTile(layout, tile).encode('png');
    pngsByContent.set(contentKey, png);
    return [tile.path, await png];
  }

  const entries: [string, Uint8Array][] = [];
  for (let zoom = TILE_MIN_ZOOM; zoom <= TILE_MAX_ZOOM; zoom++) {
    const layout = layOutChart(shoreline, zoom);
    for (let startIndex = 0; startIndex < layout.tiles.length; startIndex += BATCH_SIZE) {
      const batch = layout.tiles.slice(startIndex, startIndex + BATCH_SIZE);
      entries.push(...(await Promise.all(batch.map((tile) => renderTile(layout, tile)))));
    }
  }
  return Object.fromEntries(entries);
}
