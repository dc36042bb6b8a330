import sql, { empty, join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { ValidationError } from '../errors.js';

function decodeCursor(cursor, columnCount) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(columnCount).parse(values);
  } catch {
    throw new ValidationError('This page of the list is not valid. Reload the list.', 'cursor');
  }
}

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/**
 * Keyset pagination: returns `{ items, nextCursor }` for `query`, which has no ORDER BY or LIMIT.
 * `orderBy` lists non-null output columns that are unique together. It must not be user input.
 */
export async function findPage(db, query, { orderBy, descending = false, cursor, limit }) {
  const columns = raw(orderBy.join(', '));
  const textColumns = raw(orderBy.map((column) => `${column}::text`).join(', '));
  const direction = descending ? 'desc' : 'asc';
  const ordering = raw(orderBy.map((column) => `${column} ${direction}`).join(', '));
  const operator = raw(descending ? '<' : '>');
  const cursorFilter = cursor
    ? sql`where (${columns}) ${operator} (${join(decodeCursor(cursor, orderBy.length))})`
    : empty;

  // The outer query formats cursors for the page's rows only, instead of for every sorted row.
  const rows = await db.findAll(sql`
    select *, array[${textColumns}] as cursor_values
    from (
      select * from (${query}) as list ${cursorFilter} order by ${ordering} limit ${limit + 1}
    ) as page
    order by ${ordering}`);

  return {
    items: rows.slice(0, limit).map(({ cursorValues, ...item }) => item),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1].cursorValues) : null,
  };
}
