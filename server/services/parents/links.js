import { addMilliseconds, DAY_MS, SECOND_MS } from '@frontbench/rules/dates';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@frontbench/rules/parents';
import { FAMILY_ROLES } from '@frontbench/rules/roles';
import { findPage, isUniqueViolation, sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError, RequestError, ValidationError } from '../../errors.js';
import { assertCanViewStudent, assertRole } from '../access/index.js';
import { enforceSharedLimit } from '../accounts/limits.js';
import { generateReadableCode } from '../secrets.js';
import { notifyLinkActive, notifyLinkRemoved, notifyLinkRequested } from './linkAlerts.js';

const MAX_OPEN_INVITES = 5;
const DOUBLE_TAP_INTERVAL_MS = 2 * SECOND_MS;

/** The links of `user`; an admin gets all. A parent learns the child's name only on approval. */
function selectLinks({ clock }, user) {
  return sql`
    select links.id, parent_id, student_id, status, invite_code, invite_expires_at,
      links.created_at, parents.name as parent_name, parents.photo_url as parent_photo_url,
      students.name as student_name, students.photo_url as student_photo_url
    from parent_links as links
    left join users as parents on parents.id = parent_id
    left join users as students
      on students.id = student_id and (status = 'active' or ${user.role !== 'parent'})
    where (${user.role === 'admin'} or parent_id = ${user.id} or student_id = ${user.id})
      and (parent_id is not null or invite_expires_at > ${clock.now()})`;
}

async function getLink(context, user, linkId) {
  const link = await context.db.findOne(
    sql`${selectLinks(context, user)} and links.id = ${linkId}`,
  );
  if (!link) throw new NotFoundError('This link is no longer available.');
  return link;
}

/** Serializes the changes to one link, and returns its current state. */
async function lockLink(transaction, user, linkId) {
  await transaction.db.execute(sql`select from parent_links where id = ${linkId} for update`);
  return getLink(transaction, user, linkId);
}

export function listLinks(context, user, page) {
  assertRole(user, ...FAMILY_ROLES);
  const orderBy = ['created_at', 'id'];
  return findPage(context.db, selectLinks(context, user), { ...page, orderBy });
}

/** A repeat within DOUBLE_TAP_INTERVAL_MS returns the same code. */
export async function issueInvite(context, user, { studentId = user.id }) {
  assertRole(user, 'student', 'admin');
  await assertCanViewStudent(context, user, studentId);
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    // The lock keeps concurrent requests within MAX_OPEN_INVITES.
    await transaction.db.execute(sql`select from users where id = ${studentId} for no key update`);
    const [recentLinkId] = await transaction.db.findValues(sql`
      select id from parent_links
      where student_id = ${studentId} and parent_id is null
        and created_at > ${addMilliseconds(now, -DOUBLE_TAP_INTERVAL_MS)}`);
    if (recentLinkId) return getLink(transaction, user, recentLinkId);

    const [linkId] = await transaction.db.findValues(sql`
      insert into parent_links (student_id, invite_code, invite_expires_at, created_at)
      select ${studentId}, ${generateReadableCode(INVITE_CODE_LENGTH)},
        ${addMilliseconds(now, INVITE_LIFETIME_DAYS * DAY_MS)}, ${now}
      where ${MAX_OPEN_INVITES} > (
        select count(*) from parent_links
        where student_id = ${studentId} and parent_id is null and invite_expires_at > ${now})
      returning id`);
    if (!linkId) {
      throw new ConflictError(`There are ${MAX_OPEN_INVITES} unused codes. Use or cancel one.`);
    }
    return getLink(transaction, user, linkId);
  });
}

/** A retry by the parent who used the code returns the same link. */
export async function claimInvite(context, user, { inviteCode }) {
  assertRole(user, 'parent');
  await enforceSharedLimit(context, 'inviteClaims', user.id);
  try {
    return await withTransaction(context, async (transaction) => {
      const [linkId] = await transaction.db.findValues(sql`
        update parent_links set parent_id = ${user.id}
        where invite_code = ${inviteCode} and invite_expires_at > ${context.clock.now()}
          and status = 'pending' and (parent_id is null or parent_id = ${user.id})
        returning id`);
      if (!linkId) {
        const message = 'Code not found. It may have expired or been used. Ask for a new one.';
        throw new RequestError(404, 'code_not_found', message, { inviteCode: message });
      }
      const link = await getLink(transaction, user, linkId);
      await notifyLinkRequested(transaction, link);
      return link;
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'parent_links_parent_id_student_id_key')) throw error;
    throw new ConflictError('You have already entered a code for this child.', 'already_linked');
  }
}

export function approveLink(context, user, linkId) {
  return withTransaction(context, async (transaction) => {
    const link = await lockLink(transaction, user, linkId);
    assertRole(user, 'student', 'admin');
    if (!link.parentId) throw new ConflictError('No parent has entered this code yet.');
    await transaction.db.execute(
      sql`update parent_links set status = 'active' where id = ${linkId}`,
    );
    await notifyLinkActive(transaction, user, link);
    return { ...link, status: 'active' };
  });
}

/** An admin links a parent without a code or the student's approval. */
export async function linkParent(context, user, { parentId, studentId }) {
  assertRole(user, 'admin');
  return withTransaction(context, async (transaction) => {
    const [linkId] = await transaction.db.findValues(sql`
      insert into parent_links (parent_id, student_id, status, created_at)
      select parents.id, students.id, 'active', ${context.clock.now()}
      from users as parents, users as students
      where parents.id = ${parentId} and parents.role = 'parent'
        and students.id = ${studentId} and students.role = 'student'
      on conflict (parent_id, student_id) do update set status = 'active'
      returning id`);
    if (!linkId) throw new ValidationError('Choose one parent and one student.');
    const link = await getLink(transaction, user, linkId);
    await notifyLinkActive(transaction, user, link);
    return link;
  });
}

/** Cancels an invite, declines a request or ends an active link. */
export function removeLink(context, user, linkId) {
  return withTransaction(context, async (transaction) => {
    const link = await lockLink(transaction, user, linkId);
    await transaction.db.execute(sql`delete from parent_links where id = ${linkId}`);
    if (!link.parentId) return;
    // The parent's inbox holds the child's results, absences and fees.
    await transaction.db.execute(sql`
      delete from notifications
      where user_id = ${link.parentId} and subject_user_id = ${link.studentId}`);
    await notifyLinkRemoved(transaction, user, link);
  });
}

export async function deleteExpiredInvites({ db, clock }) {
  await db.execute(
    sql`delete from parent_links where parent_id is null and invite_expires_at < ${clock.now()}`,
  );
}
