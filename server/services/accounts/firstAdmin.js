import { sql, withTransaction } from '../../db/index.js';
import { recordAuditEntry } from '../audit.js';
import { hashPassword } from './hashing.js';

/** Returns the new admin's id, or undefined if an account already has `email`. */
export async function createAdmin(context, { name, email, password }) {
  const passwordHash = await hashPassword(password);
  return withTransaction(context, async (transaction) => {
    const [userId] = await transaction.db.findValues(sql`
      insert into users (role, name, email, password_hash, created_at)
      values ('admin', ${name}, ${email}, ${passwordHash}, ${context.clock.now()})
      on conflict (email) do nothing
      returning id`);
    if (userId) {
      await recordAuditEntry(transaction, null, {
        category: 'roles',
        summary: 'Created an admin from the command line',
        subjectUserId: userId,
      });
    }
    return userId;
  });
}
