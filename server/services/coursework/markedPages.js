import { sql, withTransaction } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { linkFiles } from '../files/attachments.js';
import { storeDrawing } from './drawings.js';
import { getTaughtSubmission, lockSubmissionVersion } from './grading.js';
import { deleteMarkedPages } from './submissionFiles.js';
import { getSubmission } from './submissions.js';

function assertHasPage(submission, fileUrl) {
  if (!submission.fileUrls.includes(fileUrl)) {
    throw new ValidationError('This page is no longer part of the submission.');
  }
}

/** The saved strokes of one page, so that a teacher can continue or undo them. */
export async function getMarkedPage(context, user, { submissionId, fileUrl }) {
  const submission = await getTaughtSubmission(context, user, submissionId);
  assertHasPage(submission, fileUrl);
  const [strokes = []] = await context.db.findValues(sql`
    select strokes from marked_pages where submission_id = ${submissionId} and file_url = ${fileUrl}`);
  return { fileUrl, strokes, version: submission.version, studentName: submission.studentName };
}

/** Replaces the page's marked copy, or removes it if `strokes` is empty. The original is kept. */
export function saveMarkedPage(context, user, { submissionId, fileUrl }, { strokes, version }) {
  return withTransaction(context, async (transaction) => {
    assertHasPage(await lockSubmissionVersion(transaction, user, submissionId, version), fileUrl);
    await deleteMarkedPages(transaction, submissionId, sql`file_url = ${fileUrl}`);
    if (strokes.length > 0) {
      const markedUrl = await storeDrawing(transaction, user, { fileUrl, strokes });
      await linkFiles(transaction, { type: 'submission', id: submissionId }, [markedUrl]);
      await transaction.db.execute(sql`
        insert into marked_pages (submission_id, file_url, marked_url, strokes)
        values (${submissionId}, ${fileUrl}, ${markedUrl}, ${JSON.stringify(strokes)})`);
    }
    return getSubmission(transaction, user, submissionId);
  });
}
