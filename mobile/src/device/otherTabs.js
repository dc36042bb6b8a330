/** A phone runs one instance of the app, so nothing else changes its storage. */
export function subscribeToKeyChange() {
  return () => {};
}
