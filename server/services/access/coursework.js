import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../../db/index.js';
import { selectVisibleBatchIds } from './index.js';

/** A condition on `batch_id` and `student_id`: only its author and the batch's staff see work. */
export function isWorkVisibleTo(user) {
  const authorCondition = isStaff(user) ? sql`true` : sql`student_id = ${user.id}`;
  return sql`batch_id in (${selectVisibleBatchIds(user)}) and ${authorCondition}`;
}

export const attachmentPolicies = {
  assignment: ({ db }, user, assignmentId) =>
    db.hasRows(sql`
      select from assignments
      where id = ${assignmentId} and batch_id in (${selectVisibleBatchIds(user)})`),

  submission: ({ db }, user, submissionId) =>
    db.hasRows(sql`
      select from submissions join assignments on assignments.id = assignment_id
      where submissions.id = ${submissionId} and ${isWorkVisibleTo(user)}`),

  doubt: ({ db }, user, doubtId) =>
    db.hasRows(sql`select from doubts where id = ${doubtId} and ${isWorkVisibleTo(user)}`),
};
