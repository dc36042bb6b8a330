import { sql } from '../../db/index.js';
import { matchesPersonSearch } from '../admin/personSearch.js';

// With more matches than this, filtering a list in its own order fills a page sooner.
const MAX_SELECTIVE_MATCHES = 600;

// OFFSET 0 keeps each EXISTS in this module one look-up per row, whatever the planner estimates.

/** Omits parents and staff, who would inflate the count, unless they have invoices as a student. */
function findMatchingStudentIds({ db }, search) {
  return db.findValues(sql`
    select id from users
    where ${matchesPersonSearch(search)}
      and (role = 'student' or exists (select from invoices where student_id = users.id offset 0))
    limit ${MAX_SELECTIVE_MATCHES + 1}`);
}

/** A condition on `student_id`, by the student's name, phone or e-mail address. */
export async function buildStudentFilter(context, search) {
  if (!search) return sql`true`;
  const studentIds = await findMatchingStudentIds(context, search);
  if (studentIds.length > MAX_SELECTIVE_MATCHES) {
    return sql`exists (
      select from users where users.id = student_id and ${matchesPersonSearch(search)} offset 0)`;
  }
  // The planner assumes that a subquery's array is short, so it looks up each student's invoices.
  return sql`student_id = any(array(select unnest(${studentIds}::uuid[])))`;
}
