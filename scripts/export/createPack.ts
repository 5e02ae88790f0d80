import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import type { PackManifest } from '../../src/features/offline/core';

const VERSION_LENGTH = 12;

export interface Pack {
  manifest: PackManifest;
  archive: Uint8Array;
}

/**
 * Archives `tiles`, keyed "z/x/y.png". Equal tiles give equal bytes and so an equal version, and
 * devices are offered an update only when a tile has changed.
 */
export function createPack(
  tiles: Record<string, Uint8Array>,
  zoomRange: Pick<PackManifest, 'minZoom' | 'maxZoom'>,
): Pack {
  const entries = Object.entries(tiles).sort(([first], [second]) => (first < second ? -1 : 1));
  // ZIP stores local time, so a local date yields the same bytes in every time zone.
  const archive = zipSync(Object.fromEntries(entries), { level: 0, mtime: new Date(2000, 0, 1) });
  const sha256 = createHash('sha256').update(archive).digest('hex');
  const version = sha256.slice(0, VERSION_LENGTH);
  const manifest = {
    version,
    fileName: `pack-${version}.zip`,
    sizeBytes: archive.length,
    sha256,
    tileCount: entries.length,
    ...zoomRange,
  };
  return { manifest, archive };
}
