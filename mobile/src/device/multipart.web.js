export async function createFilePart({ uri, name }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name);
}
