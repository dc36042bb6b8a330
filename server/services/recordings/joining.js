import { open } from 'node:fs/promises';
import path from 'node:path';
import { chunk as splitIntoGroups, groupBy } from 'es-toolkit/array';
import { sql, withTransaction } from '../../db/index.js';
import { lockSession } from '../classroom/heldSessions.js';
import { withTemporaryDirectory } from '../files/temporaryDirectory.js';
import { getChunkKey, scheduleRecordingJoin } from './chunks.js';
import { runRemuxer } from './remuxer.js';
import { publishRecording, storeRecordingFiles } from './storedRecordings.js';

const CONCURRENT_READS = 16;

async function writeSegmentFile({ storage }, chunks, filePath) {
  const readChunk = async (chunk) => (await storage.read(getChunkKey(chunk))).toArray();
  const file = await open(filePath, 'w');
  try {
    for (const group of splitIntoGroups(chunks, CONCURRENT_READS)) {
      const buffers = await Promise.all(group.map(readChunk));
      await file.appendFile(Buffer.concat(buffers.flat()));
    }
  } finally {
    await file.close();
  }
}

/** Returns the stored recording, or null if `chunks` hold nothing playable. */
function buildRecording(context, sessionId, chunks) {
  return withTemporaryDirectory(async (directory) => {
    const segmentPaths = [];
    for (const segmentChunks of Object.values(groupBy(chunks, (chunk) => chunk.segmentId))) {
      segmentPaths.push(path.join(directory, `segment-${segmentPaths.length}`));
      await writeSegmentFile(context, segmentChunks, segmentPaths.at(-1));
    }
    const files = await runRemuxer('joinSegments', segmentPaths, directory);
    return files && storeRecordingFiles(context, files);
  }, sessionId);
}

function listChunksInOrder({ db }, sessionId) {
  return db.findAll(sql`
    select session_id, segment_id, chunk_index, is_joined from recording_chunks
    where session_id = ${sessionId}
    order by min(captured_at) over (partition by segment_id), segment_id, chunk_index`);
}

async function markChunksJoined({ db }, sessionId, chunks) {
  const chunkNames = chunks.map((chunk) => `${chunk.segmentId}:${chunk.chunkIndex}`);
  await db.execute(sql`
    update recording_chunks set is_joined = true
    where session_id = ${sessionId}
      and segment_id || ':' || chunk_index = any(${chunkNames})`);
}

/** Joins an ended session's chunks into its recording, replacing one built from fewer chunks. */
export function joinRecording(context, { sessionId }) {
  return withTransaction(context, async (transaction) => {
    // Unlike the job queue's own lock, this one is released as soon as a killed node disconnects.
    const [isLocked] = await transaction.db.findValues(
      sql`select pg_try_advisory_xact_lock(hashtextextended(${`recording:${sessionId}`}, 0))`,
    );
    if (!isLocked) return;
    const chunks = await listChunksInOrder(transaction, sessionId);
    if (chunks.every((chunk) => chunk.isJoined)) return;

    const recording = await buildRecording(context, sessionId, chunks);
    const { isCaptureClosed } = await lockSession(transaction, sessionId);
    await markChunksJoined(transaction, sessionId, chunks);
    if (!recording) context.logger.warn({ sessionId }, 'recording chunks hold no playable media');
    else if (!isCaptureClosed) await publishRecording(transaction, sessionId, recording);
  });
}

/** Covers a join that failed, whose node was killed, or during which more chunks arrived. */
export async function resumeRecordingJoins(context) {
  const sessionIds = await context.db.findValues(sql`
    select distinct session_id from recording_chunks join sessions on sessions.id = session_id
    where not is_joined and status <> 'live'`);
  for (const sessionId of sessionIds) await scheduleRecordingJoin(context, sessionId);
}
