import { createHash } from 'node:crypto';
import { createMemoryFileStore, type FileMap } from '../../dev/offline/createMemoryFileStore';
import { ContentError } from '../../src/shared/services/ContentError';
import type { ContentRequest } from '../../src/shared/services/offlineServices';
import type { FakeClock } from './fakeClock';

/** A content host in memory. It starts empty, so every request fails as with status 404. */
function createFakeContentClient() {
  const client = {
    hostedFiles: new Map<string, Uint8Array | string>(),
    requestedFileNames: [] as string[],
    /** While true, an archive stops halfway until its request is aborted. */
    isStalled: false,

    async fetchFile({ fileName, signal, onProgress }: ContentRequest) {
      client.requestedFileNames.push(fileName);
      const data = client.hostedFiles.get(fileName);
      if (data === undefined) throw new ContentError('server', `${fileName} is not hosted`);
      const bytes = new Uint8Array(Buffer.from(data));
      if (client.isStalled && fileName.endsWith('.zip')) {
        onProgress?.(bytes.length / 2);
        await new Promise((resolve) => signal?.addEventListener('abort', resolve));
        throw new ContentError('network', `${fileName} was aborted`);
      }
      onProgress?.(bytes.length);
      return { bytes, etag: null };
    },
  };
  return client;
}

function createFakeFileStore() {
  const files: FileMap = new Map();
  const memoryStore = createMemoryFileStore(files);
  const fileStore = {
    ...memoryStore,
    files,
    /** The disk is full after this many further writes. */
    remainingWriteCount: Infinity,

    async writeFile(path: string, data: Uint8Array | string) {
      if (fileStore.remainingWriteCount-- <= 0) throw new Error('No space left on device');
      await memoryStore.writeFile(path, data);
    },
  };
  return fileStore;
}

export function createFakeOfflineServices(_clock: FakeClock) {
  return {
    contentClient: createFakeContentClient(),
    fileStore: createFakeFileStore(),
    computeSha256: async (bytes: Uint8Array) =>
      new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
  };
}
