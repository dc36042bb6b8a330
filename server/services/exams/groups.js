import { isStaff } from '@frontbench/rules/roles';
import { shuffle } from 'es-toolkit/array';
import { findPage, isUniqueViolation, sql, withTransaction } from '../../db/index.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { assertBatchMember, assertBatchTeacher, selectVisibleBatchIds } from '../access/index.js';

/** Staff see every group of their batches. A student sees only the groups that they are in. */
function selectGroups(user) {
  const isOwnGroup = sql`
    peer_groups.id in (select group_id from peer_group_members where student_id = ${user.id})`;
  return sql`
    select peer_groups.id, batch_id, peer_groups.name, courses.title as course_title,
      array(
        select student_id from peer_group_members join batch_students using (student_id)
        where group_id = peer_groups.id and batch_students.batch_id = batches.id) as student_ids
    from peer_groups join batches on batches.id = batch_id join courses on courses.id = course_id
    where batch_id in (${selectVisibleBatchIds(user)}) and ${isStaff(user) ? sql`true` : isOwnGroup}`;
}

export function listGroups({ db }, user, page) {
  return findPage(db, selectGroups(user), { ...page, orderBy: ['course_title', 'name', 'id'] });
}

export async function listBatchGroups(context, user, batchId, page) {
  await assertBatchMember(context, user, batchId);
  const query = sql`${selectGroups(user)} and batch_id = ${batchId}`;
  return findPage(context.db, query, { ...page, orderBy: ['name'] });
}

export async function getGroup({ db }, user, groupId) {
  const group = await db.findOne(sql`${selectGroups(user)} and peer_groups.id = ${groupId}`);
  if (!group) throw new NotFoundError('This group is no longer available.');
  return group;
}

async function replaceMembers({ db }, group, studentIds) {
  await db.execute(sql`delete from peer_group_members where group_id = ${group.id}`);
  const memberCount = await db.execute(sql`
    insert into peer_group_members (group_id, student_id)
    select ${group.id}, student_id from batch_students
    where batch_id = ${group.batchId} and student_id = any(${studentIds})`);
  if (memberCount < new Set(studentIds).size) {
    throw new ValidationError('Choose only students of this batch.', 'studentIds');
  }
}

/** Runs `statement`, which inserts or updates one group, and sets that group's members. */
async function saveGroup(context, statement, studentIds) {
  try {
    return await withTransaction(context, async (transaction) => {
      const group = await transaction.db.findOne(sql`${statement} returning id, batch_id`);
      if (!group) throw new NotFoundError('This group is no longer available.');
      await replaceMembers(transaction, group, studentIds);
      return group.id;
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'peer_groups_name_unique')) throw error;
    throw new ValidationError('This batch already has a group with that name.', 'name');
  }
}

function insertGroup(context, batchId, { name, studentIds }) {
  const statement = sql`insert into peer_groups (batch_id, name) values (${batchId}, ${name})`;
  return saveGroup(context, statement, studentIds);
}

export async function createGroup(context, user, batchId, input) {
  await assertBatchTeacher(context, user, batchId);
  return getGroup(context, user, await insertGroup(context, batchId, input));
}

async function assertGroupTeacher(context, user, groupId) {
  const { batchId } = await getGroup(context, user, groupId);
  await assertBatchTeacher(context, user, batchId);
}

export async function updateGroup(context, user, groupId, { name, studentIds }) {
  await assertGroupTeacher(context, user, groupId);
  const statement = sql`update peer_groups set name = ${name} where id = ${groupId}`;
  await saveGroup(context, statement, studentIds);
  return getGroup(context, user, groupId);
}

export async function deleteGroup(context, user, groupId) {
  await assertGroupTeacher(context, user, groupId);
  await context.db.execute(sql`delete from peer_groups where id = ${groupId}`);
}

/** Replaces the batch's groups with `groupCount` random ones whose sizes differ by at most one. */
export async function splitBatchIntoGroups(context, user, batchId, { groupCount }) {
  await assertBatchTeacher(context, user, batchId);
  await withTransaction(context, async (transaction) => {
    const { db } = transaction;
    await db.execute(sql`select from batches where id = ${batchId} for no key update`);
    const shuffledIds = shuffle(
      await db.findValues(sql`select student_id from batch_students where batch_id = ${batchId}`),
    );
    if (groupCount > shuffledIds.length) {
      throw new ValidationError('There are not enough students for so many groups.', 'groupCount');
    }
    await db.execute(sql`delete from peer_groups where batch_id = ${batchId}`);
    for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
      // Padding makes the names sort in numeric order.
      const name = `Group ${String(groupIndex + 1).padStart(String(groupCount).length, '0')}`;
      const studentIds = shuffledIds.filter((_, index) => index % groupCount === groupIndex);
      await insertGroup(transaction, batchId, { name, studentIds });
    }
  });
  return listBatchGroups(context, user, batchId, { limit: groupCount });
}
