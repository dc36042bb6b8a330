import { randomUUID } from 'node:crypto';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { getInstitute } from '../institute.js';
import { expandWeeklySeries, shiftStartTime } from './recurrence.js';
import { announceScheduleChange } from './sessionAlerts.js';
import { getSession } from './sessions.js';

/** Creates one session, or a weekly series if `repeat` is given. Returns the first session. */
export async function scheduleSession(context, user, batchId, input) {
  await assertBatchTeacher(context, user, batchId);
  const { title, startAt, durationMin, isRecordingEnabled, repeat } = input;
  const { timeZone } = await getInstitute(context);
  const startTimes = repeat ? expandWeeklySeries(startAt, repeat, timeZone) : [startAt];

  return withTransaction(context, async (transaction) => {
    const [firstSessionId] = await transaction.db.findValues(sql`
      insert into sessions (batch_id, series_id, title, duration_min, is_recording_enabled, start_at)
      select ${batchId}, ${repeat ? randomUUID() : null}, ${title}, ${durationMin},
        ${isRecordingEnabled}, unnest(${startTimes}::timestamptz[])
      returning id`);
    const session = await getSession(transaction, user, firstSessionId);
    await announceScheduleChange(transaction, 'added', session, startTimes.length);
    return session;
  });
}

/** Locks the session and, for scope "following", the later pending sessions of its series. */
async function lockEditableSessions(context, user, sessionId, scope) {
  const session = await getSession(context, user, sessionId);
  await assertBatchTeacher(context, user, session.batchId);
  const sessions = await context.db.findAll(sql`
    select id, start_at from sessions
    where status = 'scheduled' and cancelled_at is null and (id = ${sessionId} or (
      ${scope === 'following'} and series_id = ${session.seriesId} and start_at > ${session.startAt}))
    order by id for update`);
  if (!sessions.some(({ id }) => id === sessionId)) {
    throw new ConflictError('This class has already started or been cancelled.');
  }
  return { session, sessions };
}

export function updateSession(context, user, sessionId, { scope, startAt, ...changes }) {
  return withTransaction(context, async (transaction) => {
    const { session, sessions } = await lockEditableSessions(transaction, user, sessionId, scope);
    const { timeZone } = await getInstitute(transaction);
    const isMoved = startAt !== undefined && Date.parse(startAt) !== session.startAt.getTime();
    const move = { from: session.startAt, to: startAt };
    const startTimes = sessions.map((row) =>
      isMoved ? shiftStartTime(row.startAt, move, timeZone) : row.startAt,
    );
    // An unchanged field is left alone, so that later sessions keep their individual values.
    const getChangedValue = (name) => (changes[name] === session[name] ? null : changes[name]);

    await transaction.db.execute(sql`
      update sessions set
        start_at = moved.start_at, revision = revision + 1,
        title = coalesce(${getChangedValue('title')}, title),
        duration_min = coalesce(${getChangedValue('durationMin')}, duration_min),
        is_recording_enabled = coalesce(${getChangedValue('isRecordingEnabled')}, is_recording_enabled)
      from unnest(${sessions.map(({ id }) => id)}::uuid[], ${startTimes}::timestamptz[])
        as moved (id, start_at)
      where sessions.id = moved.id`);

    const updatedSession = await getSession(transaction, user, sessionId);
    if (isMoved)
      await announceScheduleChange(transaction, 'moved', updatedSession, sessions.length);
    return updatedSession;
  });
}

export function cancelSession(context, user, sessionId, { scope }) {
  return withTransaction(context, async (transaction) => {
    const { session, sessions } = await lockEditableSessions(transaction, user, sessionId, scope);
    await transaction.db.execute(sql`
      update sessions set cancelled_at = ${context.clock.now()}, revision = revision + 1
      where id = any(${sessions.map(({ id }) => id)})`);
    await announceScheduleChange(transaction, 'cancelled', session, sessions.length);
    return getSession(transaction, user, sessionId);
  });
}
