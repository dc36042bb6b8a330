import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { STORE_DIRECTORY_NAME } from './fileStore';

/** The share sheet takes the name and type from the file itself, so this shares a named copy. */
export async function shareStoredFile(uri, fileName) {
  const directory = new Directory(Paths.cache, STORE_DIRECTORY_NAME, 'shared');
  directory.create({ idempotent: true, intermediates: true });
  const namedFile = new File(directory, fileName.replace(/[/\\:*?"<>|#%]/g, '-'));
  await new File(uri).copy(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { dialogTitle: fileName });
}
