import { Directory, File, Paths } from 'expo-file-system';

// The pickers, the image manipulator and expo-print leave their copies in these cache directories.
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];
export const STORE_DIRECTORY_NAME = 'frontbench';

let downloadCount = 0;

function createFileStore(getParentDirectory) {
  function getFile(key, parentDirectory = getParentDirectory()) {
    const directory = new Directory(parentDirectory, STORE_DIRECTORY_NAME);
    directory.create({ idempotent: true, intermediates: true });
    return new File(directory, key.replace(/[^\w.-]/g, '_'));
  }

  return {
    async findUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },

    /** `onProgress` receives 0 to 1. An interrupted download leaves nothing under `key`. */
    async download(key, url, { headers, signal, onProgress }) {
      // In the cache, so that the system reclaims it if the app is killed before it finishes.
      const partialFile = getFile(`${key}.${downloadCount++}.partial`, Paths.cache);
      try {
        await File.downloadFileAsync(url, partialFile, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
        });
      } catch (error) {
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
      await partialFile.move(getFile(key), { overwrite: true });
      return getFile(key).uri;
    },

    async copyFrom(key, sourceUri) {
      await new File(sourceUri).copy(getFile(key), { overwrite: true });
      return getFile(key).uri;
    },

    async remove(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },
  };
}

/** Files that stay until they are removed: offline material and drafts. */
export const documentStore = createFileStore(() => Paths.document);

/** Files that the operating system may evict. */
export const cacheStore = createFileStore(() => Paths.cache);

export async function getFileSize(uri) {
  return new File(uri).size;
}

export async function clearStoredFiles() {
  const cacheDirectoryNames = [STORE_DIRECTORY_NAME, ...LIBRARY_CACHE_DIRECTORIES];
  const directories = [
    new Directory(Paths.document, STORE_DIRECTORY_NAME),
    ...cacheDirectoryNames.map((name) => new Directory(Paths.cache, name)),
  ];
  for (const directory of directories) if (directory.exists) directory.delete();
}
