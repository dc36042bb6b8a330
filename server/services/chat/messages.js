import { IMAGE_TYPES } from '@frontbench/rules/files';
import { findPage, sql, withTransaction } from '../../db/index.js';
import { ForbiddenError } from '../../errors.js';
import { emitToUsers } from '../broadcast.js';
import { attachFiles } from '../files/attachments.js';
import { notifyUsers } from '../notifications/notify.js';
import { getThread } from './threads.js';

const getEventKey = (messageId) => `chat-message:${messageId}`;

export async function listMessages(context, user, threadId, page) {
  await getThread(context, user, threadId);
  return findPage(context.db, sql`select * from chat_messages where thread_id = ${threadId}`, {
    ...page,
    orderBy: ['sequence'],
    descending: true,
  });
}

/** Keyed by the oldest unread message, so that a run of messages makes one notification. */
async function notifyRecipient(context, user, thread, message) {
  const [firstUnreadId] = await context.db.findValues(sql`
    select id from chat_messages
    where thread_id = ${thread.id} and sender_id = ${user.id} and read_at is null
    order by sequence limit 1`);
  const recipientId = user.id === thread.parentId ? thread.teacherId : thread.parentId;
  await notifyUsers(context, [recipientId], {
    eventKey: getEventKey(firstUnreadId),
    kind: 'chat',
    title: `Message from ${user.name}`,
    body: message.text ?? 'Photo',
    target: { type: 'chat', id: thread.id },
    subjectUserId: user.id,
  });
}

export function sendMessage(context, user, threadId, { clientId, text, imageUrl }) {
  return withTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // The lock serializes retries, and makes a thread's sequence order its commit order.
    await db.execute(sql`select from chat_threads where id = ${threadId} for no key update`);
    const thread = await getThread(transaction, user, threadId);
    const storedMessage = await db.findOne(sql`
      select * from chat_messages
      where sender_id = ${user.id} and thread_id = ${threadId} and client_id = ${clientId}`);
    if (storedMessage) return storedMessage;
    if (!thread.canSend) throw new ForbiddenError('This chat is closed.', 'chat_closed');

    if (imageUrl) {
      const record = { type: 'chatThread', id: threadId };
      await attachFiles(transaction, user, record, [imageUrl], { types: IMAGE_TYPES });
    }
    const message = await db.findOne(sql`
      insert into chat_messages (thread_id, sender_id, client_id, text, image_url, sent_at)
      values (${threadId}, ${user.id}, ${clientId}, ${text || null}, ${imageUrl}, ${clock.now()})
      returning *`);
    await db.execute(
      sql`update chat_threads set last_message_at = ${message.sentAt} where id = ${threadId}`,
    );
    emitToUsers(transaction, [thread.parentId, thread.teacherId], 'chat:message', message);
    await notifyRecipient(transaction, user, thread, message);
    return message;
  });
}

/** Marks the other participant's messages up to `messageId` as read, with their notification. */
export function markMessagesRead(context, user, threadId, { messageId }) {
  const readAt = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const { parentId, teacherId } = await getThread(transaction, user, threadId);
    const messageIds = await transaction.db.findValues(sql`
      update chat_messages set read_at = ${readAt}
      where thread_id = ${threadId} and sender_id <> ${user.id} and read_at is null
        and sequence <= (
          select sequence from chat_messages where id = ${messageId} and thread_id = ${threadId})
      returning id`);
    if (messageIds.length === 0) return;

    await transaction.db.execute(sql`
      update notifications set read_at = ${readAt}
      where user_id = ${user.id} and event_key = any(${messageIds.map(getEventKey)})
        and read_at is null`);
    emitToUsers(transaction, [parentId, teacherId], 'chat:read', { threadId, messageIds, readAt });
  });
}
