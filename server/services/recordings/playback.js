import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { selectVisibleBatchIds } from '../access/index.js';
import { getSession } from '../batches/sessions.js';
import { signTicket, verifyTicket } from '../tickets.js';
import { getRecordingKey } from './storedRecordings.js';

// A link lasts for one viewing. The player asks for a new one if it expires during a pause.
const LINK_MARGIN_SECONDS = 10 * 60;

const getTicketScope = (recordingId) => `recording:${recordingId}`;

export async function createRecordingLinks(context, user, sessionId) {
  const { recordingSeconds } = await getSession(context, user, sessionId);
  const recording = await context.db.findOne(
    sql`select id, audio_size from recordings where session_id = ${sessionId}`,
  );
  if (!recording) throw new NotFoundError('This class has no recording.');

  const lifetimeSeconds = recordingSeconds + LINK_MARGIN_SECONDS;
  const ticket = signTicket(context, user, getTicketScope(recording.id), lifetimeSeconds);
  const buildUrl = (trackName) =>
    `${context.settings.PUBLIC_URL}/recordings/${recording.id}/${trackName}?ticket=${ticket}`;
  return {
    videoUrl: buildUrl('video'),
    audioUrl: recording.audioSize ? buildUrl('audio') : null,
    durationSeconds: recordingSeconds,
  };
}

export function verifyRecordingTicket(context, ticket, recordingId) {
  return verifyTicket(context, ticket, getTicketScope(recordingId));
}

/** The stored object of a recording's `trackName`, video or audio, for a member of its batch. */
export async function getReadableTrack({ db }, user, recordingId, trackName) {
  const recording = await db.findOne(sql`
    select video_type, video_size, audio_size
    from recordings join sessions on sessions.id = session_id
    where recordings.id = ${recordingId} and batch_id in (${selectVisibleBatchIds(user)})`);
  const isVideo = trackName === 'video';
  const size = isVideo ? recording?.videoSize : recording?.audioSize;
  if (!size) throw new NotFoundError();
  const contentType = isVideo ? recording.videoType : 'audio/mp4';
  const name = `class.${contentType.split('/')[1]}`;
  return { key: getRecordingKey(recordingId, trackName), size, contentType, name };
}

export async function getPosition(context, user, sessionId) {
  await getSession(context, user, sessionId);
  const [seconds = 0] = await context.db.findValues(sql`
    select seconds from playback_positions where user_id = ${user.id} and session_id = ${sessionId}`);
  return { userId: user.id, sessionId, seconds };
}

/** `playedRanges` are merged with the stored ones, so that a second of replay counts once. */
export async function savePosition(context, user, sessionId, { seconds, playedRanges }) {
  const { recordingSeconds } = await getSession(context, user, sessionId);
  const ranges = playedRanges.map(
    ({ startSeconds, endSeconds }) => `[${startSeconds},${endSeconds})`,
  );
  return context.db.findOne(sql`
    insert into playback_positions (user_id, session_id, seconds, played_ranges, updated_at)
    values (
      ${user.id}, ${sessionId}, ${seconds},
      ${`{${ranges}}`}::int4multirange * int4multirange(int4range(0, ${recordingSeconds ?? 0})),
      ${context.clock.now()})
    on conflict (user_id, session_id) do update
      set seconds = excluded.seconds, updated_at = excluded.updated_at,
        played_ranges = playback_positions.played_ranges + excluded.played_ranges
    returning user_id, session_id, seconds`);
}
