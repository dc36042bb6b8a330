import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { syncTest } from '../../services/exams/settlement.js';
import {
  createBatchWithMembers,
  createStudentInBatch,
  insertRow,
  insertRows,
} from './factories.js';

const marking = { marks: 4, negativeMarks: 1 };

export const QUESTIONS = [
  {
    text: 'What is the unit of force?',
    options: ['Newton', 'Joule', 'Watt'],
    correctIndex: 0,
    topic: 'Mechanics',
    explanation: 'It is named after Isaac Newton.',
    ...marking,
  },
  {
    text: 'Which of these is a vector?',
    options: ['Speed', 'Velocity', 'Mass'],
    correctIndex: 1,
    topic: 'Mechanics',
    explanation: 'It has a direction.',
    ...marking,
  },
  {
    text: 'Where does light travel fastest?',
    options: ['Water', 'Glass', 'Vacuum'],
    correctIndex: 2,
    topic: 'Optics',
    explanation: 'Every medium slows light down.',
    ...marking,
  },
];

/** Answers to QUESTIONS, by the score that they earn. */
export const ANSWERS_SCORING = { 12: [0, 1, 2], 8: [0, 1, null], 7: [0, 1, 0], 4: [0, null, null] };

/** A published 30-minute test that is open for the next two hours. */
export async function createTest(server, batch, { questions = QUESTIONS, ...overrides } = {}) {
  const opensAt = addMilliseconds(server.clock.now(), -MINUTE_MS);
  const test = await insertRow(server, 'tests', {
    batchId: batch.id,
    title: 'Weekly mock',
    opensAt,
    closesAt: addMilliseconds(server.clock.now(), 2 * HOUR_MS),
    durationMin: 30,
    publishedAt: opensAt,
    ...overrides,
  });
  const rows = questions.map((question, position) => ({ testId: test.id, position, ...question }));
  await insertRows(server, 'questions', rows);
  await syncTest(server.context, test.id);
  return test;
}

/** A batch with its teacher and one student, and a test, returned as `exam`. */
export async function createBatchWithTest(server, overrides) {
  const members = await createBatchWithMembers(server);
  return { ...members, exam: await createTest(server, members.batch, overrides) };
}

export async function startAttempt(student, exam) {
  const { body } = await student.api.post(`/tests/${exam.id}/attempt`).expect(200);
  return body;
}

export function saveAnswers(student, attempt, answers, revision = 1) {
  return student.api.put(`/attempts/${attempt.id}/answers`).send({ answers, revision });
}

export function submitAnswers(student, attempt, answers, answerTimesMs) {
  return student.api.post(`/attempts/${attempt.id}/submit`).send({ answers, answerTimesMs });
}

export async function takeTest(student, exam, answers) {
  const attempt = await startAttempt(student, exam);
  const { body } = await submitAnswers(student, attempt, answers).expect(200);
  return body;
}

/** Adds a student to the test's batch who has submitted `answers`. */
export async function createParticipant(server, exam, name, answers) {
  const student = await createStudentInBatch(server, { id: exam.batchId }, { name });
  await takeTest(student, exam, answers);
  return student;
}

export async function getResult(student, exam) {
  const { body } = await student.api.get(`/tests/${exam.id}/result`).expect(200);
  return body;
}

export async function createGroup(teacher, batch, students) {
  const input = { name: 'Team Raman', studentIds: students.map(({ id }) => id) };
  const { body } = await teacher.api.post(`/batches/${batch.id}/groups`).send(input).expect(201);
  return body;
}
