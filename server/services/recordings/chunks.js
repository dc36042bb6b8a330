import { Readable } from 'node:stream';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@frontbench/rules/dates';
import { MEGABYTE } from '@frontbench/rules/files';
import { LATE_CHUNK_WINDOW_MS } from '@frontbench/rules/recordings';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { getTaughtSession } from '../classroom/admission.js';
import { scheduleObjectRemoval } from '../files/cleanup.js';
import { enqueueJob } from '../jobQueue.js';
import { signTicket, verifyTicket } from '../tickets.js';

const TICKET_LIFETIME_SECONDS = (1.5 * DAY_MS) / SECOND_MS;
// Lets the last chunks arrive first, so that the usual class is joined once.
const JOIN_DELAY_MS = 1500;
const MAX_CAPTURE_BYTES = 4000 * MEGABYTE;

const getTicketScope = (sessionId) => `recorder:${sessionId}`;

export function getChunkKey({ sessionId, segmentId, chunkIndex }) {
  return `recording-chunks/${sessionId.slice(0, 2)}/${sessionId}-${segmentId}-${chunkIndex}`;
}

/** What the teacher's page needs to upload chunks. The ticket permits nothing else. */
export function createRecorderTarget(context, user, sessionId) {
  return {
    uploadPath: `/sessions/${sessionId}/chunks`,
    ticket: signTicket(context, user, getTicketScope(sessionId), TICKET_LIFETIME_SECONDS),
  };
}

export async function verifyRecorderTicket(context, ticket, sessionId) {
  const user = await verifyTicket(context, ticket, getTicketScope(sessionId));
  await getTaughtSession(context, user, sessionId);
}

export function scheduleRecordingJoin(context, sessionId) {
  const runAt = addMilliseconds(context.clock.now(), JOIN_DELAY_MS);
  // resumeRecordingJoins retries a failed job.
  const options = { runAt, jobKey: `join-recording:${sessionId}`, maxAttempts: 1 };
  return enqueueJob(context, 'joinRecording', { sessionId }, options);
}

async function assertAcceptsChunks({ db, clock }, sessionId) {
  const cutoff = addMilliseconds(clock.now(), -LATE_CHUNK_WINDOW_MS);
  const isAccepting = await db.hasRows(sql`
    select from sessions
    where id = ${sessionId} and is_recording_enabled and not is_capture_closed
      and (status = 'live' or ended_at > ${cutoff})
      and (select coalesce(sum(size), 0) from recording_chunks where session_id = sessions.id)
        < ${MAX_CAPTURE_BYTES}`);
  if (!isAccepting) throw new ConflictError('This class is not being recorded.', 'not_recording');
}

/** Stores one numbered chunk of a segment. Sending it again changes nothing. */
export async function storeChunk(context, sessionId, { segmentId, chunkIndex, ageMs }, data) {
  await assertAcceptsChunks(context, sessionId);
  const capturedAt = addMilliseconds(context.clock.now(), -ageMs);
  const isStored = await context.db.hasRows(sql`
    select from recording_chunks
    where session_id = ${sessionId} and segment_id = ${segmentId} and chunk_index = ${chunkIndex}`);
  if (isStored) return;

  const key = getChunkKey({ sessionId, segmentId, chunkIndex });
  await context.storage.write(key, Readable.from(data));
  const { status } = await context.db.findOne(sql`
    with inserted as (
      insert into recording_chunks (session_id, segment_id, chunk_index, size, captured_at)
      values (${sessionId}, ${segmentId}, ${chunkIndex}, ${data.length}, ${capturedAt})
      on conflict do nothing)
    select status from sessions where id = ${sessionId}`);
  if (status !== 'live') await scheduleRecordingJoin(context, sessionId);
}

export function deleteChunks(context, sessionId) {
  return withTransaction(context, async (transaction) => {
    const chunks = await transaction.db.findAll(sql`
      delete from recording_chunks where session_id = ${sessionId}
      returning session_id, segment_id, chunk_index`);
    await scheduleObjectRemoval(transaction, chunks.map(getChunkKey));
  });
}

/** Chunks are kept while a late one could still extend the recording. */
export async function deleteExpiredChunks(context) {
  const cutoff = addMilliseconds(context.clock.now(), -LATE_CHUNK_WINDOW_MS - DAY_MS);
  const sessionIds = await context.db.findValues(sql`
    select session_id from recording_chunks join sessions on sessions.id = session_id
    where ended_at < ${cutoff}
    group by session_id having bool_and(is_joined)`);
  for (const sessionId of sessionIds) await deleteChunks(context, sessionId);
}
