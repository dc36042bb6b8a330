export async function startMedia() {
  return { close: async () => {} };
}
