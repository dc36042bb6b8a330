import { STAFF_ROLES } from '@frontbench/rules/roles';
import { empty, findConcatenatedPage, findPage, sql } from '../../db/index.js';
import { getUser, USER_COLUMNS } from '../accounts/users.js';
import { canBeInvited } from './invitations.js';
import { partitionPersonSearch } from './personSearch.js';

const STATUS_FILTERS = {
  active: sql`and suspended_at is null`,
  suspended: sql`and suspended_at is not null`,
};

function buildRoleFilter(role) {
  if (!role) return empty;
  return role === 'staff' ? sql`and role = any(${STAFF_ROLES})` : sql`and role = ${role}`;
}

/** The `id` and `sort_name` of the people to list: one query for each section of the list. */
function buildKeyQueries({ search, role, status }) {
  const selectKeys = (sortName, condition) => sql`
    select id, ${sortName} as sort_name from users
    where ${condition} ${buildRoleFilter(role)} ${STATUS_FILTERS[status] ?? empty}`;
  if (!search) return [selectKeys(sql`lower(name)`, sql`true`)];
  const { isPrefixMatch, isOtherMatch } = partitionPersonSearch(search);
  return [
    selectKeys(sql`lower(name) collate "C"`, isPrefixMatch),
    selectKeys(sql`lower(name)`, isOtherMatch),
  ];
}

/** Alphabetical, except that the names that begin with `search` come first. */
export async function listPeople({ db }, { search, role, status, ...page }) {
  const queries = buildKeyQueries({ search, role, status });
  const { items, nextCursor } = await findConcatenatedPage(db, queries, {
    ...page,
    orderBy: ['sort_name', 'id'],
    detailQuery: sql`select ${USER_COLUMNS} from users where id = page.id`,
  });
  return { items: items.map((user) => ({ ...user, isInvited: canBeInvited(user) })), nextCursor };
}

/** The batches that `userId` teaches, is enrolled in or was removed from. */
function listPersonBatches({ db }, userId) {
  return db.findAll(sql`
    select batches.id, batches.name, courses.title as course_title, archived_at, joined_at, removed_at
    from (
      select batch_id, joined_at, removed_at from enrollments where student_id = ${userId}
      union all
      select batch_id, null, null from batch_teachers where teacher_id = ${userId}
    ) as memberships
    join batches on batches.id = batch_id join courses on courses.id = course_id
    order by coalesce(removed_at, archived_at) desc nulls first, courses.title, batches.name`);
}

/** The parents of a student, or the children of a parent. */
function listRelatives({ db }, userId) {
  return db.findAll(sql`
    select links.id as link_id, links.status as link_status, users.id, name, phone, email
    from parent_links as links
    join users on users.id = case when student_id = ${userId} then parent_id else student_id end
    where student_id = ${userId} or parent_id = ${userId}
    order by name, users.id`);
}

export async function getPerson(context, userId) {
  const user = await getUser(context, userId);
  return {
    ...user,
    isInvited: canBeInvited(user),
    batches: await listPersonBatches(context, userId),
    relatives: await listRelatives(context, userId),
  };
}

/** Oldest first, which is the order in which they are carried out. */
export function listDeletionRequests({ db }, page) {
  const query = sql`select ${USER_COLUMNS} from users where deletion_requested_at is not null`;
  return findPage(db, query, { ...page, orderBy: ['deletion_requested_at', 'id'] });
}
