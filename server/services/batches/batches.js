import { randomUUID } from 'node:crypto';
import { JOIN_CODE_LENGTH } from '@frontbench/rules/batches';
import { isStaff, STAFF_ROLES } from '@frontbench/rules/roles';
import { containsText, findPage, sql, withTransaction } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertBatchTeacher, assertRole, selectVisibleBatchIds } from '../access/index.js';
import { notifyBatchStudents } from '../notifications/notify.js';
import { generateReadableCode } from '../secrets.js';
import { getCourse } from './courses.js';

function selectBatches(user) {
  return sql`
    select batches.id, course_id, batches.name, archived_at, courses.title as course_title,
      archived_at is not null as is_archived,
      case when ${isStaff(user)} then join_code end as join_code,
      array(select teacher_id from batch_teachers where batch_id = batches.id) as teacher_ids,
      array(
        select name from batch_teachers join users on users.id = teacher_id
        where batch_id = batches.id order by name) as teacher_names,
      (select count(*) from batch_students where batch_id = batches.id) as student_count
    from batches join courses on courses.id = course_id
    where batches.id in (${selectVisibleBatchIds(user)})`;
}

export function listBatches({ db }, user, { search, courseId, status, ...page }) {
  const query = sql`
    ${selectBatches(user)}
      and ${containsText(sql`courses.title || ' ' || batches.name`, search)}
      and (${courseId}::uuid is null or course_id = ${courseId})
      and (${!status} or (archived_at is null) = ${status === 'active'})`;
  return findPage(db, query, { ...page, orderBy: ['is_archived', 'course_title', 'name', 'id'] });
}

/** For a student, `studentIds` holds only their own id. */
export async function getBatch({ db }, user, batchId) {
  const batch = await db.findOne(sql`${selectBatches(user)} and batches.id = ${batchId}`);
  if (!batch) throw new NotFoundError('This batch is no longer available.');
  const studentIds = isStaff(user)
    ? await db.findValues(sql`select student_id from batch_students where batch_id = ${batchId}`)
    : [user.id];
  return { ...batch, studentIds };
}

async function generateUnusedJoinCode({ db }) {
  for (;;) {
    const joinCode = generateReadableCode(JOIN_CODE_LENGTH);
    if (!(await db.hasRows(sql`select from batches where join_code = ${joinCode}`)))
      return joinCode;
  }
}

/** If `id` is already stored, returns that batch and changes nothing. */
export async function createBatch(context, user, { id = randomUUID(), courseId, name }) {
  assertRole(user, ...STAFF_ROLES);
  await getCourse(context, user, courseId);
  const joinCode = await generateUnusedJoinCode(context);
  return withTransaction(context, async (transaction) => {
    const isInserted = await transaction.db.hasRows(sql`
      insert into batches (id, course_id, name, join_code, created_at)
      values (${id}, ${courseId}, ${name}, ${joinCode}, ${context.clock.now()})
      on conflict (id) do nothing`);
    if (isInserted && user.role === 'teacher') {
      await transaction.db.execute(
        sql`insert into batch_teachers (batch_id, teacher_id) values (${id}, ${user.id})`,
      );
    }
    return getBatch(transaction, user, id);
  });
}

export async function renameBatch(context, user, batchId, { name }) {
  await assertBatchTeacher(context, user, batchId);
  const batch = await getBatch(context, user, batchId);
  if (batch.name === name) return batch;

  await withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`update batches set name = ${name} where id = ${batchId}`);
    await notifyBatchStudents(transaction, batchId, {
      eventKey: `batch-renamed:${batchId}:${context.clock.now().getTime()}`,
      kind: 'courses',
      title: `${batch.courseTitle}: your batch has a new name`,
      body: `${batch.name} is now ${name}.`,
      target: { type: 'batch', id: batchId },
    });
  });
  return { ...batch, name };
}

async function setJoinCode(context, user, batchId, joinCode) {
  await assertBatchTeacher(context, user, batchId);
  await context.db.execute(sql`update batches set join_code = ${joinCode} where id = ${batchId}`);
  return getBatch(context, user, batchId);
}

export async function renewJoinCode(context, user, batchId) {
  return setJoinCode(context, user, batchId, await generateUnusedJoinCode(context));
}

export function closeJoinCode(context, user, batchId) {
  return setJoinCode(context, user, batchId, null);
}
