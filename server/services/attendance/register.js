import { containsText, findPage, sql, withTransaction } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { lookUpUser } from '../accounts/users.js';
import { getTaughtSession } from '../classroom/admission.js';
import { markSessionHeld } from '../classroom/heldSessions.js';
import { scheduleAbsenceAlerts } from './absenceAlerts.js';

/** A page of the batch's students. `isPresent` is null for a student with no mark. */
export async function getRegister(context, user, sessionId, { search, ...page }) {
  const { batchId } = await getTaughtSession(context, user, sessionId);
  // Materialized, so that the planner cannot read each student's whole attendance instead.
  const counts = await context.db.findOne(sql`
    with marks as materialized (
      select student_id, is_present from attendance where session_id = ${sessionId})
    select count(*) as student_count, count(is_present) as marked_count,
      count(*) filter (where is_present) as present_count
    from batch_students left join marks using (student_id) where batch_id = ${batchId}`);
  const entries = sql`
    select users.id, name, photo_url, is_present, connected_seconds, marked_at
    from batch_students cross join ${lookUpUser(sql`student_id`)} as users
    left join attendance on attendance.student_id = users.id and session_id = ${sessionId}
    where batch_id = ${batchId} and ${containsText(sql`name`, search)}`;
  const entryPage = await findPage(context.db, entries, { ...page, orderBy: ['name', 'id'] });
  return { ...entryPage, ...counts };
}

/** Applies `marks`. The first save of a register marks every other student as present. */
export async function saveRegister(context, user, sessionId, { marks }) {
  const { batchId } = await getTaughtSession(context, user, sessionId);
  const presenceById = new Map(marks.map(({ studentId, isPresent }) => [studentId, isPresent]));
  const now = context.clock.now();

  await withTransaction(context, async (transaction) => {
    await markSessionHeld(transaction, sessionId);
    await transaction.db.execute(sql`
      insert into attendance (session_id, student_id, is_present, marked_at)
      select ${sessionId}, student_id, true, ${now} from batch_students
      where batch_id = ${batchId} and not exists (
        select from attendance join batch_students using (student_id)
        where session_id = ${sessionId} and batch_id = ${batchId})`);

    const savedCount = await transaction.db.execute(sql`
      insert into attendance (session_id, student_id, is_present, marked_at)
      select ${sessionId}, student_id, is_present, ${now}
      from unnest(${[...presenceById.keys()]}::uuid[], ${[...presenceById.values()]}::boolean[])
        as marks (student_id, is_present)
      join batch_students using (student_id)
      where batch_id = ${batchId}
      on conflict (session_id, student_id) do update
        set is_present = excluded.is_present, marked_at = excluded.marked_at`);
    if (savedCount < presenceById.size) {
      throw new ValidationError('One of these students is no longer in the batch.', 'marks');
    }
    await scheduleAbsenceAlerts(transaction, sessionId);
  });
}
