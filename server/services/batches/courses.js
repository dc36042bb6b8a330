import { randomUUID } from 'node:crypto';
import { STAFF_ROLES } from '@frontbench/rules/roles';
import { containsText, findPage, sql, withTransaction } from '../../db/index.js';
import { ForbiddenError, NotFoundError } from '../../errors.js';
import { assertRole, selectVisibleBatchIds } from '../access/index.js';
import { notifyRoles } from '../notifications/notify.js';

function selectCourses(user) {
  const hasOwnBatch = sql`exists (
    select from batches where course_id = courses.id and id in (${selectVisibleBatchIds(user)}))`;
  return sql`
    select id, title, description, updated_at, ${hasOwnBatch} as has_own_batch,
      case ${user.role}::text
        when 'admin' then true
        when 'teacher' then created_by is not distinct from ${user.id} or ${hasOwnBatch}
        else false
      end as can_edit
    from courses`;
}

export function listCourses({ db }, user, { search, ...page }) {
  const query = sql`${selectCourses(user)} where ${containsText(sql`title`, search)}`;
  return findPage(db, query, { ...page, orderBy: ['title', 'id'] });
}

export async function getCourse({ db }, user, courseId) {
  const course = await db.findOne(sql`${selectCourses(user)} where id = ${courseId}`);
  if (!course) throw new NotFoundError('This course is no longer available.');
  return course;
}

/** If `id` is already stored, returns that course and changes nothing. */
export function createCourse(context, user, { id = randomUUID(), title, description }) {
  assertRole(user, ...STAFF_ROLES);
  return withTransaction(context, async (transaction) => {
    const isInserted = await transaction.db.hasRows(sql`
      insert into courses (id, title, description, created_by, updated_at)
      values (${id}, ${title}, ${description}, ${user.id}, ${context.clock.now()})
      on conflict (id) do nothing`);
    if (isInserted) {
      await notifyRoles(transaction, ['student'], {
        eventKey: `course:${id}`,
        kind: 'courses',
        title: `New course: ${title}`,
        body: description,
        target: { type: 'course', id },
      });
    }
    return getCourse(transaction, user, id);
  });
}

export async function updateCourse(context, user, courseId, { title, description }) {
  const { canEdit } = await getCourse(context, user, courseId);
  if (!canEdit) throw new ForbiddenError('Only a teacher of this course can edit it.');
  await context.db.execute(sql`
    update courses
    set title = ${title}, description = ${description}, updated_at = ${context.clock.now()}
    where id = ${courseId}`);
  return getCourse(context, user, courseId);
}
