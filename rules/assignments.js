import { z } from 'zod';
import { strokesField } from './drawings.js';
import {
  createRequiredTextField,
  createTextField,
  dateTimeField,
  idField,
  searchQuerySchema,
  titleField,
} from './fields.js';
import { fileUrlField } from './files.js';

export const MAX_ASSIGNMENT_FILES = 5;
const MAX_INSTRUCTIONS_LENGTH = 5000;
const MAX_COMMENT_LENGTH = 2000;
const MAX_MARKS_LIMIT = 1000;

/** A submission's status as its student sees it. `late` is submitted after the due date. */
export const WORK_STATUS_LABELS = {
  pending: 'Pending',
  submitted: 'Submitted',
  late: 'Late',
  returned: 'Returned',
  graded: 'Graded',
};

export function getWorkStatus(submission) {
  if (!submission) return 'pending';
  return submission.status === 'submitted' && submission.late ? 'late' : submission.status;
}

export const GRADING_FILTER_LABELS = {
  all: 'All',
  ungraded: 'To grade',
  late: 'Late',
  missing: 'Missing',
  returned: 'Returned',
  graded: 'Graded',
};

const MAX_MARKS_MESSAGE = `Enter a whole number from 1 to ${MAX_MARKS_LIMIT}.`;
const FILE_COUNT_MESSAGE = `You can attach up to ${MAX_ASSIGNMENT_FILES} files.`;

// The service enforces MAX_ASSIGNMENT_FILES, so that its message can name the extra file.
const fileUrlsField = z
  .array(fileUrlField, 'Attach at least one file.')
  .max(100, FILE_COUNT_MESSAGE)
  .refine(
    (urls) => new Set(urls).size === urls.length,
    `Attach each file once. ${FILE_COUNT_MESSAGE}`,
  );

/** The submission version that the teacher is looking at. */
const versionField = z.int().min(1).optional();

const assignmentFields = {
  title: titleField,
  instructions: createTextField(MAX_INSTRUCTIONS_LENGTH),
  dueAt: dateTimeField,
  maxMarks: z
    .int(MAX_MARKS_MESSAGE)
    .min(1, MAX_MARKS_MESSAGE)
    .max(MAX_MARKS_LIMIT, MAX_MARKS_MESSAGE),
  fileUrls: fileUrlsField,
};

export const newAssignmentSchema = z.object({
  ...assignmentFields,
  instructions: assignmentFields.instructions.default(''),
  fileUrls: fileUrlsField.default([]),
  clientId: idField.optional(),
});

export const assignmentChangesSchema = z.object(assignmentFields).partial();

export const submissionSchema = z.object({
  fileUrls: fileUrlsField.min(1, 'Attach at least one file.'),
});

export function createGradeSchema(maxMarks) {
  const rangeMessage = `Enter marks from 0 to ${maxMarks}.`;
  return z.object({
    marks: z
      .number(rangeMessage)
      .min(0, rangeMessage)
      .max(maxMarks, rangeMessage)
      .refine((marks) => Number(marks.toFixed(2)) === marks, 'Use at most two decimal places.'),
    comment: createTextField(MAX_COMMENT_LENGTH).nullish(),
    version: versionField,
  });
}

export const returnSchema = z.object({
  comment: createRequiredTextField(MAX_COMMENT_LENGTH, 'Say what the student should change.'),
  version: versionField,
});

export const markedPageSchema = z.object({ strokes: strokesField, version: versionField });

export const gradingQuerySchema = searchQuerySchema.extend({
  filter: z.enum(Object.keys(GRADING_FILTER_LABELS)).default('all'),
});
