import { sql } from '../db/index.js';

/**
 * Appends to the audit log. `actor` is null for a background job. `summary` must hold no name or
 * contact detail: the affected person is `subjectUserId`, which erasure clears.
 */
export async function recordAuditEntry({ db, clock }, actor, { category, summary, subjectUserId }) {
  await db.execute(sql`
    insert into audit_entries (actor_id, subject_user_id, category, summary, created_at)
    values (${actor?.id}, ${subjectUserId}, ${category}, ${summary}, ${clock.now()})`);
}
