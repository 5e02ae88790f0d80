import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MANIFEST_FILE_NAME } from '../../src/features/offline/core';
import { writeFileAtomically } from '../shared/writeFileAtomically';
import type { Pack } from './createPack';

/** What we ask of a mobile connection. The app itself accepts more, for later releases. */
export const PACK_BUDGET_BYTES = 10_000_000;

/** Replaces the pack in `outputDirectory`. The manifest always names an archive that exists. */
export function exportPack({ manifest, archive }: Pack, outputDirectory: string): void {
  if (archive.length > PACK_BUDGET_BYTES) {
    throw new Error(`The pack has ${archive.length} bytes; its budget is ${PACK_BUDGET_BYTES}.`);
  }
  writeFileAtomically(join(outputDirectory, manifest.fileName), archive);
  writeFileAtomically(
    join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  for (const fileName of readdirSync(outputDirectory)) {
    const isOldArchive = /^pack-\w+\.zip$/.test(fileName) && fileName !== manifest.fileName;
    if (isOldArchive) rmSync(join(outputDirectory, fileName));
  }
}
