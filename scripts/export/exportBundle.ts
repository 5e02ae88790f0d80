import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLE_FILE_NAME, MAX_BUNDLE_BYTES } from '../../src/features/offline/core';
import { writeFileAtomically } from '../shared/writeFileAtomically';

export const EXPORT_DIRECTORY = 'dist/content';

const SHIPPED_BUNDLE_PATH = 'assets/content/bundle.json';

/** Publishes the same bytes that ship in the app, which `content:build` has validated. */
export function exportBundle(outputDirectory: string): void {
  const bytes = readFileSync(SHIPPED_BUNDLE_PATH);
  if (bytes.length > MAX_BUNDLE_BYTES) {
    throw new Error(`The bundle has ${bytes.length} bytes; the app accepts ${MAX_BUNDLE_BYTES}.`);
  }
  writeFileAtomically(join(outputDirectory, BUNDLE_FILE_NAME), bytes);
}
