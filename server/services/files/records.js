import { parseFileId } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';

export const FILE_COLUMNS = sql`
  '/files/' || files.id as url, files.name, files.content_type, files.size, files.width, files.height`;

// The two-character prefix keeps directories small on disk.
export const getFileKey = (fileId) => `files/${fileId.slice(0, 2)}/${fileId}`;
export const getThumbnailKey = (fileId) => `${getFileKey(fileId)}-thumbnail`;

/** Returns `{ url, name, contentType, size, width, height }` in the order of `fileUrls`. */
export function describeFiles({ db }, fileUrls) {
  return db.findAll(sql`
    select ${FILE_COLUMNS}
    from unnest(${fileUrls.map(parseFileId)}::uuid[]) with ordinality as requested (id, position)
    join files using (id)
    order by position`);
}
