import { sql } from '../db/index.js';

/**
 * Queues `taskName` within the current transaction. A job runs at least once, so tasks must be
 * idempotent. A pending job with the same `jobKey` is replaced.
 */
export async function enqueueJob({ db }, taskName, payload, options = {}) {
  const { runAt = null, jobKey = null, maxAttempts = 25 } = options;
  await db.execute(sql`
    select graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt}, job_key => ${jobKey}, max_attempts => ${maxAttempts})`);
}
