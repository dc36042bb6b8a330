import { createQueryMethods } from './queries.js';

/**
 * Calls `callback` with a copy of `context` whose `db` runs in one transaction.
 * A nested call joins the outer transaction.
 */
export async function withTransaction(context, callback) {
  if (context.db.commitCallbacks) return callback(context);

  const client = await context.db.pool.connect();
  const db = { ...createQueryMethods(client), commitCallbacks: [] };
  let result;
  try {
    await client.query('begin');
    result = await callback({ ...context, db });
    await client.query('commit');
    client.release();
  } catch (error) {
    // Passing the rollback error to release() destroys the broken connection.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
  for (const commitCallback of db.commitCallbacks) commitCallback();
  return result;
}

/** Defers the synchronous `callback` until commit, or calls it now outside a transaction. */
export function runAfterCommit({ db }, callback) {
  if (db.commitCallbacks) db.commitCallbacks.push(callback);
  else callback();
}
