import { sql, withTransaction } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { enqueueJob } from '../jobQueue.js';

// Bounds one job's duration, so that a large announcement does not delay shutdown.
const EMAILS_PER_JOB = 50;
// With the queue's exponential backoff, the last attempt comes about ten hours after the first.
const MAX_RESEND_ATTEMPTS = 11;
const MIN_PERMANENT_REPLY_CODE = 500;

/** True if the SMTP server refused this message, as opposed to the connection or the sender. */
function isMessageRefused({ command, responseCode }) {
  return ['RCPT TO', 'DATA'].includes(command) && responseCode !== undefined;
}

/** Throws for every failure that a retry could resolve. */
export async function emailNotification(context, { notificationId }) {
  const { db, mail, settings, logger } = context;
  const notification = await db.findOne(sql`
    select title, body, email from notifications join users on users.id = user_id
    where notifications.id = ${notificationId} and email is not null`);
  if (!notification) return;

  const institute = await getInstitute(context);
  try {
    await mail.send({
      to: notification.email,
      subject: `${institute.name}: ${notification.title}`,
      text: [
        notification.body,
        `Open the app: ${settings.PUBLIC_URL}/app/notifications`,
        'You can turn these e-mails off under Profile, Notification settings.',
      ].join('\n\n'),
    });
  } catch (error) {
    if (!isMessageRefused(error) || error.responseCode < MIN_PERMANENT_REPLY_CODE) throw error;
    logger.warn({ error }, 'SMTP server rejected a message');
  }
}

/** Sends the oldest pending e-mail. Returns false when none is pending. */
function sendNextEmail(context) {
  return withTransaction(context, async (transaction) => {
    const payload = await transaction.db.findOne(sql`
      update notifications set is_email_pending = false
      where id = (
        select id from notifications where is_email_pending
        order by created_at limit 1 for update skip locked)
      returning id as notification_id`);
    if (!payload) return false;

    try {
      await emailNotification(transaction, payload);
    } catch (error) {
      if (!isMessageRefused(error)) throw error;
      // A deferred message retries in a job of its own, so that it does not block later ones.
      await enqueueJob(transaction, 'emailNotification', payload, {
        maxAttempts: MAX_RESEND_ATTEMPTS,
      });
    }
    return true;
  });
}

export async function sendNotificationEmails(context) {
  for (let sentCount = 0; sentCount < EMAILS_PER_JOB; sentCount++) {
    if (!(await sendNextEmail(context))) return;
  }
  await enqueueJob(context, 'sendNotificationEmails', {});
}
