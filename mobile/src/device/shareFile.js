import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { STORE_DIRECTORY_NAME } from './fileStore';

// Android's java.net.URI rejects square brackets, which expo-file-system leaves unescaped.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]]/g;
// File names are limited to 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

function sanitizeFileName(fileName) {
  const [, baseName, extension = ''] = fileName.match(/^(.*?)(\.\w+)?$/s);
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return shortName.replace(UNSAFE_CHARACTER_PATTERN, '-') + extension;
}

/** The share sheet takes the name and type from the file itself, so this shares a named copy. */
export async function shareStoredFile(uri, fileName) {
  const directory = new Directory(Paths.cache, STORE_DIRECTORY_NAME, 'shared');
  directory.create({ idempotent: true, intermediates: true });
  const namedFile = new File(directory, sanitizeFileName(fileName));
  await new File(uri).copy(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { dialogTitle: fileName });
}
