import { z } from 'zod/v3';
import { ContentError } from '../../../shared/services/ContentError';
import type { ContentClient } from '../../../shared/services/offlineServices';

export const MANIFEST_FILE_NAME = 'pack-manifest.json';
export const MAX_PACK_BYTES = 200_000_000;

const MAX_MANIFEST_BYTES = 100_000;

const zoomSchema = z.number().int().min(0).max(22);

export const packManifestSchema = z
  .object({
    version: z.string().min(1),
    /** The archive beside the manifest. */
    fileName: z.string().regex(/^[\w-]+\.zip$/),
    sizeBytes: z.number().int().positive(),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    tileCount: z.number().int().positive(),
    minZoom: zoomSchema,
    maxZoom: zoomSchema,
  })
  .refine(({ minZoom, maxZoom }) => minZoom <= maxZoom, 'minZoom exceeds maxZoom');

export type PackManifest = z.infer<typeof packManifestSchema>;

function parseManifest(text: string): PackManifest {
  try {
    return packManifestSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new ContentError('invalid', `${MANIFEST_FILE_NAME} failed validation`, { cause });
  }
}

/** Rejects with a `ContentError`, also for a pack above `MAX_PACK_BYTES`. */
export async function fetchPackManifest(
  client: ContentClient,
  signal?: AbortSignal,
): Promise<PackManifest> {
  const file = await client.fetchFile({
    fileName: MANIFEST_FILE_NAME,
    maxBytes: MAX_MANIFEST_BYTES,
    signal,
  });
  const manifest = parseManifest(new TextDecoder().decode(file?.bytes));
  if (manifest.sizeBytes > MAX_PACK_BYTES) {
    throw new ContentError('tooLarge', `sizeBytes ${manifest.sizeBytes} exceeds ${MAX_PACK_BYTES}`);
  }
  return manifest;
}
