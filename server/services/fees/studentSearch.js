import { sql } from '../../db/index.js';
import { matchesPersonSearch } from '../admin/directory.js';

// With more matches than this, filtering a list in its own order fills a page sooner.
const MAX_SELECTIVE_MATCHES = 400;

/** A condition on `student_id`, by the student's name, phone or e-mail address. */
export async function buildStudentFilter({ db }, search) {
  if (!search) return sql`true`;
  const idQuery = sql`select id from users where ${matchesPersonSearch(search)}`;
  const userIds = await db.findValues(sql`${idQuery} limit ${MAX_SELECTIVE_MATCHES + 1}`);
  if (userIds.length > MAX_SELECTIVE_MATCHES) return sql`student_id in (${idQuery})`;
  // The planner assumes that a subquery's array is short, so it looks up each student's invoices.
  return sql`student_id = any(array(select unnest(${userIds}::uuid[])))`;
}
