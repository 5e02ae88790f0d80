import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXPORT_DIRECTORY } from '../../scripts/export/exportBundle';
import { MANIFEST_FILE_NAME } from '../../src/features/offline/core';

const EXPORT_SCRIPT_PATH = 'scripts/export/exportContent.ts';
const INPUT_FILES = ['assets/content/shoreline.json', 'src/shared/design/chartColors.ts'];
const INPUT_DIRECTORIES = ['scripts/export', 'scripts/tiles'];

/** Returns 0 for a missing file. */
function getModifiedAtMs(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isPackOutdated(): boolean {
  const exportedAtMs = getModifiedAtMs(join(EXPORT_DIRECTORY, MANIFEST_FILE_NAME));
  const scriptPaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((fileName) => join(directory, fileName)),
  );
  return [...INPUT_FILES, ...scriptPaths].some((path) => getModifiedAtMs(path) > exportedAtMs);
}

/** Exports in a child process, which prints its own errors, if an input is newer than the pack. */
export async function refreshPack(): Promise<void> {
  if (!isPackOutdated()) return;
  console.log('Rendering the offline pack in the background.');
  // fork() passes on the Node options with which tsx loads TypeScript.
  const exportProcess = fork(EXPORT_SCRIPT_PATH);
  process.on('exit', () => exportProcess.kill());
  await once(exportProcess, 'exit');
}
