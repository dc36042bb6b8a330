import { VIDEO_TYPES } from '@frontbench/rules/recordings';
import { fileTypeFromFile } from 'file-type';
import { sql, withTransaction } from '../../db/index.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { getSession } from '../batches/sessions.js';
import { getTaughtSession } from '../classroom/admission.js';
import { assertCanMarkAsHeld, markSessionHeld } from '../classroom/heldSessions.js';
import { withTemporaryDirectory } from '../files/temporaryDirectory.js';
import { deleteChunks } from './chunks.js';
import { runRemuxer } from './remuxer.js';
import {
  deleteStoredRecording,
  publishRecording,
  storeRecordingFiles,
} from './storedRecordings.js';

/** Drops the live capture, and the positions that refer to the previous recording. */
async function discardCapture(transaction, sessionId) {
  const { db } = transaction;
  await db.execute(sql`update sessions set is_capture_closed = true where id = ${sessionId}`);
  await db.execute(sql`delete from playback_positions where session_id = ${sessionId}`);
  await deleteChunks(transaction, sessionId);
}

/** Call before reading the request's body, which can be very large. */
export async function assertCanUploadVideo(context, user, sessionId) {
  assertCanMarkAsHeld(await getTaughtSession(context, user, sessionId), context.clock.now());
}

/** Makes `upload` (`{ path, name }`) the session's recording, replacing any other. */
export async function uploadVideo(context, user, sessionId, upload) {
  await assertCanUploadVideo(context, user, sessionId);
  const isVideo = VIDEO_TYPES.includes((await fileTypeFromFile(upload.path))?.mime);
  const recording = await withTemporaryDirectory(async (directory) => {
    const files = isVideo && (await runRemuxer('prepareUpload', upload.path, directory));
    if (files) return storeRecordingFiles(context, files);
    const message = `“${upload.name}” will not play on every phone. Save it as an MP4 (H.264) video and try again.`;
    throw new ValidationError(message, 'file');
  });

  await withTransaction(context, async (transaction) => {
    await markSessionHeld(transaction, sessionId);
    await discardCapture(transaction, sessionId);
    await publishRecording(transaction, sessionId, recording);
  });
  return getSession(context, user, sessionId);
}

export async function deleteRecording(context, user, sessionId) {
  await getTaughtSession(context, user, sessionId);
  await withTransaction(context, async (transaction) => {
    const wasRecorded = await transaction.db.hasRows(sql`
      update sessions set status = 'ended', recording_url = null, recording_seconds = null
      where id = ${sessionId} and status = 'recorded'`);
    if (!wasRecorded) throw new NotFoundError('This class has no recording.');
    await discardCapture(transaction, sessionId);
    await deleteStoredRecording(transaction, sessionId);
  });
  return getSession(context, user, sessionId);
}
