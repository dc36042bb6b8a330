import { EventEmitter, once } from 'node:events';
import { mapValues } from 'es-toolkit/object';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../db/connection.js';
import { createQueryMethods } from '../db/queries.js';
import { startHeartbeat } from './heartbeat.js';
import { schedules, tasks } from './index.js';

const JOB_CONCURRENCY = 4;

function createWorkerLogger(logger) {
  return new Logger(() => (level, message, metadata) => {
    if (level !== 'error') return;
    const taskName = metadata?.job?.task_identifier;
    logger.error({ error: metadata?.error ?? message, taskName }, 'job failed');
  });
}

export function createWorkerOptions(context) {
  return {
    taskList: mapValues(tasks, (task) => async (payload) => {
      await task(context, payload);
    }),
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
  };
}

export async function startJobRunner(context) {
  // A separate pool keeps queue polling from waiting behind requests.
  const pgPool = createPool(context.settings, context.logger, JOB_CONCURRENCY);
  const cronItems = Object.entries(schedules).map(([task, match]) => ({
    task,
    match,
    options: { jobKey: `cron:${task}` },
  }));
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const runner = await run({
    events,
    ...createWorkerOptions(context),
    pgPool,
    concurrency: JOB_CONCURRENCY,
    pollInterval: 1000,
    parsedCronItems: parseCronItems(cronItems),
  });

  const [{ workerPool }] = await poolCreation;
  const heartbeatContext = { ...context, db: createQueryMethods(pgPool) };
  const stopHeartbeat = await startHeartbeat(heartbeatContext, workerPool.id);

  return {
    async close() {
      await runner.stop();
      stopHeartbeat();
      await pgPool.end();
    },
  };
}
