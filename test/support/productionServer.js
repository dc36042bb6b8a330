import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { connectDatabase } from '../../server/db/connection.js';
import { sql } from '../../server/db/index.js';
import { systemClock } from '../../server/gateways/clock.js';
import { unlockAbandonedJobs } from '../../server/jobs/heartbeat.js';
import { createLogger } from '../../server/logger.js';
import { createTestDatabase } from '../../server/test/support/testDatabase.js';
import { reservePort } from '../../server/test/support/ports.js';
import { startMailServer } from './mailServer.js';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/server.js', import.meta.url));

/** Runs the production entry with `environment` alone. `directory` must hold no .env file. */
export function spawnServer(environment, directory) {
  const child = spawn(process.execPath, [SERVER_ENTRY], { cwd: directory, env: environment });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (data) => {
        output += data;
        if (output.includes('Frontbench is listening')) resolve(true);
      });
    }
    exited.then(() => resolve(false));
  });

  function stop(signal) {
    child.kill(signal);
    return exited;
  }

  return { listening, exited, stop, getOutput: () => output };
}

/**
 * A database, a files directory and an SMTP server, on which `startNode` runs production servers
 * as child processes. The test factories accept a node as their `server`.
 */
export async function createInstallation() {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'frontbench-test-'));
  const mailServer = await startMailServer();
  const db = await connectDatabase(
    { DATABASE_URL: database.url, DATABASE_POOL_SIZE: 3 },
    createLogger({ LOG_LEVEL: 'silent' }),
  );
  const processes = [];

  async function startNode(overrides = {}) {
    const port = overrides.PORT ?? (await reservePort());
    const environment = {
      DATABASE_URL: `${database.url}?application_name=node`,
      DATABASE_POOL_SIZE: 6,
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      MEDIA_PORT: await reservePort(),
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'office@test.example',
      TMPDIR: directory,
      ...overrides,
    };
    const node = { url: environment.PUBLIC_URL, db, clock: systemClock };
    node.context = node;

    async function startProcess() {
      node.process = spawnServer(environment, directory);
      processes.push(node.process);
      if (!(await node.process.listening)) throw new Error(node.process.getOutput());
    }

    node.restartAfterKill = async () => {
      await node.process.stop('SIGKILL');
      // Ages the heartbeat instead of waiting for its timeout.
      await db.execute(sql`update job_runners set seen_at = seen_at - interval '1 minute'`);
      await unlockAbandonedJobs(db);
      await startProcess();
    };

    await startProcess();
    return node;
  }

  async function close() {
    await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
    await mailServer.stop();
    await db.close();
    await database.drop();
    await rm(directory, { recursive: true, force: true });
  }

  return { db, directory, mailServer, startNode, close };
}

/** Gives each test of the calling Jest file a new installation. */
export function setUpInstallation() {
  const installation = {};
  beforeEach(async () => {
    Object.assign(installation, await createInstallation());
  });
  afterEach(() => installation.close());
  return installation;
}
