import { randomUUID } from 'node:crypto';
import { splitFormulae } from '@frontbench/rules/formulae';
import { listMaterialFileUrls, newMaterialSchema } from '@frontbench/rules/materials';
import { sql, withTransaction } from '../../db/index.js';
import { assertBatchTeacher } from '../access/index.js';
import { linkFiles } from '../files/attachments.js';
import { getMaterial } from './reading.js';
import { insertMaterial } from './writing.js';

/** Converts plain text to Markdown that shows the same text, with its formulae drawn. */
function escapeMarkdown(text) {
  return splitFormulae(text.replace(/^[ \t]+/gm, ''))
    .map((segment) => segment.source ?? segment.text.replace(/[\\`*_[\]<>#|~$&=+-]/g, '\\$&'))
    .join('');
}

function buildSection(heading, texts) {
  const paragraphs = texts.filter(Boolean).map(escapeMarkdown);
  return [`## ${heading}`, ...paragraphs].join('\n\n');
}

export async function findMaterialIdForDoubt({ db }, doubtId) {
  const [id] = await db.findValues(
    sql`select id from materials where source_doubt_id = ${doubtId}`,
  );
  return id ?? null;
}

/**
 * Publishes a doubt as a note, once per `doubtId`. `question` and each of `answers` is
 * `{ text, imageUrl }`, where either may be null.
 */
export async function publishDoubtAsMaterial(context, user, doubt) {
  const { doubtId, batchId, title, chapter, question, answers } = doubt;
  await assertBatchTeacher(context, user, batchId);
  const answerTexts = answers.map((answer) => answer.text);
  const sections = [escapeMarkdown(question.text ?? ''), buildSection('Answer', answerTexts)];
  const note = newMaterialSchema.parse({
    type: 'note',
    title,
    chapter,
    body: sections.join('\n\n'),
    pictureUrls: answers.map((answer) => answer.imageUrl).filter(Boolean),
  });

  return withTransaction(context, async (transaction) => {
    const material = await insertMaterial(transaction, user, {
      ...note,
      id: randomUUID(),
      batchId,
      fileUrl: question.imageUrl,
      sourceDoubtId: doubtId,
    });
    if (!material) {
      return getMaterial(transaction, user, await findMaterialIdForDoubt(transaction, doubtId));
    }
    const record = { type: 'material', id: material.id };
    await linkFiles(transaction, record, listMaterialFileUrls(material));
    return material;
  });
}
