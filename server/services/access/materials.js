import { sql } from '../../db/index.js';
import { selectVisibleBatchIds } from './index.js';

export const attachmentPolicies = {
  material: ({ db }, user, materialId) =>
    db.hasRows(sql`
      select from materials
      where id = ${materialId} and batch_id in (${selectVisibleBatchIds(user)})`),
};
