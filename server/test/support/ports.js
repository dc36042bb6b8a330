import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';

const host = '127.0.0.1';
// Above 10080, the highest port that browsers and fetch() block.
const FIRST_PORT = 10_100;
// Below the ephemeral range, where an outgoing connection could take the port first.
const LAST_PORT = 32_767;
// Holds the lock and up to 8 media workers, the highest default of MEDIA_WORKERS.
const BLOCK_SIZE = 9;
const BLOCK_COUNT = Math.floor((LAST_PORT - FIRST_PORT) / BLOCK_SIZE);

/** Listens on `port` until this process exits. Returns false if the port is taken. */
async function acquirePortLock(port) {
  try {
    await once(createServer().unref().listen(port, host), 'listening');
    return true;
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
}

/**
 * Returns the first port of a block that no parallel test process receives, even while nothing
 * listens on it. Media workers use the ports that follow; the block's last port is its lock.
 */
export async function reservePort() {
  const port = FIRST_PORT + BLOCK_SIZE * randomInt(BLOCK_COUNT);
  const isLocked = await acquirePortLock(port + BLOCK_SIZE - 1);
  const isAvailable = isLocked && (await getPort({ host, port })) === port;
  return isAvailable ? port : reservePort();
}
