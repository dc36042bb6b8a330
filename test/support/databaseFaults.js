import { sql } from '../../server/db/index.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';

/** Resolves once a query is waiting for a lock on `tableName`. */
export function waitForBlockedQuery({ db }, tableName) {
  return waitUntil(() =>
    db.hasRows(sql`select from pg_locks where relation = ${tableName}::regclass and not granted`),
  );
}

/** Terminates every database connection of the installation's server nodes. */
export async function cutNodeConnections({ db }) {
  await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'node'`);
}

/** Resolves once `nodeCount` nodes are subscribed to each other's Socket.IO broadcasts. */
export function waitForAdapterListeners({ db }, nodeCount) {
  const query = sql`
    select from pg_stat_activity
    where datname = current_database() and state = 'idle' and query like 'LISTEN "socket.io%'`;
  return waitUntil(async () => (await db.execute(query)) === nodeCount);
}
