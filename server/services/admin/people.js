import { randomUUID } from 'node:crypto';
import { CONTACT_LABELS } from '@frontbench/rules/office';
import { isStaff, ROLE_LABELS } from '@frontbench/rules/roles';
import { isUniqueViolation, sql, withTransaction } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { assertNotLastAdmin, getUser, normalizePhone, USER_COLUMNS } from '../accounts/users.js';
import { recordAuditEntry } from '../audit.js';
import { removeStudent } from '../batches/enrollments.js';
import { removeLink } from '../parents/links.js';
import { revokeUserTokens } from '../tokens.js';
import { canBeInvited, enqueueInvitation } from './invitations.js';

export function recordAccessChange(context, admin, subjectUserId, summary) {
  return recordAuditEntry(context, admin, { category: 'roles', subjectUserId, summary });
}

async function lockUser(transaction, userId) {
  await transaction.db.execute(sql`select from users where id = ${userId} for no key update`);
  return getUser(transaction, userId);
}

/** Only a student may lack contact details, since a linked parent can act for them. */
async function parseContactDetails(context, role, { phone, email }) {
  if (role === 'admin' && !email) {
    throw new ValidationError('An admin needs an e-mail address to sign in.', 'email');
  }
  if (role !== 'student' && !phone && !email) {
    throw new ValidationError('Enter a phone number or an e-mail address.', 'phone');
  }
  return { phone: phone && (await normalizePhone(context, phone)), email };
}

function rethrowContactConflict(error) {
  for (const [fieldName, label] of Object.entries(CONTACT_LABELS)) {
    if (isUniqueViolation(error, `users_${fieldName}_key`)) {
      throw new ValidationError(`Another account has this ${label}.`, fieldName);
    }
  }
  throw error;
}

/** A new teacher or admin is sent an invitation. If `id` is already stored, returns that user. */
export async function createPerson(context, admin, { id = randomUUID(), role, name, ...details }) {
  const { phone, email } = await parseContactDetails(context, role, details);
  return withTransaction(context, async (transaction) => {
    const isInserted = await transaction.db.hasRows(sql`
      insert into users (id, role, name, phone, email, created_at)
      values (${id}, ${role}, ${name}, ${phone}, ${email}, ${context.clock.now()})
      on conflict (id) do nothing`);
    if (!isInserted) return getUser(transaction, id);

    await recordAccessChange(transaction, admin, id, `Added with the role ${ROLE_LABELS[role]}`);
    const user = await getUser(transaction, id);
    if (canBeInvited(user)) await enqueueInvitation(transaction, id);
    return user;
  }).catch(rethrowContactConflict);
}

export function updatePerson(context, admin, userId, { name, ...details }) {
  return withTransaction(context, async (transaction) => {
    const previous = await lockUser(transaction, userId);
    const { phone, email } = await parseContactDetails(transaction, previous.role, details);
    // The owner of a mistyped address may have used it to set the password.
    const clearsPassword =
      Boolean(previous.email) && email !== previous.email && userId !== admin.id;
    const user = await transaction.db.findOne(sql`
      update users set name = ${name}, phone = ${phone}, email = ${email},
        password_hash = case when ${clearsPassword} then null else password_hash end
      where id = ${userId} returning ${USER_COLUMNS}`);

    for (const [fieldName, label] of Object.entries(CONTACT_LABELS)) {
      if (user[fieldName] === previous[fieldName]) continue;
      await recordAccessChange(transaction, admin, userId, `Changed the ${label}`);
      // The owner of a mistyped number or address may have signed in with it.
      if (previous[fieldName]) {
        await revokeUserTokens(transaction, userId, { exceptTokenId: admin.tokenId });
      }
    }
    if (email !== previous.email && canBeInvited(user))
      await enqueueInvitation(transaction, userId);
    return user;
  }).catch(rethrowContactConflict);
}

/** Ends the enrollments, parent links and teaching that do not carry over to `newRole`. */
async function endMemberships(transaction, admin, userId, newRole) {
  const { db } = transaction;
  const batchIds = await db.findValues(
    sql`select batch_id from batch_students where student_id = ${userId} order by batch_id`,
  );
  for (const batchId of batchIds) await removeStudent(transaction, admin, batchId, userId);

  const linkIds = await db.findValues(
    sql`select id from parent_links where student_id = ${userId} or parent_id = ${userId} order by id`,
  );
  for (const linkId of linkIds) await removeLink(transaction, admin, linkId);

  if (!isStaff({ role: newRole })) {
    await db.execute(sql`delete from batch_teachers where teacher_id = ${userId}`);
  }
}

export function changeRole(context, admin, userId, { role }) {
  return withTransaction(context, async (transaction) => {
    if (role !== 'admin') await assertNotLastAdmin(transaction, userId);
    const previous = await lockUser(transaction, userId);
    if (previous.role === role) return previous;
    await parseContactDetails(transaction, role, previous);

    await endMemberships(transaction, admin, userId, role);
    await transaction.db.execute(sql`
      update users set role = ${role}, is_former_student = is_former_student or role = 'student'
      where id = ${userId}`);
    await revokeUserTokens(transaction, userId);
    const summary = `Changed the role from ${ROLE_LABELS[previous.role]} to ${ROLE_LABELS[role]}`;
    await recordAccessChange(transaction, admin, userId, summary);

    const user = { ...previous, role };
    if (canBeInvited(user)) await enqueueInvitation(transaction, userId);
    return user;
  });
}

export function suspendPerson(context, admin, userId) {
  return withTransaction(context, async (transaction) => {
    await assertNotLastAdmin(transaction, userId);
    const isChanged = await transaction.db.hasRows(sql`
      update users set suspended_at = ${context.clock.now()}
      where id = ${userId} and suspended_at is null`);
    await revokeUserTokens(transaction, userId);
    if (isChanged) await recordAccessChange(transaction, admin, userId, 'Suspended the account');
    return getUser(transaction, userId);
  });
}

export function restorePerson(context, admin, userId) {
  return withTransaction(context, async (transaction) => {
    const isChanged = await transaction.db.hasRows(
      sql`update users set suspended_at = null where id = ${userId} and suspended_at is not null`,
    );
    if (isChanged) await recordAccessChange(transaction, admin, userId, 'Ended the suspension');
    return getUser(transaction, userId);
  });
}
