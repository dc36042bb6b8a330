import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import { computeScore } from '@frontbench/rules/scoring';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { syncTest } from '../../server/services/exams/settlement.js';
import { linkFiles } from '../../server/services/files/attachments.js';
import { renderPaperFormulae } from '../../server/services/formulae/renderFormulae.js';
import { QUESTION_TEMPLATES, SLOPE_DIAGRAM_SVG } from './questionTemplates.js';
import { createRandom, getDemoTime, insertRows, storeBuffer } from './support.js';

const DURATION_MIN = 30;
const OPTION_COUNT = 4;
const GROUP_NAMES = ['Team Raman', 'Team Bose', 'Team Kalam'];
const SERIES = [
  { title: 'Weekly mock', finishedCount: 6, intervalDays: 7, lastDayOffset: -4 },
  { title: 'Chapter test', finishedCount: 2, intervalDays: 21, lastDayOffset: -14 },
  { title: 'Class quiz', finishedCount: 4, intervalDays: 14, lastDayOffset: -5 },
];

function buildQuestions({ topics }, imageUrl, random) {
  const firstSeed = 2 + Math.floor(random() * 3);
  return [firstSeed, firstSeed + 3].flatMap((seed) =>
    topics.map((topic) => {
      const { value, unit = '', hasPicture, ...wording } = QUESTION_TEMPLATES[topic](seed);
      const correctIndex = Math.floor(random() * OPTION_COUNT);
      const values = [Math.floor(value / 2), 2 * value, 3 * value].toSpliced(
        correctIndex,
        0,
        value,
      );
      return {
        ...wording,
        topic,
        options: values.map((optionValue) => `${optionValue} ${unit}`.trim()),
        correctIndex,
        marks: 4,
        negativeMarks: 1,
        imageUrl: hasPicture ? imageUrl : null,
      };
    }),
  );
}

/** Finished tests, then one that is open for the next three days, one upcoming and one draft. */
function buildSchedules({ title, finishedCount, intervalDays, lastDayOffset }) {
  const buildWindow = (opensDayOffset, closesDayOffset = opensDayOffset) => ({
    opensAt: getDemoTime(opensDayOffset, '10:00'),
    closesAt: getDemoTime(closesDayOffset, '20:00'),
    publishedAt: getDemoTime(Math.min(opensDayOffset, 0) - 2),
  });
  const windows = [
    ...range(1 - finishedCount, 1).map((step) => buildWindow(lastDayOffset + step * intervalDays)),
    buildWindow(-1, 3),
    buildWindow(6),
    { ...buildWindow(13), publishedAt: null },
  ];
  return windows.map((window, index) => ({ ...window, title: `${title} ${index + 1}` }));
}

function buildAttempt(test, questions, studentId, accuracy, random) {
  const answers = questions.map(({ correctIndex }) => {
    if (random() < accuracy) return correctIndex;
    return random() < 0.25 ? null : Math.floor(random() * OPTION_COUNT);
  });
  const startedAt = addMilliseconds(test.opensAt, random() * 480 * MINUTE_MS);
  return {
    testId: test.id,
    studentId,
    answers,
    score: computeScore(questions, answers),
    startedAt,
    deadline: addMilliseconds(startedAt, DURATION_MIN * MINUTE_MS),
    submittedAt: addMilliseconds(startedAt, (15 + random() * 15) * MINUTE_MS),
  };
}

/** The batch's first student improves from test to test, and has yet to take the open one. */
function buildAttempts(test, testIndex, questions, students, random) {
  if (test.opensAt > new Date()) return [];
  const attempts = students.map(({ id }, index) => {
    const accuracy = index === 0 ? 0.5 + 0.06 * testIndex : 0.35 + ((index * 7) % 10) / 22;
    return buildAttempt(test, questions, id, accuracy, random);
  });
  if (test.closesAt > new Date()) return attempts.slice(2, Math.ceil(students.length * 0.7));

  const lateAttempt = attempts.at(-3);
  Object.assign(lateAttempt, {
    submittedAt: lateAttempt.deadline,
    lateStatus: 'pending',
    lateAnswers: questions.map(({ correctIndex }, index) =>
      index < questions.length / 2 ? lateAttempt.answers[index] : correctIndex,
    ),
    lateArrivedAt: addMilliseconds(test.closesAt, 42 * MINUTE_MS),
  });
  return attempts.slice(0, -2);
}

async function seedTests(context, batch, series, image, random) {
  for (const [testIndex, schedule] of buildSchedules(series).entries()) {
    const questions = buildQuestions(batch, image.url, random);
    const formulae = await renderPaperFormulae(questions);
    const [test] = await insertRows(context, 'tests', [
      { batchId: batch.id, durationMin: DURATION_MIN, ...schedule, ...formulae },
    ]);
    const rows = questions.map((question, position) => ({
      testId: test.id,
      position,
      ...question,
    }));
    await insertRows(context, 'questions', rows);
    const imageUrls = questions.flatMap(({ imageUrl }) => imageUrl ?? []);
    await linkFiles(context, { type: 'test', id: test.id }, imageUrls);
    const attempts = buildAttempts(test, testIndex, questions, batch.students, random);
    await insertRows(context, 'attempts', attempts);
    await syncTest(context, test.id);
  }
}

async function seedGroups(context, batch) {
  const groupRows = GROUP_NAMES.map((name) => ({ batchId: batch.id, name }));
  const groups = await insertRows(context, 'peer_groups', groupRows);
  const memberRows = batch.students.map((student, index) => ({
    groupId: groups[index % groups.length].id,
    studentId: student.id,
  }));
  await insertRows(context, 'peer_group_members', memberRows);
}

export async function seedExams(context, { batches }) {
  const random = createRandom(8);
  const diagram = await sharp(Buffer.from(SLOPE_DIAGRAM_SVG)).png().toBuffer();
  const image = await storeBuffer(context, batches[0].teacher, 'slope.png', diagram);
  for (const [index, batch] of batches.entries()) {
    await seedGroups(context, batch);
    await seedTests(context, batch, SERIES[index], image, random);
  }
}
