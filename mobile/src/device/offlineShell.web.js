export function cacheAppShell() {
  // The service worker is a product of the release build; Metro's dev server has none.
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/service-worker.js').catch(console.error);
}
