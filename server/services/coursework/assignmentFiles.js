import { MAX_ASSIGNMENT_FILES } from '@frontbench/rules/assignments';
import { ValidationError } from '../../errors.js';
import { replaceAttachments } from '../files/attachments.js';
import { describeFiles } from '../files/records.js';

/** replaceAttachments within MAX_ASSIGNMENT_FILES. Call it in a transaction. */
export async function replaceAssignmentFiles(context, user, record, fileUrls, limits) {
  // Ownership is checked first, so that the message below cannot name another user's file.
  await replaceAttachments(context, user, record, fileUrls, limits);
  if (fileUrls.length <= MAX_ASSIGNMENT_FILES) return;
  const [extraFile] = await describeFiles(context, [fileUrls[MAX_ASSIGNMENT_FILES]]);
  throw new ValidationError(
    `“${extraFile.name}” is over the limit. You can attach up to ${MAX_ASSIGNMENT_FILES} files.`,
  );
}
