import { listMaterialFileUrls } from '@frontbench/rules/materials';
import { containsText, findPage, join, sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { assertBatchMember, selectVisibleBatchIds } from '../access/index.js';
import { describeFiles } from '../files/records.js';

const EXCERPT_LENGTH = 200;
const MAX_SUGGESTED_CHAPTERS = 200;

const MATERIAL_COLUMNS = sql`
  materials.id, materials.batch_id, title, chapter, type, file_url, materials.revision,
  materials.created_at, updated_at`;

/** "new" or "updated" until the student opens the current revision. Null for staff. */
function selectUnreadMark(user) {
  if (user.role !== 'student') return sql`null::text`;
  return sql`(
    select case
      when max(seen.revision) is null then 'new'
      when max(seen.revision) < materials.revision then 'updated' end
    from material_views as seen where user_id = ${user.id} and material_id = materials.id)`;
}

function selectChapters(batchId) {
  return sql`
    select chapter, min(created_at) as chapter_started_at
    from materials where batch_id = ${batchId} group by chapter`;
}

function matchesSearch(search) {
  const searchedText = sql`concat_ws(' ', title, chapter, body)`;
  const conditions = search.split(/\s+/).map((word) => containsText(searchedText, word));
  return join(conditions, ' and ');
}

/** Lists the newest chapter first. In a list, `body` is the start of the note. */
export async function listMaterials(context, user, batchId, { search, type, filter, ...page }) {
  await assertBatchMember(context, user, batchId);
  const unreadMark = selectUnreadMark(user);
  const query = sql`
    select ${MATERIAL_COLUMNS}, chapter_started_at, ${unreadMark} as unread_mark,
      substr(body, 1, ${EXCERPT_LENGTH}) as body
    from materials join (${selectChapters(batchId)}) as chapters using (chapter)
    where batch_id = ${batchId} and ${matchesSearch(search)}
      and (${type}::text is null or type = ${type})
      and (${filter === 'all'} or ${unreadMark} is not null)`;
  const { items, nextCursor } = await findPage(context.db, query, {
    ...page,
    orderBy: ['chapter_started_at', 'chapter', 'created_at', 'id'],
    descending: true,
  });

  const files = await describeFiles(context, items.flatMap(listMaterialFileUrls));
  const sizesByUrl = new Map(files.map(({ url, size }) => [url, size]));
  return {
    items: items.map(({ chapterStartedAt, ...item }) => ({
      ...item,
      fileSize: sizesByUrl.get(item.fileUrl) ?? null,
    })),
    nextCursor,
  };
}

export async function listChapters(context, user, batchId) {
  await assertBatchMember(context, user, batchId);
  const items = await context.db.findValues(sql`
    ${selectChapters(batchId)} having chapter <> ''
    order by chapter_started_at desc limit ${MAX_SUGGESTED_CHAPTERS}`);
  return { items, nextCursor: null };
}

/** `files` describes `fileUrl` and `pictureUrls`. */
export async function getMaterial(context, user, materialId) {
  const material = await context.db.findOne(sql`
    select ${MATERIAL_COLUMNS}, body, picture_urls, formulae, ${selectUnreadMark(user)} as unread_mark,
      (select courses.title from batches join courses on courses.id = course_id
        where batches.id = materials.batch_id) as course_title
    from materials where id = ${materialId} and batch_id in (${selectVisibleBatchIds(user)})`);
  if (!material) throw new NotFoundError('This material is no longer available.');
  return { ...material, files: await describeFiles(context, listMaterialFileUrls(material)) };
}

/** Omits each of `ids` that is deleted or that `user` may not see. */
export async function listRevisions({ db }, user, { ids }) {
  const items = await db.findAll(sql`
    select id, title, revision from materials
    where id = any(${ids}) and batch_id in (${selectVisibleBatchIds(user)})`);
  return { items, nextCursor: null };
}

export async function recordView({ db }, user, materialId, { revision }) {
  const rowCount = await db.execute(sql`
    insert into material_views (user_id, material_id, revision)
    select ${user.id}, id, least(revision, ${revision}) from materials
    where id = ${materialId} and batch_id in (${selectVisibleBatchIds(user)})
    for key share of materials
    on conflict (user_id, material_id)
      do update set revision = greatest(material_views.revision, excluded.revision)`);
  if (rowCount === 0) throw new NotFoundError();
}
