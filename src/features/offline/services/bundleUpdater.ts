import { z } from 'zod/v3';
import { ContentError } from '../../../shared/services/ContentError';
import type { ContentClient } from '../../../shared/services/offlineServices';
import type { Services } from '../../../shared/services/services';
import { readRecord, serializeRecord } from '../../../shared/storage/storedRecord';
import { parseBundle, type ContentBundle, type ContentStore } from '../../content/core';
import { createVersionedDirectory } from './versionedDirectory';

export const BUNDLE_FILE_NAME = 'bundle.json';
export const MAX_BUNDLE_BYTES = 20_000_000;

const ETAG_KEY = 'bundleEtag';
const ETAG_FORMAT = {
  version: 1,
  schema: z.object({ etag: z.string(), publishedAtMs: z.number() }),
};

/** Keeps the newest valid bundle, shipped or downloaded, in the content store. */
export function createBundleUpdater(
  services: Pick<Services, 'fileStore' | 'storage' | 'yieldToEventLoop'>,
  content: ContentStore,
) {
  const { fileStore, storage, yieldToEventLoop } = services;
  const directory = createVersionedDirectory(fileStore, 'bundle');

  function getCurrentPublishedAtMs(): number {
    return Date.parse(content.getState().bundle.publishedAt);
  }

  async function readBundle(directoryPath: string): Promise<ContentBundle> {
    const text = await fileStore.readText(`${directoryPath}/${BUNDLE_FILE_NAME}`);
    return parseBundle(text, yieldToEventLoop).catch((cause: unknown) => {
      throw new ContentError('invalid', `${BUNDLE_FILE_NAME} failed validation`, { cause });
    });
  }

  /** Withholds the ETag of a bundle whose file was lost: a 304 would prevent its replacement. */
  async function readEtag(): Promise<string | undefined> {
    const record = await readRecord(storage, ETAG_KEY, ETAG_FORMAT);
    if (record.status !== 'found') return undefined;
    return record.data.publishedAtMs <= getCurrentPublishedAtMs() ? record.data.etag : undefined;
  }

  /** Returns the `publishedAt` of the accepted bundle in epoch milliseconds. */
  async function installBundle(bytes: Uint8Array): Promise<number> {
    await directory.clearStaging();
    await fileStore.writeFile(`${directory.stagingPath}/${BUNDLE_FILE_NAME}`, bytes);
    // Reading it back validates what is on disk, and decodes UTF-8 off the JS thread.
    const bundle = await readBundle(directory.stagingPath);
    const publishedAtMs = Date.parse(bundle.publishedAt);
    if (publishedAtMs > getCurrentPublishedAtMs()) {
      await directory.commitStaging();
      content.getState().applyNewerBundle(bundle);
    }
    return publishedAtMs;
  }

  return {
    /** Never rejects. */
    async restoreBundle(): Promise<void> {
      try {
        const path = await directory.getCurrentPath();
        if (path !== null) content.getState().applyNewerBundle(await readBundle(path));
      } catch {
        // The shipped bundle stays in use until the next update replaces the unreadable file.
      }
      await directory.cleanUp();
    },

    /** When it rejects, the bundle in use and the stored ETag are unchanged. */
    async updateBundle(client: ContentClient): Promise<void> {
      const etag = await readEtag();
      const file = await client.fetchFile({
        fileName: BUNDLE_FILE_NAME,
        maxBytes: MAX_BUNDLE_BYTES,
        etag,
      });
      if (file === null) return;

      const publishedAtMs = await installBundle(file.bytes).finally(directory.cleanUp);
      if (file.etag === null || publishedAtMs < getCurrentPublishedAtMs()) return;
      const record = serializeRecord(ETAG_FORMAT, { etag: file.etag, publishedAtMs });
      // A lost ETag only costs one more download.
      await storage.setItem(ETAG_KEY, record).catch(() => {});
    },
  };
}
