export async function readTextFile(uri) {
  return (await fetch(uri)).text();
}

export async function openRangeReader(uri) {
  const blob = await (await fetch(uri)).blob();
  return {
    size: blob.size,
    readRange: async (begin, end) => new Uint8Array(await blob.slice(begin, end).arrayBuffer()),
  };
}
