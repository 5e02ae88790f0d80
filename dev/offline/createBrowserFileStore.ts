import { unzipSync, zipSync } from 'fflate';
import type { FileStore } from '../../src/shared/services/offlineServices';
import { createMemoryFileStore, type FileMap } from './createMemoryFileStore';

const CACHE_NAME = 'seelotse';
const SNAPSHOT_URL = '/files.zip';

async function loadSnapshot(files: FileMap): Promise<void> {
  const response = await caches.match(SNAPSHOT_URL, { cacheName: CACHE_NAME });
  if (!response) return;
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  for (const [path, bytes] of Object.entries(entries)) files.set(path, bytes);
}

async function saveSnapshot(files: FileMap): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(SNAPSHOT_URL, new Response(zipSync(Object.fromEntries(files), { level: 0 })));
}

/**
 * Keeps the files in memory and saves them to Cache Storage at each rename and deletion. The app
 * uses a file only after a rename, so all that it relies on survives a page reload.
 */
export function createBrowserFileStore(): FileStore {
  const files: FileMap = new Map();
  const memoryStore = createMemoryFileStore(files);
  const snapshotLoaded = loadSnapshot(files);

  return {
    ...memoryStore,

    async listDirectory(path) {
      await snapshotLoaded;
      return memoryStore.listDirectory(path);
    },

    async renameDirectory(sourcePath, targetPath) {
      await memoryStore.renameDirectory(sourcePath, targetPath);
      await saveSnapshot(files);
    },

    async deleteDirectory(path) {
      await memoryStore.deleteDirectory(path);
      await saveSnapshot(files);
    },
  };
}
