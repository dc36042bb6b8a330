import pg from 'pg';
import { StartupError } from '../errors.js';
import { createQueryMethods } from './queries.js';

const CONNECTION_TIMEOUT_MS = 20_000;
const { INT8, NUMERIC, DATE } = pg.types.builtins;

// Input limits keep counts, minor units and marks far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
// A calendar date stays YYYY-MM-DD instead of becoming midnight in the process's time zone.
pg.types.setTypeParser(DATE, String);

export function createConnectionError(error) {
  const reason = error.message || error.code;
  return new StartupError(
    `Cannot connect to PostgreSQL (${reason}): check that it is running and that DATABASE_URL is right.`,
  );
}

export function createPool(settings, logger, maxConnections) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation and starting parallel workers each take longer than this app's queries.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
  });
  // An 'error' event without a listener would end the process when a connection drops.
  const logConnectionLoss = (error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionLoss);
  pool.on('connect', (client) => client.on('error', logConnectionLoss));
  return pool;
}

export async function connectDatabase(settings, logger) {
  const pool = createPool(settings, logger, settings.DATABASE_POOL_SIZE);
  try {
    await pool.query('select 1');
  } catch (error) {
    throw createConnectionError(error);
  }
  return { ...createQueryMethods(pool), pool, close: () => pool.end() };
}
