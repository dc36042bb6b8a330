import { startChildProcess } from '../../../bench/support/childProcess.js';
import { reservePort } from '../support/ports.js';

/** A second node of `server` in its own process. `start` brings it back at the same address. */
export async function startKillableNode(server) {
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  let child;

  async function start() {
    const addresses = { PORT: port, PUBLIC_URL: url, MEDIA_PORT: await reservePort() };
    const settings = { ...server.context.settings, ...addresses, MEDIA_WORKERS: 1 };
    child = await startChildProcess(new URL('nodeProcess.js', import.meta.url), settings);
  }

  async function kill() {
    if (!child) return;
    process.kill(child.pid, 'SIGKILL');
    await child.close();
    child = null;
  }

  await start();
  return { url, start, kill };
}
