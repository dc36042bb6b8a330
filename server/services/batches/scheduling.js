import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { getInstitute } from '../institute.js';
import { expandWeeklySeries, shiftStartTime } from './recurrence.js';
import { announceScheduleChange } from './sessionAlerts.js';
import { getSession } from './sessions.js';

/** Teachers add and cancel past sessions to keep attendance, which is no news to students. */
function haveAllEnded({ clock }, startTimes, { durationMin }) {
  const latestEndedStart = addMilliseconds(clock.now(), -durationMin * MINUTE_MS);
  return startTimes.every((startAt) => new Date(startAt) <= latestEndedStart);
}

function insertSessions({ db }, { batchId, seriesId, ...input }, ids, startTimes) {
  return db.hasRows(sql`
    insert into sessions
      (batch_id, series_id, title, duration_min, is_recording_enabled, id, start_at)
    select ${batchId}, ${seriesId}, ${input.title}, ${input.durationMin}, ${input.isRecordingEnabled}, *
    from unnest(${ids}::uuid[], ${startTimes}::timestamptz[])
    on conflict (id) do nothing`);
}

/**
 * Creates one session, or a weekly series if `repeat` is given, and returns the first session.
 * That session gets `input.id`. If the id is already stored, nothing is created.
 */
export async function scheduleSession(context, user, batchId, input) {
  await assertBatchTeacher(context, user, batchId);
  const { id = randomUUID(), startAt, repeat } = input;
  const { timeZone } = await getInstitute(context);
  const startTimes = repeat ? expandWeeklySeries(startAt, repeat, timeZone) : [startAt];
  const [firstStartTime, ...laterStartTimes] = startTimes;
  const fields = { ...input, batchId, seriesId: repeat ? randomUUID() : null };

  return withTransaction(context, async (transaction) => {
    const isInserted = await insertSessions(transaction, fields, [id], [firstStartTime]);
    const session = await getSession(transaction, user, id);
    if (!isInserted) return session;

    const laterIds = laterStartTimes.map(() => randomUUID());
    await insertSessions(transaction, fields, laterIds, laterStartTimes);
    if (!haveAllEnded(context, startTimes, session)) {
      await announceScheduleChange(transaction, 'added', session, startTimes.length);
    }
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
    const startTimes = sessions.map(({ startAt }) => startAt);
    if (!haveAllEnded(context, startTimes, session)) {
      await announceScheduleChange(transaction, 'cancelled', session, sessions.length);
    }
    return getSession(transaction, user, sessionId);
  });
}
