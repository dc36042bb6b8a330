/** Calls `listener` when another tab removes `key` from localStorage. */
export function subscribeToKeyRemoval(key, listener) {
  function handleStorageEvent(event) {
    if (event.key === key && event.newValue === null) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
