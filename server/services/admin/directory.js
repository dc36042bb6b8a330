import { STAFF_ROLES } from '@frontbench/rules/roles';
import { buildContainsPattern, empty, findPage, sql } from '../../db/index.js';
import { getUser, USER_COLUMNS } from '../accounts/users.js';
import { canBeInvited } from './invitations.js';

const PHONE_FRAGMENT_PATTERN = /^[+(]*\d[\d\s()-]{3,}$/;
// One or two letters form a trigram only at the start of a word.
const SHORT_SEARCH_PATTERN = /^[\p{L}\p{M}]{1,2}$/u;
const STATUS_FILTERS = {
  active: sql`and suspended_at is null`,
  suspended: sql`and suspended_at is not null`,
};

/** A condition on `users`. A phone number matches whatever its spacing or leading zeros. */
export function matchesPersonSearch(search) {
  if (!search) return sql`true`;
  const digits =
    PHONE_FRAGMENT_PATTERN.test(search) && search.replace(/\D/g, '').replace(/^0+/, '');
  const fragment = SHORT_SEARCH_PATTERN.test(search) ? ` ${search}` : digits || search;
  return sql`users.search_text like lower(${buildContainsPattern(fragment)})`;
}

function buildRoleFilter(role) {
  if (!role) return empty;
  return role === 'staff' ? sql`and role = any(${STAFF_ROLES})` : sql`and role = ${role}`;
}

export async function listPeople({ db }, { search, role, status, ...page }) {
  // The subquery reads only users_directory_index. The cursor can seek in that index only if both
  // of its columns come from the subquery.
  const query = sql`
    select ${USER_COLUMNS}, sort_name, matches.id as sort_id
    from (
      select id, lower(name) as sort_name from users
      where ${matchesPersonSearch(search)} ${buildRoleFilter(role)} ${STATUS_FILTERS[status] ?? empty}
    ) as matches
    join users using (id)`;
  const { items, nextCursor } = await findPage(db, query, {
    ...page,
    orderBy: ['sort_name', 'sort_id'],
  });
  return {
    items: items.map(({ sortName, sortId, ...user }) => ({
      ...user,
      isInvited: canBeInvited(user),
    })),
    nextCursor,
  };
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
