import { sql } from '../../db/index.js';

/** A subquery of the `(parent_id, teacher_id, student_id, batch_id)` rows that permit a chat. */
export function selectChatPairs() {
  return sql`
    select parent_id, teacher_id, student_id, batch_id
    from parent_links
    join batch_students using (student_id)
    join batch_teachers using (batch_id)
    join batches on batches.id = batch_id
    where parent_links.status = 'active' and batches.archived_at is null`;
}

/** The columns of a thread that hold `user` and the other participant. Admins get no override. */
export function getParticipantColumns(user) {
  return user.role === 'parent'
    ? { ownColumn: sql`parent_id`, contactColumn: sql`teacher_id` }
    : { ownColumn: sql`teacher_id`, contactColumn: sql`parent_id` };
}

function isThreadParticipant({ db }, user, threadId) {
  const { ownColumn } = getParticipantColumns(user);
  return db.hasRows(
    sql`select from chat_threads where id = ${threadId} and ${ownColumn} = ${user.id}`,
  );
}

export const attachmentPolicies = { chatThread: isThreadParticipant };
