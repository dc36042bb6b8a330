import { formatPhoneNumber } from '@frontbench/rules/institute';
import { parsePhoneNumber } from '@frontbench/rules/phone';
import { sql } from '../../db/index.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { getInstitute } from '../institute.js';

/** The User record. It holds contact details, so it is for its owner and admins only. */
export const USER_COLUMNS = sql`
  users.id, users.role, users.name, users.phone, users.email, users.photo_url, users.created_at,
  users.deletion_requested_at, users.suspended_at, users.password_hash is not null as has_password`;

/** Adds `formattedPhone` for the app, which omits the large phone number metadata. */
export async function getUser(context, userId) {
  const user = await context.db.findOne(
    sql`select ${USER_COLUMNS} from users where id = ${userId}`,
  );
  if (!user) throw new NotFoundError('This account no longer exists.');
  const formattedPhone = user.phone && formatPhoneNumber(user.phone, await getInstitute(context));
  return { ...user, formattedPhone };
}

/** Returns the typed `text` in E.164, or throws a ValidationError for the field `phone`. */
export async function normalizePhone(context, text) {
  const { phoneCountry } = await getInstitute(context);
  const phone = parsePhoneNumber(text, phoneCountry);
  if (!phone) throw new ValidationError('Enter a valid phone number.', 'phone');
  return phone;
}

/**
 * Call it in the transaction that erases, suspends or demotes `userId`. Its row locks keep two
 * admins from removing each other concurrently.
 */
export async function assertNotLastAdmin({ db }, userId) {
  const adminIds = await db.findValues(sql`
    select id from users where role = 'admin' and suspended_at is null
    order by id for no key update`);
  if (adminIds.length === 1 && adminIds[0] === userId) {
    throw new ConflictError(
      'The institute needs at least one admin. Make someone else an admin first.',
      'last_admin',
    );
  }
}

/**
 * A FROM item with the row of users whose id is `idColumn`. OFFSET 0 keeps it one look-up per outer
 * row: for a large batch, a plain join would read every user.
 */
export function lookUpUser(idColumn) {
  return sql`lateral (select * from users where users.id = ${idColumn} offset 0)`;
}
