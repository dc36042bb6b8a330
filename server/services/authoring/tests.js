import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { IMAGE_TYPES } from '@frontbench/rules/files';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { recordAuditEntry } from '../audit.js';
import { announceRescoring } from '../exams/alerts.js';
import { syncTest } from '../exams/settlement.js';
import { getManagedTest } from '../exams/tests.js';
import { detachFiles, linkFiles, replaceAttachments } from '../files/attachments.js';
import { renderPaperFormulae } from '../formulae/renderFormulae.js';
import {
  assertEditAllowed,
  createLockedError,
  findRescoredPositions,
  hasSameContent,
} from './editRules.js';
import { getTestSource, lockTestSource } from './sources.js';

const toRecord = (testId) => ({ type: 'test', id: testId });
const listPictureUrls = (questions) => questions.map(({ imageUrl }) => imageUrl).filter(Boolean);

/** Replaces the test's questions, pictures and formulae, then updates what derives from them. */
async function writePaper(transaction, user, testId, paper) {
  const { questions, formulae, explanationFormulae } = paper;
  await replaceAttachments(transaction, user, toRecord(testId), listPictureUrls(questions), {
    types: IMAGE_TYPES,
  });
  const rows = questions.map((question, position) => ({ ...question, position }));
  await transaction.db.execute(sql`delete from questions where test_id = ${testId}`);
  await transaction.db.execute(sql`
    insert into questions (
      test_id, position, text, options, correct_index, marks, negative_marks, image_url, topic,
      explanation, is_dropped)
    select ${testId}, position, text, options, "correctIndex", marks, "negativeMarks", "imageUrl",
      topic, explanation, coalesce("isDropped", false)
    from json_to_recordset(${JSON.stringify(rows)}) as question (
      position smallint, text text, options text[], "correctIndex" smallint, marks integer,
      "negativeMarks" numeric, "imageUrl" text, topic text, explanation text, "isDropped" boolean)`);
  await transaction.db.execute(sql`
    update tests set formulae = ${formulae}, explanation_formulae = ${explanationFormulae}
    where id = ${testId}`);
  await syncTest(transaction, testId);
}

/** Returns false if this is a repeated request whose test is already in the batch. */
async function insertTest({ db, clock }, test) {
  const { id, batchId, title, opensAt, closesAt, durationMin, isDraft } = test;
  const now = clock.now();
  const isInserted = await db.hasRows(sql`
    insert into tests
      (id, batch_id, title, opens_at, closes_at, duration_min, created_at, published_at)
    values (
      ${id}, ${batchId}, ${title}, ${opensAt}, ${closesAt}, ${durationMin}, ${now},
      ${isDraft ? null : now})
    on conflict (id) do nothing`);
  if (isInserted) return true;
  if (await db.hasRows(sql`select from tests where id = ${id} and batch_id = ${batchId}`)) {
    return false;
  }
  throw new ConflictError('This id is already in use.');
}

export async function createTest(context, user, batchId, { id = randomUUID(), ...input }) {
  await assertBatchTeacher(context, user, batchId);
  const paper = { questions: input.questions, ...(await renderPaperFormulae(input.questions)) };
  const isCreated = await withTransaction(context, async (transaction) => {
    const isInserted = await insertTest(transaction, { ...input, id, batchId });
    if (isInserted) await writePaper(transaction, user, id, paper);
    return isInserted;
  });
  return isCreated ? getTestSource(context, user, id) : updateTest(context, user, id, input);
}

async function reportRescoring(transaction, user, test, questions) {
  const positions = findRescoredPositions(test, questions);
  if (positions.length === 0) return;
  const numbers = positions.map((position) => position + 1).join(', ');
  const noun = positions.length === 1 ? 'question' : 'questions';
  const summary = `The answer or marks of ${noun} ${numbers} changed in “${test.title}”.`;
  await recordAuditEntry(transaction, user, { category: 'marks', summary });
  await announceRescoring(transaction, test, positions[0]);
}

export async function updateTest(context, user, testId, { revision, ...edit }) {
  await getManagedTest(context, user, testId);
  // Rendered before the lock, which blocks students from starting and submitting.
  const renderedFormulae = await renderPaperFormulae(edit.questions);
  await withTransaction(context, async (transaction) => {
    const test = await lockTestSource(transaction, user, testId);
    if (hasSameContent(test, edit)) return;
    if (revision !== undefined && revision !== test.revision) {
      throw new ConflictError('This test was changed after you began editing.', 'test_changed');
    }
    const now = context.clock.now();
    assertEditAllowed(test, edit, now);

    await transaction.db.execute(sql`
      update tests set title = ${edit.title}, opens_at = ${edit.opensAt},
        closes_at = ${edit.closesAt}, duration_min = ${edit.durationMin}, revision = revision + 1,
        published_at = ${edit.isDraft ? null : (test.publishedAt ?? now)}
      where id = ${testId}`);
    if (test.hasAttempts) await reportRescoring(transaction, user, test, edit.questions);
    const questions = edit.questions.map((question, index) => ({
      ...question,
      isDropped: test.hasAttempts && test.questions[index].isDropped,
    }));
    await writePaper(transaction, user, testId, { questions, ...renderedFormulae });
  });
  return getTestSource(context, user, testId);
}

/** The copy is a draft. If the original has opened, its times move forward by whole days. */
export async function copyTest(context, user, testId, { id = randomUUID(), batchId }) {
  const test = await getTestSource(context, user, testId);
  await assertBatchTeacher(context, user, batchId);
  const offsetMs = Math.max(Math.ceil((context.clock.now() - test.opensAt) / DAY_MS), 0) * DAY_MS;
  const opensAt = addMilliseconds(test.opensAt, offsetMs);
  const closesAt = addMilliseconds(test.closesAt, offsetMs);
  const questions = test.questions.map((question) => ({ ...question, isDropped: false }));
  const paper = { questions, ...(await renderPaperFormulae(questions)) };

  await withTransaction(context, async (transaction) => {
    const copy = { ...test, id, batchId, opensAt, closesAt, isDraft: true };
    if (!(await insertTest(transaction, copy))) return;
    // The pictures may be another teacher's uploads, which writePaper alone would refuse.
    await linkFiles(transaction, toRecord(id), listPictureUrls(questions));
    await writePaper(transaction, user, id, paper);
  });
  return getTestSource(context, user, id);
}

export function deleteTest(context, user, testId) {
  return withTransaction(context, async (transaction) => {
    const test = await lockTestSource(transaction, user, testId);
    if (test.hasAttempts) throw createLockedError('it cannot be deleted');
    await transaction.db.execute(sql`delete from tests where id = ${testId}`);
    await detachFiles(transaction, 'test', [testId]);
  });
}
