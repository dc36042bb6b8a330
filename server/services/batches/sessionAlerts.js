import { addMilliseconds, formatDateTime, formatTime, MINUTE_MS } from '@frontbench/rules/dates';
import { EARLY_START_MIN } from '@frontbench/rules/sessions';
import { formatCount } from '@frontbench/rules/text';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyBatchStudents, notifyBatchTeachers } from '../notifications/notify.js';
import { selectSessions } from './sessions.js';

const CHANGE_TITLES = { added: 'New class', moved: 'Class moved', cancelled: 'Class cancelled' };

function buildAlert(session, eventName, title, body) {
  return {
    eventKey: `session-${eventName}:${session.id}:${session.revision}`,
    kind: 'classes',
    title: `${title}: ${session.title}`,
    body: `${session.courseTitle} · ${body}`,
    target: { type: 'session', id: session.id },
  };
}

/** Sends one alert for a change to `sessionCount` sessions, of which `session` is the first. */
export async function announceScheduleChange(context, changeName, session, sessionCount) {
  const { timeZone } = await getInstitute(context);
  const laterSessions = formatCount(sessionCount - 1, 'later class', 'later classes');
  const startTime = formatDateTime(session.startAt, timeZone);
  const body = sessionCount > 1 ? `${startTime}, and ${laterSessions}` : startTime;
  const alert = buildAlert(session, changeName, CHANGE_TITLES[changeName], body);
  await notifyBatchStudents(context, session.batchId, alert);
}

/** Covers only sessions that have yet to start, so that downtime causes no stale reminders. */
export async function sendSessionReminders(context) {
  const now = context.clock.now();
  const { timeZone } = await getInstitute(context);
  const sessions = await context.db.findAll(sql`
    ${selectSessions(null)}
    where status = 'scheduled' and cancelled_at is null and archived_at is null
      and start_at between ${now} and ${addMilliseconds(now, EARLY_START_MIN * MINUTE_MS)}`);

  for (const session of sessions) {
    const body = `Starts at ${formatTime(session.startAt, timeZone)}`;
    const alert = {
      ...buildAlert(session, 'reminder', 'Starting soon', body),
      // Keyed by start time instead of revision: a title edit must not repeat the reminder.
      eventKey: `session-reminder:${session.id}:${session.startAt.getTime()}`,
    };
    await notifyBatchStudents(context, session.batchId, alert);
    await notifyBatchTeachers(context, session.batchId, alert);
  }
}
