import { sql } from '../../db/index.js';
import { matchesPersonSearch } from '../admin/directory.js';

/** A condition on `student_id`, by the student's name, phone or e-mail address. */
export function matchesStudentSearch(search) {
  if (!search) return sql`true`;
  return sql`student_id in (select id from users where ${matchesPersonSearch(search)})`;
}
