import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { MEGABYTE } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';
import { announceSessionStatus } from '../classroom/alerts.js';
import { scheduleObjectRemoval } from '../files/cleanup.js';
import { enqueueJob } from '../jobQueue.js';

/** `trackName` is video or audio. */
export const getRecordingKey = (recordingId, trackName) => `recordings/${recordingId}-${trackName}`;

/** Copies the remuxer's output to storage, under a new id. It is removed unless it is attached. */
export async function storeRecordingFiles(context, { videoPath, audioPath, ...details }) {
  const id = randomUUID();
  // Queued before the first write, so that it also runs if this process is killed.
  const runAt = addMilliseconds(context.clock.now(), DAY_MS);
  await enqueueJob(context, 'discardUnattachedRecording', { recordingId: id }, { runAt });

  async function storeFile(filePath, trackName) {
    const readable = createReadStream(filePath, { highWaterMark: MEGABYTE });
    await context.storage.write(getRecordingKey(id, trackName), readable);
    return (await stat(filePath)).size;
  }
  return {
    ...details,
    id,
    videoSize: await storeFile(videoPath, 'video'),
    audioSize: audioPath ? await storeFile(audioPath, 'audio') : null,
  };
}

function discardRecordingFiles(context, recordingIds) {
  const getKeys = (id) => [getRecordingKey(id, 'video'), getRecordingKey(id, 'audio')];
  return scheduleObjectRemoval(context, recordingIds.flatMap(getKeys));
}

export async function discardUnattachedRecording(context, { recordingId }) {
  const isAttached = await context.db.hasRows(
    sql`select from recordings where id = ${recordingId}`,
  );
  if (!isAttached) await discardRecordingFiles(context, [recordingId]);
}

export async function deleteStoredRecording(transaction, sessionId) {
  const recordingIds = await transaction.db.findValues(
    sql`delete from recordings where session_id = ${sessionId} returning id`,
  );
  await discardRecordingFiles(transaction, recordingIds);
}

/** Makes `recording` the session's recording. The caller holds the lock on the session's row. */
export async function attachRecording(transaction, sessionId, recording) {
  const { id, videoType, videoSize, audioSize, seconds } = recording;
  await deleteStoredRecording(transaction, sessionId);
  await transaction.db.execute(sql`
    insert into recordings (id, session_id, video_type, video_size, audio_size)
    values (${id}, ${sessionId}, ${videoType}, ${videoSize}, ${audioSize})`);
  await transaction.db.execute(sql`
    update sessions set status = 'recorded', recording_url = ${`/recordings/${id}/video`},
      recording_seconds = ${Math.max(1, Math.round(seconds))}
    where id = ${sessionId}`);
}

export async function publishRecording(transaction, sessionId, recording) {
  await attachRecording(transaction, sessionId, recording);
  await announceSessionStatus(transaction, sessionId);
}
