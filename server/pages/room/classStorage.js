// Keeps the presenter's state for the current class. It uses localStorage, because sessionStorage
// ends with a phone's web view, which the app recreates.
import { roomParameters } from './roomParameters.js';

const KEY_PREFIX = 'frontbench.class.';
const SESSION_KEY_PREFIX = `${KEY_PREFIX}${roomParameters.sessionId}.`;
const cachedValues = new Map();

export function readValue(name, defaultValue) {
  if (!cachedValues.has(name)) {
    const storedValue = JSON.parse(localStorage.getItem(SESSION_KEY_PREFIX + name));
    cachedValues.set(name, storedValue ?? defaultValue);
  }
  return cachedValues.get(name);
}

export function writeValue(name, value) {
  cachedValues.set(name, value);
  try {
    localStorage.setItem(SESSION_KEY_PREFIX + name, JSON.stringify(value));
  } catch {
    // The storage quota is used up. The value stays in memory.
  }
}

for (const key of Object.keys(localStorage)) {
  if (key.startsWith(KEY_PREFIX) && !key.startsWith(SESSION_KEY_PREFIX)) {
    localStorage.removeItem(key);
  }
}
