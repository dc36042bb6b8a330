import { readValue, writeValue } from '../classStorage.js';

/** A stroke is `{ color, points }`, where `points` are [x, y] pairs and a null `color` erases. */
export const getStrokes = (pageId) => readValue(`strokes.${pageId}`, []);
export const saveStrokes = (pageId, strokes) => writeValue(`strokes.${pageId}`, strokes);

export const getPageIndex = (documentId) => readValue(`pageIndex.${documentId}`, 0);
export const savePageIndex = (documentId, index) => writeValue(`pageIndex.${documentId}`, index);
