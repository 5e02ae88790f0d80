import { ContentError } from '../../../shared/services/ContentError';
import type { Services } from '../../../shared/services/services';
import { readTiles } from './readTiles';

/** How long unpacking may occupy the JS thread before fixes, touches and renders get a turn. */
const TIME_SLICE_MS = 10;

interface UnpackOptions {
  archive: Uint8Array;
  expectedTileCount: number;
  outputDirectory: string;
  signal: AbortSignal;
  onProgress: (writtenTileCount: number) => void;
}

export async function unpackTiles(
  { clock, fileStore }: Pick<Services, 'clock' | 'fileStore'>,
  { archive, expectedTileCount, outputDirectory, signal, onProgress }: UnpackOptions,
): Promise<void> {
  const writtenPaths = new Set<string>();
  let sliceStartMs = clock.getTimeMs();

  async function yieldWhenDue() {
    if (Math.abs(clock.getTimeMs() - sliceStartMs) >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => clock.startTimer(0, resolve));
      sliceStartMs = clock.getTimeMs();
    }
    if (signal.aborted) throw new Error('Unpacking was aborted');
  }

  for (const tiles of readTiles(archive)) {
    await yieldWhenDue();
    for (const { path, bytes } of tiles) {
      await fileStore.writeFile(`${outputDirectory}/${path}`, bytes);
      writtenPaths.add(path);
      onProgress(writtenPaths.size);
      await yieldWhenDue();
    }
  }
  if (writtenPaths.size !== expectedTileCount) {
    const message = `Expected ${expectedTileCount} tiles in the archive, got ${writtenPaths.size}`;
    throw new ContentError('invalid', message);
  }
}
