import { z } from 'zod/v3';
import type { TileOverlay } from '../../../shared/map/mapTypes';
import { ContentError } from '../../../shared/services/ContentError';
import type { ContentClient } from '../../../shared/services/offlineServices';
import type { Services } from '../../../shared/services/services';
import { parseRecord, serializeRecord } from '../../../shared/storage/storedRecord';
import { packManifestSchema, type PackManifest } from './packManifest';
import { unpackTiles } from './unpackTiles';
import { createVersionedDirectory } from './versionedDirectory';

const RECORD_FILE_NAME = 'pack.json';

const packRecordSchema = z.object({
  manifest: packManifestSchema,
  installedAt: z.string().datetime(),
});
const RECORD_FORMAT = { version: 1, schema: packRecordSchema };

type PackRecord = z.infer<typeof packRecordSchema>;

export interface InstalledPack extends PackRecord {
  tileOverlay: TileOverlay;
}

export interface PackProgress {
  phase: 'downloading' | 'unpacking';
  /** Of the phase, as an integer from 0 to 100. */
  percent: number;
}

interface InstallOptions {
  client: ContentClient;
  manifest: PackManifest;
  signal: AbortSignal;
  onProgress: (progress: PackProgress) => void;
}

function toHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function toPercent(count: number, totalCount: number): number {
  return Math.min(100, Math.floor((100 * count) / totalCount));
}

/** Owns the pack's files. Call `cleanUp` after each operation, once the map has left the old tiles. */
export function createPackInstaller(
  services: Pick<Services, 'clock' | 'computeSha256' | 'fileStore'>,
) {
  const { clock, computeSha256, fileStore } = services;
  const directory = createVersionedDirectory(fileStore, 'pack');

  function toInstalledPack(record: PackRecord, path: string): InstalledPack {
    const { minZoom, maxZoom } = record.manifest;
    const urlTemplate = `${fileStore.getDirectoryUri(path)}{z}/{x}/{y}.png`;
    return { ...record, tileOverlay: { urlTemplate, minZoom, maxZoom } };
  }

  async function downloadArchive({ client, manifest, signal, onProgress }: InstallOptions) {
    const { fileName, sizeBytes, sha256 } = manifest;
    const file = await client.fetchFile({
      fileName,
      maxBytes: sizeBytes,
      signal,
      onProgress: (receivedBytes) =>
        onProgress({ phase: 'downloading', percent: toPercent(receivedBytes, sizeBytes) }),
    });
    if (file === null || toHex(await computeSha256(file.bytes)) !== sha256) {
      throw new ContentError('invalid', `${fileName} does not match sha256 ${sha256}`);
    }
    return file.bytes;
  }

  return {
    cleanUp: directory.cleanUp,
    uninstallPack: directory.retireCurrent,

    /** Resolves to null when there is no pack or its record is unreadable. */
    async readInstalledPack(): Promise<InstalledPack | null> {
      try {
        const path = await directory.getCurrentPath();
        if (path === null) return null;
        const text = await fileStore.readText(`${path}/${RECORD_FILE_NAME}`);
        const record = parseRecord(RECORD_FORMAT, text);
        return record.status === 'found' ? toInstalledPack(record.data, path) : null;
      } catch {
        return null;
      }
    },

    /** When it rejects, the installed pack is unchanged. */
    async installPack(options: InstallOptions): Promise<InstalledPack> {
      const { manifest, signal, onProgress } = options;
      const archive = await downloadArchive(options);
      await directory.clearStaging();
      await unpackTiles(services, {
        archive,
        expectedTileCount: manifest.tileCount,
        outputDirectory: directory.stagingPath,
        signal,
        onProgress: (tileCount) =>
          onProgress({ phase: 'unpacking', percent: toPercent(tileCount, manifest.tileCount) }),
      });
      const record = { manifest, installedAt: new Date(clock.getTimeMs()).toISOString() };
      const recordPath = `${directory.stagingPath}/${RECORD_FILE_NAME}`;
      await fileStore.writeFile(recordPath, serializeRecord(RECORD_FORMAT, record));
      return toInstalledPack(record, await directory.commitStaging());
    },
  };
}
