import type { FileStore } from '../../src/shared/services/offlineServices';

export type FileMap = Map<string, Uint8Array>;

/** A FileStore over `files`, keyed by path. A directory exists while it contains a file. */
export function createMemoryFileStore(files: FileMap): FileStore {
  function getFilesInside(directoryPath: string) {
    return [...files].filter(([path]) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getDirectoryUri: (path) => `file:///content/${path}/`,

    async listDirectory(directoryPath) {
      const names = getFilesInside(directoryPath).flatMap(([path]) =>
        path.slice(directoryPath.length + 1).split('/', 1),
      );
      return [...new Set(names)];
    },

    async readText(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`File "${path}" does not exist`);
      return new TextDecoder().decode(bytes);
    },

    async writeFile(path, data) {
      files.set(path, typeof data === 'string' ? new TextEncoder().encode(data) : data);
    },

    async renameDirectory(sourcePath, targetPath) {
      if (getFilesInside(targetPath).length > 0) throw new Error(`"${targetPath}" already exists`);
      for (const [path, bytes] of getFilesInside(sourcePath)) {
        files.delete(path);
        files.set(targetPath + path.slice(sourcePath.length), bytes);
      }
    },

    async deleteDirectory(directoryPath) {
      for (const [path] of getFilesInside(directoryPath)) files.delete(path);
    },
  };
}
