import { Unzip } from 'fflate';
import { concatenateBytes } from '../../../shared/services/concatenateBytes';
import { ContentError } from '../../../shared/services/ContentError';

/** Small enough that parsing one slice takes a fraction of a frame. */
const SLICE_BYTES = 16_384;

/** Also keeps an entry from naming a path outside the pack's directory. */
const TILE_PATH_PATTERN = /^\d{1,2}\/\d{1,7}\/\d{1,7}\.png$/;

interface Tile {
  /** "z/x/y.png" */
  path: string;
  bytes: Uint8Array;
}

/**
 * Parses the ZIP `archive` lazily and yields the tiles, if any, that each slice completes.
 * No decompressor is registered: PNGs are stored as they are, so the output cannot outgrow the
 * archive, and a compressed entry throws a `ContentError` like any other that is not a tile.
 */
export function* readTiles(archive: Uint8Array): Generator<Tile[]> {
  const completedTiles: Tile[] = [];
  const unzip = new Unzip((entry) => {
    if (!TILE_PATH_PATTERN.test(entry.name)) throw new Error(`Unexpected entry "${entry.name}"`);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      chunks.push(chunk);
      if (isFinal) completedTiles.push({ path: entry.name, bytes: concatenateBytes(chunks) });
    };
    entry.start();
  });

  for (let offset = 0; offset < archive.length; offset += SLICE_BYTES) {
    const endOffset = offset + SLICE_BYTES;
    try {
      unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    } catch (error) {
      throw new ContentError('invalid', `Invalid archive near offset ${offset}`, { cause: error });
    }
    yield completedTiles.splice(0);
  }
}
