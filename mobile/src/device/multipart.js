export async function createFilePart({ uri, name, contentType }) {
  // Android's networking layer rejects a part that has no type.
  return { uri, name, type: contentType || 'application/octet-stream' };
}
