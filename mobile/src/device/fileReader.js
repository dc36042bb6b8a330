import { File, FileMode } from 'expo-file-system';

export function readTextFile(uri) {
  return new File(uri).text();
}

/** Resolves to `{ size, readRange(begin, end) }`, which reads without loading the whole file. */
export async function openRangeReader(uri) {
  const file = new File(uri);
  return {
    size: file.size,
    async readRange(begin, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = begin;
        return handle.readBytes(end - begin);
      } finally {
        handle.close();
      }
    },
  };
}
