import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/connection.js';

// One connection listens. The other publishes, which keeps broadcasts in order.
const CONNECTION_COUNT = 2;

/** The Socket.IO adapter that relays broadcasts between nodes, with its own connections. */
export function createClusterAdapter({ settings, logger }) {
  const pool = createPool(settings, logger, CONNECTION_COUNT);
  const adapterPool = {
    query: (...args) => pool.query(...args),
    async connect() {
      const client = await pool.connect();
      // The adapter replaces a lost listener without releasing it, which would exhaust the pool.
      client.once('end', () => client.release(true));
      return client;
    },
  };
  const errorHandler = (error) => logger.warn({ error }, 'Socket.IO adapter query failed');
  return { adapter: createAdapter(adapterPool, { errorHandler }), close: () => pool.end() };
}
