import { joinDetails } from '@frontbench/rules/text';
import { sql } from '../../db/index.js';
import { selectSessions } from '../batches/sessions.js';
import { notifyBatchStudents } from '../notifications/notify.js';

const STATUS_TITLES = { live: 'Live now', recorded: 'Recording ready' };

/** Tells the batch's students that the session is now live or recorded. */
export async function announceSessionStatus(context, sessionId) {
  const session = await context.db.findOne(
    sql`${selectSessions(null)} where sessions.id = ${sessionId}`,
  );
  await notifyBatchStudents(context, session.batchId, {
    eventKey: `session-${session.status}:${sessionId}`,
    kind: 'classes',
    title: `${STATUS_TITLES[session.status]}: ${session.title}`,
    body: joinDetails(session.courseTitle, session.batchName),
    target: { type: 'session', id: sessionId },
  });
}
