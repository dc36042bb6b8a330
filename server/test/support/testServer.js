import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { createAppWithStandIns } from '../../../dev/createAppWithStandIns.js';
import { sql } from '../../db/index.js';
import { tasks } from '../../jobs/index.js';
import { createWorkerOptions, startJobRunner } from '../../jobs/runner.js';
import { parseSettings } from '../../settings.js';
import { reservePort } from './ports.js';
import { createTestDatabase } from './testDatabase.js';

/** Real time plus an offset that tests control. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** Runs every job that is due by the test clock, and throws if one of them fails. */
async function runDueJobs(context) {
  await context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where run_at <= ${context.clock.now()}`);
  await runOnce({ ...createWorkerOptions(context), pgPool: context.db.pool });
  const failedJob = await context.db.findOne(
    sql`select task_identifier, last_error from graphile_worker.jobs where last_error is not null`,
  );
  if (failedJob) throw new Error(`Task ${failedJob.taskIdentifier} failed: ${failedJob.lastError}`);
}

/**
 * Starts the real server on loopback with its own database and files directory.
 * Jobs run on `runJobs()` only, unless `hasJobRunner` starts the production job runner.
 */
export async function startTestServer({ settings, dependencies, hasJobRunner = false } = {}) {
  const database = await createTestDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'frontbench-test-'));
  const port = await reservePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = createTestClock();
  const parsedSettings = parseSettings({
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    FILES_DIR: filesDirectory,
    MEDIA_PORT: await reservePort(),
    MEDIA_WORKERS: 2,
    LOG_LEVEL: 'error',
    ...settings,
  });
  const server = await createAppWithStandIns(parsedSettings, { clock, ...dependencies });
  await server.listen();
  const { context } = server;
  const jobRunner = hasJobRunner ? await startJobRunner(context) : null;

  return {
    ...server,
    url,
    clock,
    db: context.db,
    api: supertest(url),
    runJobs: () => runDueJobs(context),
    runTask: (taskName, payload = {}) => tasks[taskName](context, payload),
    async close() {
      await jobRunner?.close();
      server.httpServer.closeAllConnections();
      await server.close();
      await database.drop();
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
