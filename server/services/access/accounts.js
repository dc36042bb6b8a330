import { isStaff } from '@frontbench/rules/roles';
import { sql } from '../../db/index.js';
import { canViewStudent, selectVisibleBatchIds } from './index.js';

/** True for the parent's children, including one who has yet to approve, and their teachers. */
function canSeeParent({ db }, user, parentId) {
  return db.hasRows(sql`
    select from parent_links
    where parent_id = ${parentId} and (
      student_id = ${user.id}
      or (${isStaff(user)} and status = 'active' and exists (
        select from batch_students
        where student_id = parent_links.student_id
          and batch_id in (${selectVisibleBatchIds(user)}))))`);
}

function isClassmate({ db }, user, studentId) {
  return db.hasRows(sql`
    select from batch_students
    where student_id = ${studentId} and batch_id in (${selectVisibleBatchIds(user)})`);
}

async function canSeeProfilePhoto(context, user, ownerId) {
  if (user.id === ownerId || user.role === 'admin') return true;
  const owner = await context.db.findOne(sql`select role from users where id = ${ownerId}`);
  if (!owner) return false;
  if (isStaff(owner)) return true;
  if (owner.role === 'parent') return canSeeParent(context, user, ownerId);
  return (await canViewStudent(context, user, ownerId)) || isClassmate(context, user, ownerId);
}

export const attachmentPolicies = { profilePhoto: canSeeProfilePhoto };
