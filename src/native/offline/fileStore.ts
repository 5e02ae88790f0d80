import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import type { FileStore } from '../../shared/services/offlineServices';

/** Inside the document directory, because the system may empty the cache directory at any time. */
const ROOT_DIRECTORY_NAME = 'content';

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export const fileStore: FileStore = {
  getDirectoryUri: (path) => getDirectory(path).uri,

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  readText: async (path) => getFile(path).text(),

  async writeFile(path, data) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(data);
  },

  // Directory.rename() does not move the contents before Android 8.
  renameDirectory: async (sourcePath, targetPath) =>
    getDirectory(sourcePath).move(getDirectory(targetPath)),

  // Directory.delete() would block the JS thread for every tile of a pack.
  deleteDirectory: async (path) => deleteAsync(getDirectory(path).uri, { idempotent: true }),
};
