export function removeTemporaryFile(uri) {
  URL.revokeObjectURL(uri);
}
