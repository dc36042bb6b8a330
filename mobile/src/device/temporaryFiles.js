import { File, Paths } from 'expo-file-system';

/** Deletes the file at `uri`, but only from the app's cache directory. */
export function removeTemporaryFile(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
