import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { createSession, insertRow } from '../support/factories.js';

export const getDaysAgo = (server, dayCount) =>
  addMilliseconds(server.clock.now(), -dayCount * DAY_MS);

/** One class a day for each of `presences`, the last of them yesterday. */
export async function insertAttendance(server, batch, student, presences) {
  for (const [index, isPresent] of presences.entries()) {
    const startAt = getDaysAgo(server, presences.length - index);
    const session = await createSession(server, batch, { startAt, status: 'ended' });
    await insertRow(server, 'attendance', {
      sessionId: session.id,
      studentId: student.id,
      isPresent,
    });
  }
}

/** One closed test of 100 marks a day for each of `scores`. A null score is a missed test. */
export async function insertScores(server, batch, student, scores) {
  for (const [index, score] of scores.entries()) {
    const time = getDaysAgo(server, scores.length - index);
    const testTimes = { opensAt: time, closesAt: time, publishedAt: time, durationMin: 60 };
    const test = await insertRow(server, 'tests', {
      batchId: batch.id,
      title: 'Mock',
      maxScore: 100,
      ...testTimes,
    });
    if (score === null) continue;
    const attemptTimes = { startedAt: time, deadline: time, submittedAt: time };
    await insertRow(server, 'attempts', {
      testId: test.id,
      studentId: student.id,
      answers: [],
      score,
      ...attemptTimes,
    });
  }
}
