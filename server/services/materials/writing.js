import { randomUUID } from 'node:crypto';
import { getMaterialFileLimits, listMaterialFileUrls } from '@frontbench/rules/materials';
import { joinDetails } from '@frontbench/rules/text';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertBatchTeacher } from '../access/index.js';
import { detachFiles, replaceAttachments } from '../files/attachments.js';
import { renderFormulae } from '../formulae/renderFormulae.js';
import { notifyBatchStudents } from '../notifications/notify.js';
import { getMaterial } from './reading.js';

const CONTENT_FIELDS = ['fileUrl', 'body', 'pictureUrls'];

function announceMaterial(context, { id, batchId, title, chapter, revision, courseTitle }) {
  return notifyBatchStudents(context, batchId, {
    eventKey: `material:${id}:${revision}`,
    kind: 'material',
    title: `${revision === 1 ? 'New' : 'Updated'} material: ${title}`,
    body: joinDetails(courseTitle, chapter),
    target: { type: 'material', id },
  });
}

/** Reuses the batch's spelling of `chapter`, so that a change of case starts no second chapter. */
function selectChapterName({ id, batchId, chapter }) {
  return sql`coalesce(
    (select chapter from materials
      where batch_id = ${batchId} and id <> ${id} and lower(chapter) = lower(${chapter}) limit 1),
    ${chapter})`;
}

function attachMaterialFiles(context, user, material) {
  const record = { type: 'material', id: material.id };
  const limits = getMaterialFileLimits(material.type);
  return replaceAttachments(context, user, record, listMaterialFileUrls(material), limits);
}

/** Inserts and announces `material`. Returns undefined if its id or its doubt is already stored. */
export async function insertMaterial(context, user, material) {
  const { id, batchId, title, type, fileUrl, body, pictureUrls = [], sourceDoubtId } = material;
  const { formulae } = await renderFormulae([body ?? '']);
  const now = context.clock.now();
  const isInserted = await context.db.hasRows(sql`
    insert into materials (
      id, batch_id, title, chapter, type, file_url, body, picture_urls, formulae, source_doubt_id,
      created_at, updated_at)
    values (
      ${id}, ${batchId}, ${title}, ${selectChapterName(material)}, ${type}, ${fileUrl}, ${body},
      ${pictureUrls}, ${formulae}, ${sourceDoubtId}, ${now}, ${now})
    on conflict do nothing`);
  if (!isInserted) return undefined;

  const storedMaterial = await getMaterial(context, user, id);
  await announceMaterial(context, storedMaterial);
  return storedMaterial;
}

export async function createMaterial(context, user, batchId, { id = randomUUID(), ...input }) {
  await assertBatchTeacher(context, user, batchId);
  return withTransaction(context, async (transaction) => {
    const material = await insertMaterial(transaction, user, { ...input, id, batchId });
    if (material) {
      await attachMaterialFiles(transaction, user, material);
      return material;
    }
    const isRepeatedRequest = await transaction.db.hasRows(sql`
      select from materials where id = ${id} and batch_id = ${batchId} and type = ${input.type}`);
    if (!isRepeatedRequest) throw new ConflictError('This id is already in use.');
    return updateMaterial(transaction, user, id, input);
  });
}

async function lockManagedMaterial(context, user, materialId) {
  await context.db.execute(sql`select from materials where id = ${materialId} for no key update`);
  const material = await getMaterial(context, user, materialId);
  await assertBatchTeacher(context, user, material.batchId);
  return material;
}

/** A change to the content marks the material as updated and notifies the batch. */
export function updateMaterial(context, user, materialId, changes) {
  return withTransaction(context, async (transaction) => {
    const previous = await lockManagedMaterial(transaction, user, materialId);
    const contentFields = previous.type === 'note' ? ['body', 'pictureUrls'] : ['fileUrl'];
    const material = { ...previous, ...pick(changes, ['title', 'chapter', ...contentFields]) };
    const hasNewContent = !isEqual(pick(material, CONTENT_FIELDS), pick(previous, CONTENT_FIELDS));

    await transaction.db.execute(sql`
      update materials set title = ${material.title}, chapter = ${selectChapterName(material)},
        updated_at = ${context.clock.now()}
      where id = ${materialId}`);
    if (hasNewContent) {
      await attachMaterialFiles(transaction, user, material);
      const { formulae } = await renderFormulae([material.body ?? '']);
      const revision = previous.revision + 1;
      await transaction.db.execute(sql`
        update materials set file_url = ${material.fileUrl}, body = ${material.body},
          picture_urls = ${material.pictureUrls}, formulae = ${formulae}, revision = ${revision}
        where id = ${materialId}`);
      await announceMaterial(transaction, { ...material, revision });
    }
    return getMaterial(transaction, user, materialId);
  });
}

/** Deletes the rows of `materials` that match the SQL `condition`, and detaches their files. */
export async function deleteMaterialsWhere(context, condition) {
  const ids = await context.db.findValues(
    sql`delete from materials where ${condition} returning id`,
  );
  await detachFiles(context, 'material', ids);
}

export function deleteMaterial(context, user, materialId) {
  return withTransaction(context, async (transaction) => {
    await lockManagedMaterial(transaction, user, materialId);
    await deleteMaterialsWhere(transaction, sql`id = ${materialId}`);
  });
}
