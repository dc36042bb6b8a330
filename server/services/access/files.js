import { sql } from '../../db/index.js';
import * as accounts from './accounts.js';
import * as authoring from './authoring.js';
import * as coursework from './coursework.js';
import * as materials from './materials.js';
import * as parents from './parents.js';

// Maps an attachment's record type to `(context, user, recordId) => Promise<boolean>`.
const attachmentPolicies = {
  institute: async () => true,
  ...accounts.attachmentPolicies,
  ...authoring.attachmentPolicies,
  ...coursework.attachmentPolicies,
  ...materials.attachmentPolicies,
  ...parents.attachmentPolicies,
};

/** An attached file follows the policies of its records; an unattached one is its owner's alone. */
export async function canReadFile(context, user, file) {
  const attachments = await context.db.findAll(
    sql`select record_type, record_id from file_attachments where file_id = ${file.id}`,
  );
  if (attachments.length === 0) return file.ownerId === user.id;
  for (const { recordType, recordId } of attachments) {
    if (await attachmentPolicies[recordType](context, user, recordId)) return true;
  }
  return false;
}
