import { sql } from '../db/index.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const RUNNER_TIMEOUT_SECONDS = 30;

/*
 * graphile-worker keeps a killed runner's jobs locked for four hours. Each runner therefore
 * records a heartbeat, and unlocks the jobs of runners whose heartbeat has stopped.
 */

async function recordHeartbeat(db, runnerId) {
  await db.execute(sql`
    insert into job_runners (id) values (${runnerId})
    on conflict (id) do update set seen_at = now()`);
}

export async function unlockAbandonedJobs(db) {
  await db.execute(sql`
    with stopped_runners as (
      delete from job_runners
      where seen_at < now() - ${RUNNER_TIMEOUT_SECONDS} * interval '1 second' returning id)
    select graphile_worker.force_unlock_workers(array_agg(id)) from stopped_runners
    having count(*) > 0`);
}

/** Returns a function that stops the heartbeat. */
export async function startHeartbeat({ db, logger }, runnerId) {
  await recordHeartbeat(db, runnerId);
  let wasConnected = true;
  const timer = setInterval(async () => {
    try {
      await recordHeartbeat(db, runnerId);
      // After a database outage every heartbeat is old, so the others get one interval to renew.
      if (wasConnected) await unlockAbandonedJobs(db);
      wasConnected = true;
    } catch (error) {
      wasConnected = false;
      logger.warn({ error }, 'job runner heartbeat failed');
    }
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
