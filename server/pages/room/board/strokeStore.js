import { roomParameters } from '../roomParameters.js';

// A stroke is `{ color, points }`, where `points` are [x, y] pairs and a null `color` erases.
const strokesByKey = new Map();

const getStorageKey = (pageId) => `frontbench.board.${roomParameters.sessionId}.${pageId}`;

/** Returns the page's strokes, as an array that the caller may change and then save. */
export function getStrokes(pageId) {
  const key = getStorageKey(pageId);
  if (!strokesByKey.has(key)) strokesByKey.set(key, JSON.parse(sessionStorage.getItem(key)) ?? []);
  return strokesByKey.get(key);
}

/** Makes the page's strokes survive a reload. */
export function saveStrokes(pageId) {
  try {
    sessionStorage.setItem(getStorageKey(pageId), JSON.stringify(getStrokes(pageId)));
  } catch {
    // The storage quota is used up. The strokes stay in memory.
  }
}
