/** Calls `listener` with the value that another tab stores under `key`, or null on removal. */
export function subscribeToKeyChange(key, listener) {
  function handleStorageEvent(event) {
    if (event.key === key) listener(event.newValue);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
