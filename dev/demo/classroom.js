import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from '../../server/db/index.js';
import { withTemporaryDirectory } from '../../server/services/files/temporaryDirectory.js';
import { joinSegments } from '../../server/services/recordings/remuxer/joinSegments.js';
import {
  attachRecording,
  storeRecordingFiles,
} from '../../server/services/recordings/storedRecordings.js';
import { createSlideVideo, encodeSlide } from './slideVideo.js';
import { createRandom, insertRows } from './support.js';

const RECORDING_SECONDS = 360;
const RECORDED_SESSION_COUNT = 4;
const SLIDES = [
  ['Torque', 'τ = r × F'],
  ['Moment of inertia', 'I = Σ m r²'],
  ['The second law, for rotation', 'τ = I α'],
  ['Angular momentum', 'L = I ω'],
  ['Rolling without slipping', 'v = ω R'],
  ['Energy of a rolling body', 'K = ½ m v² + ½ I ω²'],
];

const listEndedSessions = (batch) => batch.sessions.filter(({ status }) => status === 'ended');

function buildAttendanceRows(batch, random) {
  return batch.students.flatMap((student) => {
    const attendanceRate = 0.97 - 0.35 * random() ** 4;
    return listEndedSessions(batch).map((session) => {
      const isPresent = random() < attendanceRate;
      const minutes = isPresent ? 48 + 12 * random() : Math.max(0, 50 * random() - 30);
      const connectedSeconds = Math.round(minutes) * 60;
      return { sessionId: session.id, studentId: student.id, isPresent, connectedSeconds };
    });
  });
}

function seedRecordings(context, sessions) {
  return withTemporaryDirectory(async (directory) => {
    const slides = await Promise.all(SLIDES.map(([title, formula]) => encodeSlide(title, formula)));
    const video = await createSlideVideo({ slides, seconds: RECORDING_SECONDS, frameRate: 0.5 });
    const segmentPath = path.join(directory, 'segment');
    await writeFile(segmentPath, video);
    const files = await joinSegments([segmentPath], directory);
    for (const session of sessions) {
      await attachRecording(context, session.id, await storeRecordingFiles(context, files));
    }
  });
}

/** `student` missed one class and watched it later, and is part way through another. */
async function seedViewing(context, student, [missedSession, startedSession]) {
  await context.db.execute(sql`
    update attendance set is_present = false, connected_seconds = 0
    where session_id = ${missedSession.id} and student_id = ${student.id}`);
  const buildPosition = ({ id }, seconds) => ({
    userId: student.id,
    sessionId: id,
    seconds,
    playedRanges: `{[0,${seconds})}`,
  });
  await insertRows(context, 'playback_positions', [
    buildPosition(missedSession, RECORDING_SECONDS),
    buildPosition(startedSession, 140),
  ]);
}

export async function seedClassroom(context, { batches }) {
  const random = createRandom(7);
  const attendanceRows = batches.flatMap((batch) => buildAttendanceRows(batch, random));
  await insertRows(context, 'attendance', attendanceRows);

  const [physics] = batches;
  const recordedSessions = listEndedSessions(physics).slice(-RECORDED_SESSION_COUNT);
  await seedRecordings(context, recordedSessions);
  await seedViewing(context, physics.students[0], recordedSessions.slice(-2));
}
