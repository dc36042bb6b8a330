import { CHAT_ROLES } from '@frontbench/rules/chat';
import { containsText, findPage, sql } from '../../db/index.js';
import { ForbiddenError, NotFoundError, ValidationError } from '../../errors.js';
import { assertRole } from '../access/index.js';
import { getParticipantColumns, selectChatPairs } from '../access/parents.js';
import { lookUpUser } from '../accounts/users.js';

const PREVIEW_LENGTH = 120;

function selectThreads(user) {
  const { ownColumn, contactColumn } = getParticipantColumns(user);
  return sql`
    select threads.*, contacts.name as contact_name, contacts.photo_url as contact_photo_url,
      students.name as student_name,
      (select count(*) from chat_messages
        where thread_id = threads.id and read_at is null and sender_id <> ${user.id})
        as unread_count,
      (select json_build_object('senderId', sender_id, 'text', left(text, ${PREVIEW_LENGTH}))
        from chat_messages where thread_id = threads.id order by sequence desc limit 1)
        as last_message
    from chat_threads as threads
    join users as contacts on contacts.id = ${contactColumn}
    join users as students on students.id = student_id
    where ${ownColumn} = ${user.id}`;
}

/** True while the parent is linked to the student and the teacher teaches that student. */
function isChatAllowed({ db }, { parentId, teacherId, studentId }) {
  return db.hasRows(sql`
    ${selectChatPairs()}
      and parent_id = ${parentId} and teacher_id = ${teacherId} and student_id = ${studentId}`);
}

export async function getThread(context, user, threadId) {
  const thread = await context.db.findOne(sql`${selectThreads(user)} and threads.id = ${threadId}`);
  if (!thread) throw new NotFoundError('This chat is no longer available.');
  return { ...thread, canSend: await isChatAllowed(context, thread) };
}

/** A thread is listed once it has a message. */
export function listThreads({ db }, user, page) {
  assertRole(user, ...CHAT_ROLES);
  return findPage(db, sql`${selectThreads(user)} and last_message_at is not null`, {
    ...page,
    orderBy: ['last_message_at', 'id'],
    descending: true,
  });
}

export function countUnreadMessages({ db }, user) {
  assertRole(user, ...CHAT_ROLES);
  return db.findOne(sql`
    select count(*) as unread_count
    from chat_threads join chat_messages on thread_id = chat_threads.id
    where ${getParticipantColumns(user).ownColumn} = ${user.id}
      and read_at is null and sender_id <> ${user.id}`);
}

/** The people whom `user` may chat with, once for each student whom they have in common. */
export function listChatContacts({ db }, user, { search, studentId, ...page }) {
  assertRole(user, ...CHAT_ROLES);
  const { ownColumn, contactColumn } = getParticipantColumns(user);
  // The subquery is sorted so that only the contacts of one page are looked up.
  const keyQuery = sql`
    select pairs.*, contacts.name as contact_name, contacts.photo_url as contact_photo_url
    from (
      select parent_id, teacher_id, student_id, array_agg(batch_id) as batch_ids,
        (select name from users where id = student_id) as student_name
      from (${selectChatPairs()}) as batch_pairs
      where ${ownColumn} = ${user.id} and (${studentId}::uuid is null or student_id = ${studentId})
      group by parent_id, teacher_id, student_id order by student_name, student_id
    ) as pairs, ${lookUpUser(contactColumn)} as contacts
    where contacts.suspended_at is null
      and ${containsText(sql`contacts.name || ' ' || student_name`, search)}`;
  return findPage(db, keyQuery, {
    ...page,
    orderBy: ['student_name', 'student_id', 'contact_name', 'parent_id', 'teacher_id'],
    detailQuery: sql`
      select parent_id, teacher_id, student_id, contact_name, contact_photo_url, student_name,
        array_agg(distinct (
          select (select title from courses where id = course_id) from batches where id = batch_id
        )) as course_titles
      from unnest(page.batch_ids) as batch_id`,
  });
}

/** Returns the one thread of a parent, a teacher and a student, creating it if needed. */
export async function openThread(context, user, input) {
  assertRole(user, ...CHAT_ROLES);
  const members = { ...input, [user.role === 'parent' ? 'parentId' : 'teacherId']: user.id };
  const { parentId, teacherId, studentId } = members;
  if (!parentId || !teacherId) throw new ValidationError('Choose whom to chat with.');
  if (!(await isChatAllowed(context, members))) {
    throw new ForbiddenError('A chat is between a linked parent and a teacher of their child.');
  }
  // The no-op update makes RETURNING yield an existing row too.
  const [threadId] = await context.db.findValues(sql`
    insert into chat_threads (parent_id, teacher_id, student_id)
    values (${parentId}, ${teacherId}, ${studentId})
    on conflict (parent_id, teacher_id, student_id)
    do update set last_message_at = chat_threads.last_message_at
    returning id`);
  return getThread(context, user, threadId);
}
