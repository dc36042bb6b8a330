import { sql } from '../../db/index.js';
import { matchesPersonSearch, partitionPersonSearch } from '../admin/personSearch.js';

// With more matches than this, filtering a list in its own order fills a page sooner.
const MAX_SELECTIVE_MATCHES = 600;

function findMatchingStudentIds({ db }, search) {
  const { isPrefixMatch, isOtherMatch } = partitionPersonSearch(search);
  const selectIds = (condition) =>
    sql`select id from users where ${condition} and (role = 'student' or is_former_student)`;
  return db.findValues(sql`
    ${selectIds(isPrefixMatch)} union all ${selectIds(isOtherMatch)}
    limit ${MAX_SELECTIVE_MATCHES + 1}`);
}

/** A condition on `student_id`, by the student's name, phone or e-mail address. */
export async function buildStudentFilter(context, search) {
  if (!search) return sql`true`;
  const studentIds = await findMatchingStudentIds(context, search);
  if (studentIds.length > MAX_SELECTIVE_MATCHES) {
    // OFFSET 0 keeps this one look-up per row of the list, whatever the planner estimates.
    return sql`exists (
      select from users where users.id = student_id and ${matchesPersonSearch(search)} offset 0)`;
  }
  // The planner assumes that a subquery's array is short, so it looks up each student's invoices.
  return sql`student_id = any(array(select unnest(${studentIds}::uuid[])))`;
}
