import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFileStore } from './platform';

// Pickers return files in the cache directory, which the system may empty at any time.
const getDirectory = (): Directory => new Directory(Paths.document, 'outgoing-files');

// Paths are derived from the ID, because iOS moves the app's container on each update.
const getFile = (fileId: string): File => new File(getDirectory(), fileId);

export function createLocalFileStore(): LocalFileStore {
  return {
    async importFile(fileId, sourceUri) {
      getDirectory().create({ idempotent: true });
      await new File(sourceUri).copy(getFile(fileId));
      return getFile(fileId).size;
    },
    async readFile(fileId) {
      const file = getFile(fileId);
      return file.exists ? file.arrayBuffer() : null;
    },
    getFileUri: (fileId) => Promise.resolve(getFile(fileId).uri),
    listFileIds() {
      const directory = getDirectory();
      return Promise.resolve(directory.exists ? directory.list().map((file) => file.name) : []);
    },
    deleteFile(fileId) {
      const file = getFile(fileId);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
  };
}
