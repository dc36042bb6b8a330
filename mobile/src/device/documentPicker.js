import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to local files, `{ uri, name, contentType, size }`; empty if the user cancels. */
export async function pickDocuments({ types, allowsMultiple = false }) {
  const { assets } = await getDocumentAsync({
    type: types,
    multiple: allowsMultiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    contentType: mimeType,
    size,
  }));
}
