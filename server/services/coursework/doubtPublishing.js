import { escapeRegExp } from 'es-toolkit/string';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { findMaterialIdForDoubt, publishDoubtAsMaterial } from '../materials/doubtNotes.js';
import { getDoubt } from './doubts.js';

// Shorter parts of a name, such as initials, also occur in formulae.
const MIN_NAME_PART_LENGTH = 3;

/** Removes each part of `name` that occurs as a whole word, with the comma that sets it off. */
function removeName(text, name) {
  const nameParts = name.split(/\s+/).filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  if (nameParts.length === 0) return text;
  const alternatives = nameParts.map(escapeRegExp).join('|');
  const pattern = new RegExp(
    `(, ?| )?(?<![\\p{L}\\p{M}])(${alternatives})(?![\\p{L}\\p{M}])`,
    'giu',
  );
  return text.replace(pattern, '').replace(/^[\s,]+/, '');
}

/** `materialId` is the note that the doubt was published as, or null. */
export async function getDoubtDetail(context, user, doubtId) {
  const doubt = await getDoubt(context, user, doubtId);
  return { ...doubt, materialId: await findMaterialIdForDoubt(context, doubtId) };
}

/** The question and the teachers' replies without the student's name, for a teacher to edit. */
export async function getPublicationDraft(context, user, doubtId) {
  const doubt = await getDoubt(context, user, doubtId);
  await assertBatchTeacher(context, user, doubt.batchId);
  const answers = doubt.replies.filter((reply) => reply.authorId !== doubt.studentId);
  if (answers.length === 0) throw new ConflictError('Answer this doubt before you publish it.');
  const answerTexts = answers.map((answer) => removeName(answer.text, doubt.studentName));
  return {
    batchId: doubt.batchId,
    question: removeName(doubt.note ?? '', doubt.studentName),
    questionImageUrl: doubt.imageUrl,
    answer: answerTexts.filter(Boolean).join('\n\n'),
    answerImageUrls: answers.map((answer) => answer.imageUrl).filter(Boolean),
  };
}

export async function publishDoubt(context, user, doubtId, input) {
  const publication = { ...(await getPublicationDraft(context, user, doubtId)), ...input };
  const { batchId, title, chapter, question, questionImageUrl, answer, answerImageUrls } =
    publication;
  return publishDoubtAsMaterial(context, user, {
    doubtId,
    batchId,
    title,
    chapter,
    question: { text: question, imageUrl: questionImageUrl },
    answers: [{ text: answer }, ...answerImageUrls.map((imageUrl) => ({ imageUrl }))],
  });
}
