import { readdir } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import knex from 'knex';

export const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);
const MIGRATION_LOCK_ID = 7_246_001;

const migrationSource = {
  getMigrations: async () => (await readdir(MIGRATIONS_DIRECTORY)).sort(),
  getMigrationName: (fileName) => fileName,
  getMigration: (fileName) => import(`../migrations/${fileName}`),
};

/** Applies pending migrations. The advisory lock serializes nodes that start together. */
export async function migrateDatabase(settings, db) {
  const lockClient = await db.pool.connect();
  const migrator = knex({ client: 'pg', connection: settings.DATABASE_URL });
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: db.pool, logger: new Logger(() => () => {}) });
    await migrator.migrate.latest({ migrationSource });
  } finally {
    await migrator.destroy();
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
