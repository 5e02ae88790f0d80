import type { FileStore } from '../../../shared/services/offlineServices';

const STAGING_NAME = 'staging';

/**
 * Keeps versions of one resource as the subdirectories "1", "2", ... of `rootPath`. A version gets
 * its number by a rename when it is complete, so the highest number is always the one to use,
 * wherever the process was killed. Callers run one operation at a time.
 */
export function createVersionedDirectory(fileStore: FileStore, rootPath: string) {
  const stagingPath = `${rootPath}/${STAGING_NAME}`;
  // Never reused within a process: the map caches tiles by their URL.
  let lastNumber = 0;

  async function getCurrentNumber(): Promise<number> {
    const names = await fileStore.listDirectory(rootPath);
    const currentNumber = Math.max(0, ...names.map(Number).filter(Number.isInteger));
    lastNumber = Math.max(lastNumber, currentNumber);
    return currentNumber;
  }

  async function getCurrentPath(): Promise<string | null> {
    const currentNumber = await getCurrentNumber();
    return currentNumber === 0 ? null : `${rootPath}/${currentNumber}`;
  }

  async function deleteOutdatedVersions(): Promise<void> {
    const currentPath = await getCurrentPath();
    for (const name of await fileStore.listDirectory(rootPath)) {
      const path = `${rootPath}/${name}`;
      if (path !== currentPath) await fileStore.deleteDirectory(path);
    }
  }

  return {
    stagingPath,
    getCurrentPath,

    /** Deletes all but the current version. Never rejects: the next call finds what is left. */
    cleanUp: () => deleteOutdatedVersions().catch(() => {}),

    clearStaging: () => fileStore.deleteDirectory(stagingPath),

    /** Makes the staging directory the current version and returns its new path. */
    async commitStaging(): Promise<string> {
      await getCurrentNumber();
      const path = `${rootPath}/${++lastNumber}`;
      await fileStore.renameDirectory(stagingPath, path);
      return path;
    },

    /** Turns the current version into staging, so that a partly deleted one is never used. */
    async retireCurrent(): Promise<void> {
      await deleteOutdatedVersions();
      const currentPath = await getCurrentPath();
      if (currentPath !== null) await fileStore.renameDirectory(currentPath, stagingPath);
    },
  };
}
