import { addMilliseconds, HOUR_MS } from '@frontbench/rules/dates';
import { parseFileId } from '@frontbench/rules/files';
import { chunk } from 'es-toolkit/array';
import { saveMarkedPage } from '../../server/services/coursework/markedPages.js';
import {
  drawNotebookPage,
  INCLINE_FIGURE,
  PULLEY_FIGURE,
  storePictures,
} from './courseworkPictures.js';
import { getDemoTime, insertRows } from './support.js';

const INSTRUCTIONS =
  'Show every step and box the final answer. Photograph each page in good light, in order.';
const COMMENTS = [
  'Neat work. In Q2, the tension is 37.5 N: recheck the last line.',
  'Correct method throughout.',
  'Draw the free-body diagram first.',
  null,
];

const INCLINE_SOLUTION = `Q1. Disc on a 30° incline
mg sin θ − f = ma
fR = Iα = ½ mR² (a / R)
so f = ½ ma
mg sin θ = (3/2) ma
a = (2/3) g sin 30°
a = 3.3 m/s²`;
const PULLEY_SOLUTION = `Q2. Masses of 5 kg and 3 kg
5g − T = 5a
T − 3g = 3a
Adding, 2g = 8a
a = 2.5 m/s²
T = 3 (g + a) = 35.5 N`;

const TEACHER_STROKES = [
  {
    color: 'green',
    points: [
      [0.42, 0.335],
      [0.45, 0.36],
      [0.53, 0.3],
    ],
  },
  {
    color: 'red',
    points: [
      [0.38, 0.428],
      [0.47, 0.432],
      [0.57, 0.425],
    ],
  },
];

async function insertAssignment(context, batch, title, dueDayOffset) {
  const [assignment] = await insertRows(context, 'assignments', [
    {
      batchId: batch.id,
      title,
      instructions: INSTRUCTIONS,
      maxMarks: 20,
      dueAt: getDemoTime(dueDayOffset, '21:00'),
      createdAt: getDemoTime(dueDayOffset - 7),
      isReminderPending: dueDayOffset > 0,
    },
  ]);
  return assignment;
}

/** `getReview(index)` returns the status, marks and comment of each student's submission. */
async function insertSubmissions(context, assignment, students, pages, getReview) {
  const entries = students.flatMap((owner) =>
    pages.map((picture, index) => ({ picture, owner, name: `Page ${index + 1}.jpg` })),
  );
  const fileUrlsByStudent = chunk(await storePictures(context, entries), pages.length);
  const rows = students.map((student, index) => {
    const late = index % 6 === 1;
    return {
      assignmentId: assignment.id,
      maxMarks: assignment.maxMarks,
      studentId: student.id,
      fileUrls: fileUrlsByStudent[index],
      submittedAt: addMilliseconds(
        assignment.dueAt,
        (late ? 2 + index / 9 : -1.3 * (index + 1)) * HOUR_MS,
      ),
      late,
      ...getReview(index),
    };
  });
  const submissions = await insertRows(context, 'submissions', rows);
  const attachments = submissions.flatMap(({ id, fileUrls }) =>
    fileUrls.map((url) => ({ fileId: parseFileId(url), recordType: 'submission', recordId: id })),
  );
  await insertRows(context, 'file_attachments', attachments);
  return submissions;
}

function getGradedReview(index) {
  return {
    status: 'graded',
    marks: 20 - ((3 + index * 7) % 9),
    comment: COMMENTS[index % COMMENTS.length],
  };
}

function getUnfinishedReview(index) {
  if (index === 1)
    return { status: 'returned', comment: 'Page 2 stops halfway. Finish Q2 and send it again.' };
  return index % 4 === 3 ? getGradedReview(index) : { status: 'submitted' };
}

export async function seedAssignments(context, [physics, chemistry, mathematics]) {
  const pages = await Promise.all([
    drawNotebookPage(INCLINE_SOLUTION.split('\n'), INCLINE_FIGURE),
    drawNotebookPage(PULLEY_SOLUTION.split('\n'), PULLEY_FIGURE),
  ]);
  const { students, teacher } = physics;

  const gradedAssignment = await insertAssignment(context, physics, 'Problem set 10', -9);
  const [submission] = await insertSubmissions(
    context,
    gradedAssignment,
    students.slice(0, 24),
    pages,
    getGradedReview,
  );
  const page = { submissionId: submission.id, fileUrl: submission.fileUrls[1] };
  await saveMarkedPage(context, teacher, page, { strokes: TEACHER_STROKES });

  const recentAssignment = await insertAssignment(context, physics, 'Problem set 11', -2);
  await insertSubmissions(
    context,
    recentAssignment,
    students.slice(0, 22),
    pages,
    getUnfinishedReview,
  );

  await insertAssignment(context, physics, 'Problem set 12', 1);
  await insertAssignment(context, chemistry, 'Equilibrium worksheet', 4);
  await insertAssignment(context, mathematics, 'Congruent triangles, exercise 7.2', 3);
}
