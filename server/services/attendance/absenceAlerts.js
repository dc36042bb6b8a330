import { addMilliseconds, DAY_MS, formatDateTime } from '@frontbench/rules/dates';
import { joinDetails } from '@frontbench/rules/text';
import { sql } from '../../db/index.js';
import { selectSessions } from '../batches/sessions.js';
import { getInstitute } from '../institute.js';
import { enqueueJob } from '../jobQueue.js';
import { notifyEach } from '../notifications/notify.js';

// Filling in the register of an older class alerts nobody.
const MAX_ALERT_AGE_MS = 7 * DAY_MS;

export function scheduleAbsenceAlerts(context, sessionId) {
  return enqueueJob(context, 'sendAbsenceAlerts', { sessionId });
}

/** Alerts each parent whose last alert about this class, if any, no longer matches the mark. */
export async function sendAbsenceAlerts(context, { sessionId }) {
  const { db, clock } = context;
  const session = await db.findOne(sql`${selectSessions(null)} where sessions.id = ${sessionId}`);
  if (!session) return;
  const isRecent = session.startAt > addMilliseconds(clock.now(), -MAX_ALERT_AGE_MS);
  const keyPrefix = `absence:${sessionId}:`;

  // A parent's alerts alternate between absent and corrected, so an odd count means "absent".
  // The count comes from the last key, because earlier alerts may have passed their retention.
  const recipients = await db.findAll(sql`
    select parent_id, student_id, users.name, is_present, alert_count
    from attendance join parent_links using (student_id) join users on users.id = student_id,
      lateral (
        select coalesce(max(split_part(event_key, ':', -1)::integer) + 1, 0) as alert_count
        from notifications
        where user_id = parent_id and starts_with(event_key, ${keyPrefix}::text || student_id)
      ) as alerts
    where session_id = ${sessionId} and parent_links.status = 'active'
      and case when alert_count % 2 = 1 then is_present
        else not is_present and (${isRecent} or alert_count > 0) end`);
  if (recipients.length === 0) return;

  const { timeZone } = await getInstitute(context);
  const startTime = formatDateTime(session.startAt, timeZone);
  await notifyEach(
    context,
    recipients.map(({ parentId, studentId, name, isPresent, alertCount }) => ({
      userId: parentId,
      subjectUserId: studentId,
      eventKey: `${keyPrefix}${studentId}:${alertCount}`,
      kind: 'attendance',
      title: isPresent ? `Correction: ${name} was present` : `${name} missed a class`,
      body: joinDetails(session.title, session.courseTitle, startTime),
      target: { type: 'attendance', id: studentId },
    })),
  );
}
