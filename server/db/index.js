import sql from 'sql-template-tag';

export { default as sql, empty, join, raw } from 'sql-template-tag';
export { findConcatenatedPage, findPage, iterateAllPages } from './pagination.js';
export { runAfterCommit, withTransaction } from './transaction.js';

export function isUniqueViolation(error, constraintName) {
  return error.code === '23505' && error.constraint === constraintName;
}

const escapeLikePattern = (text) => text.replace(/[\\%_]/g, '\\$&');

/** A LIKE pattern that matches any string containing `text` literally. */
export function buildContainsPattern(text) {
  return `%${escapeLikePattern(text)}%`;
}

/** A LIKE pattern that matches any string beginning with `text` literally. */
export function buildPrefixPattern(text) {
  return `${escapeLikePattern(text)}%`;
}

/** A condition that is true when `column` contains `text` literally, ignoring case. */
export function containsText(column, text) {
  if (!text) return sql`true`;
  return sql`${column} ilike ${buildContainsPattern(text)}`;
}
