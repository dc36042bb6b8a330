import { addDays, getDayStart } from '@frontbench/rules/dates';
import { empty, findPage, sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';

/** Newest first. `from` and `to` are inclusive dates in the institute's time zone. */
export async function listAuditEntries(context, { category, subjectUserId, from, to, ...page }) {
  const { timeZone } = await getInstitute(context);
  const query = sql`
    select entries.id, category, summary, entries.created_at, actor_id, subject_user_id,
      actors.name as actor_name, subjects.name as subject_name
    from audit_entries as entries
    left join users as actors on actors.id = actor_id
    left join users as subjects on subjects.id = subject_user_id
    where true
      ${category ? sql`and category = ${category}` : empty}
      ${subjectUserId ? sql`and subject_user_id = ${subjectUserId}` : empty}
      ${from ? sql`and entries.created_at >= ${getDayStart(from, timeZone)}` : empty}
      ${to ? sql`and entries.created_at < ${getDayStart(addDays(to, 1), timeZone)}` : empty}`;
  return findPage(context.db, query, { ...page, orderBy: ['created_at', 'id'], descending: true });
}
