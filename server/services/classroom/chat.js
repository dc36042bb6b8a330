import { randomUUID } from 'node:crypto';
import { SLOW_CHAT_SECONDS } from '@frontbench/rules/classroom';
import { SECOND_MS } from '@frontbench/rules/dates';
import { isStaff } from '@frontbench/rules/roles';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, ForbiddenError, RateLimitError } from '../../errors.js';

const HISTORY_LENGTH = 50;

function selectMessages(sessionId) {
  return sql`
    select class_messages.id, author_id, users.name as author_name,
      users.role <> 'student' as is_from_teacher, text, sent_at
    from class_messages join users on users.id = author_id
    where session_id = ${sessionId} and deleted_at is null`;
}

/** The most recent messages, oldest first. */
export async function listRecentMessages({ db }, sessionId) {
  const messages = await db.findAll(
    sql`${selectMessages(sessionId)} order by sent_at desc limit ${HISTORY_LENGTH}`,
    'listRecentMessages',
  );
  return messages.reverse();
}

async function assertStudentMayChat({ db, clock }, studentId, sessionId, messageId) {
  // The lock serializes one student's messages, so that parallel sends cannot bypass slow mode.
  await db.execute(sql`select from users where id = ${studentId} for no key update`);
  const { chatMode, lastSentAt } = await db.findOne(
    sql`
      select chat_mode, (
        select max(sent_at) from class_messages
        where author_id = ${studentId} and session_id = sessions.id and id <> ${messageId}
      ) as last_sent_at
      from sessions where id = ${sessionId}`,
    'getChatPermission',
  );
  if (chatMode === 'closed') {
    throw new ForbiddenError('The teacher has closed the chat.', 'chat_closed');
  }
  if (chatMode !== 'slow' || !lastSentAt) return;
  const waitSeconds = Math.ceil(SLOW_CHAT_SECONDS - (clock.now() - lastSentAt) / SECOND_MS);
  if (waitSeconds > 0) {
    throw new RateLimitError(`Slow chat is on. You can write again in ${waitSeconds} s.`);
  }
}

/** Returns the stored message. A repeated `messageId` returns the first one. */
export function postMessage(context, user, { sessionId, messageId = randomUUID(), text }) {
  return withTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    if (!isStaff(user)) await assertStudentMayChat(transaction, user.id, sessionId, messageId);
    await db.execute(sql`
      insert into class_messages (id, session_id, author_id, text, sent_at)
      values (${messageId}, ${sessionId}, ${user.id}, ${text}, ${clock.now()})
      on conflict do nothing`);
    const message = await db.findOne(sql`
      ${selectMessages(sessionId)} and class_messages.id = ${messageId} and author_id = ${user.id}`);
    if (!message) throw new ConflictError('This message could not be sent. Type it again.');
    return message;
  });
}

/** The row stays without its text, so that a retry cannot repost it and slow mode still counts it. */
export async function deleteMessage({ db, clock }, { sessionId, messageId }) {
  await db.execute(sql`
    update class_messages set text = '', deleted_at = ${clock.now()}
    where id = ${messageId} and session_id = ${sessionId}`);
}

export async function setChatMode({ db }, { sessionId, chatMode }) {
  await db.execute(sql`update sessions set chat_mode = ${chatMode} where id = ${sessionId}`);
}
