import { sql, withTransaction } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { enqueueJob } from '../jobQueue.js';

// Bounds one job's duration, so that a large announcement does not delay shutdown.
const EMAILS_PER_JOB = 50;

function isRecipientRejected(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}

/** Sends the oldest pending e-mail. Returns false when none is pending. */
function sendNextEmail(context, institute) {
  return withTransaction(context, async ({ db, mail, settings, logger }) => {
    const notification = await db.findOne(sql`
      update notifications set is_email_pending = false
      where id = (
        select id from notifications where is_email_pending
        order by created_at limit 1 for update skip locked)
      returning title, body, (select email from users where id = user_id)`);
    if (!notification) return false;
    if (!notification.email) return true;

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
      // A permanent rejection must not block the e-mails queued behind it.
      if (!isRecipientRejected(error)) throw error;
      logger.warn({ error }, 'SMTP server rejected a recipient');
    }
    return true;
  });
}

export async function sendNotificationEmails(context) {
  const institute = await getInstitute(context);
  for (let sentCount = 0; sentCount < EMAILS_PER_JOB; sentCount++) {
    if (!(await sendNextEmail(context, institute))) return;
  }
  await enqueueJob(context, 'sendNotificationEmails', {});
}
