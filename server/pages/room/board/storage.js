// Keeps the board's pages for the life of the browser tab, so that they survive a reload.
import { roomParameters } from '../roomParameters.js';

const cachedValues = new Map();

const getStorageKey = (name) => `frontbench.board.${roomParameters.sessionId}.${name}`;

function readValue(name, defaultValue) {
  if (!cachedValues.has(name)) {
    cachedValues.set(name, JSON.parse(sessionStorage.getItem(getStorageKey(name))) ?? defaultValue);
  }
  return cachedValues.get(name);
}

function writeValue(name, value) {
  cachedValues.set(name, value);
  try {
    sessionStorage.setItem(getStorageKey(name), JSON.stringify(value));
  } catch {
    // The storage quota is used up. The value stays in memory.
  }
}

/** A stroke is `{ color, points }`, where `points` are [x, y] pairs and a null `color` erases. */
export const getStrokes = (pageId) => readValue(`strokes.${pageId}`, []);
export const saveStrokes = (pageId, strokes) => writeValue(`strokes.${pageId}`, strokes);

export const getPageIndex = (documentId) => readValue(`pageIndex.${documentId}`, 0);
export const savePageIndex = (documentId, index) => writeValue(`pageIndex.${documentId}`, index);
