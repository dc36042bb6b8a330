import sql, { empty, join, raw } from 'sql-template-tag';
import { z } from 'zod';
import { ValidationError } from '../errors.js';

const ITERATION_PAGE_SIZE = 1000;

function decodeCursor(cursor, valueSchemas) {
  try {
    return z.tuple(valueSchemas).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError('This page of the list is not valid. Reload the list.', 'cursor');
  }
}

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** The first `rowCount` rows that sort after `startValues`, each with its `cursorValues`. */
function findRowsAfter(db, query, { orderBy, descending, detailQuery }, startValues, rowCount) {
  const listColumns = (format) => raw(orderBy.map(format).join(', '));
  const direction = descending ? 'desc' : 'asc';
  const operator = raw(descending ? '<' : '>');
  const cursorFilter = startValues
    ? sql`where (${listColumns((column) => column)}) ${operator} (${join(startValues)})`
    : empty;

  // The outer query formats cursors for the page's rows only, instead of for every sorted row.
  return db.findAll(sql`
    select ${raw(detailQuery ? 'details' : 'page')}.*,
      array[${listColumns((column) => `page.${column}::text`)}] as cursor_values
    from (
      select * from (${query}) as list ${cursorFilter}
      order by ${listColumns((column) => `${column} ${direction}`)} limit ${rowCount}
    ) as page
    ${detailQuery ? sql`cross join lateral (${detailQuery} offset 0) as details` : empty}
    order by ${listColumns((column) => `page.${column} ${direction}`)}`);
}

function buildPage(rows, limit) {
  return {
    items: rows.slice(0, limit).map(({ cursorValues, ...item }) => item),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1].cursorValues) : null,
  };
}

/**
 * Keyset pagination: returns `{ items, nextCursor }` for `query`, which has no ORDER BY or LIMIT.
 * `orderBy` lists non-null output columns that are unique together. It must not be user input.
 * `detailQuery`, if given, selects the item for each row of the page, which it refers to as `page`.
 * `query` can then select only keys, and be answered from an index.
 */
export async function findPage(db, query, { cursor, limit, ...options }) {
  const valueSchemas = options.orderBy.map(() => z.string());
  const startValues = cursor && decodeCursor(cursor, valueSchemas);
  return buildPage(await findRowsAfter(db, query, options, startValues, limit + 1), limit);
}

/** Like findPage, for the rows of each query in turn. A query runs only if the page has room. */
export async function findConcatenatedPage(db, queries, { cursor, limit, ...options }) {
  const valueSchemas = [z.literal([...queries.keys()]), ...options.orderBy.map(() => z.string())];
  const [startIndex, ...cursorValues] = cursor ? decodeCursor(cursor, valueSchemas) : [0];
  const rows = [];
  for (let index = startIndex; index < queries.length && rows.length <= limit; index++) {
    const startValues = cursor && index === startIndex ? cursorValues : null;
    const rowCount = limit + 1 - rows.length;
    for (const row of await findRowsAfter(db, queries[index], options, startValues, rowCount)) {
      rows.push({ ...row, cursorValues: [index, ...row.cursorValues] });
    }
  }
  return buildPage(rows, limit);
}

/** Yields every item of `listPage({ cursor, limit })`, holding one page in memory at a time. */
export async function* iterateAllPages(listPage) {
  let cursor;
  do {
    const page = await listPage({ cursor, limit: ITERATION_PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
