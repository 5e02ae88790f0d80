import type { PickedFile, SharedFile } from '../../src/shared/services/pointServices';
import type { FakeClock } from './fakeClock';

/** Shared by all instances, as real UUIDs do not repeat between two devices. */
let uuidCount = 0;

function createFakeGpxExchange() {
  const exchange = {
    /** What the user picks next; null cancels the picker. */
    nextFile: null as PickedFile | null,
    sharedFiles: [] as SharedFile[],
    cachedFileCount: 0,
    isSharingFailing: false,

    setNextFile(content: string | Uint8Array) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      exchange.nextFile = {
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: () => void exchange.cachedFileCount--,
      };
    },
    async pickFile() {
      if (exchange.nextFile) exchange.cachedFileCount++;
      return exchange.nextFile;
    },
    async shareFile(file: SharedFile) {
      if (exchange.isSharingFailing) throw new Error('No space left on device');
      exchange.cachedFileCount++;
      exchange.sharedFiles.push(file);
    },
    async deleteCachedFiles() {
      exchange.cachedFileCount = 0;
    },
  };
  return exchange;
}

export function createFakePointServices(_clock: FakeClock) {
  return {
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    gpxExchange: createFakeGpxExchange(),
  };
}
