import { MAX_REPLY_COUNT } from '@frontbench/rules/doubts';
import { getUploadLimits, IMAGE_TYPES } from '@frontbench/rules/files';
import { isStaff } from '@frontbench/rules/roles';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { attachFiles } from '../files/attachments.js';
import { notifyBatchTeachers, notifyUsers } from '../notifications/notify.js';
import { getDoubt, setDoubtStatus } from './doubts.js';
import { storeDrawing } from './drawings.js';

function assertAcceptsReplies(doubt) {
  if (doubt.status === 'closed')
    throw new ConflictError('This doubt has been closed.', 'doubt_closed');
  if (doubt.replies.length >= MAX_REPLY_COUNT) {
    throw new ConflictError(`A doubt can have up to ${MAX_REPLY_COUNT} replies. Start a new one.`);
  }
}

async function storeThreadDrawing(context, user, doubt, drawing) {
  await assertBatchTeacher(context, user, doubt.batchId);
  if (![doubt, ...doubt.replies].some(({ imageUrl }) => imageUrl === drawing.fileUrl)) {
    throw new ValidationError('You can draw only on a photo from this doubt.');
  }
  return storeDrawing(context, user, drawing);
}

function announceReply(context, user, doubt, reply) {
  const alert = {
    eventKey: `doubt-reply:${reply.id}`,
    kind: 'doubts',
    title: isStaff(user) ? `${user.name} answered your doubt` : `Follow-up from ${user.name}`,
    body: reply.text || 'Sent a photo.',
    target: { type: 'doubt', id: doubt.id },
    subjectUserId: user.id,
  };
  return isStaff(user)
    ? notifyUsers(context, [doubt.studentId], alert)
    : notifyBatchTeachers(context, doubt.batchId, alert);
}

/** Resolves to the updated doubt. A repeat with the same `clientId` changes nothing. */
export function replyToDoubt(context, user, doubtId, { text, clientId, drawing, ...input }) {
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`select from doubts where id = ${doubtId} for update`);
    const doubt = await getDoubt(transaction, user, doubtId);
    const isRepeat = await transaction.db.hasRows(sql`
      select from doubt_replies
      where doubt_id = ${doubtId} and author_id = ${user.id} and client_id = ${clientId}`);
    if (isRepeat) return doubt;
    assertAcceptsReplies(doubt);

    const imageUrl = drawing
      ? await storeThreadDrawing(transaction, user, doubt, drawing)
      : input.imageUrl;
    if (imageUrl) {
      const limits = { ...getUploadLimits(user), types: IMAGE_TYPES };
      await attachFiles(transaction, user, { type: 'doubt', id: doubtId }, [imageUrl], limits);
    }
    const reply = await transaction.db.findOne(sql`
      insert into doubt_replies (doubt_id, author_id, client_id, text, image_url, created_at)
      values (${doubtId}, ${user.id}, ${clientId}, ${text}, ${imageUrl}, ${context.clock.now()})
      returning id, text`);
    await setDoubtStatus(transaction, doubtId, isStaff(user) ? 'answered' : 'open');
    await announceReply(transaction, user, doubt, reply);
    return getDoubt(transaction, user, doubtId);
  });
}
