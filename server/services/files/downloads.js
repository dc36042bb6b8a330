import { buildFileUrl, parseFileId } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';
import { NotFoundError } from '../../errors.js';
import { canReadFile } from '../access/files.js';
import { getInstitute } from '../institute.js';
import { signTicket, verifyTicket } from '../tickets.js';
import { getFileKey, getThumbnailKey } from './records.js';

const LINK_LIFETIME_SECONDS = 10 * 60;
const getTicketScope = (fileId) => `file:${fileId}`;

async function findFile({ db }, fileId) {
  const file = await db.findOne(sql`
    select id, owner_id, name, content_type, size, thumbnail_size from files where id = ${fileId}`);
  return file && { ...file, key: getFileKey(file.id) };
}

export async function getReadableFile(context, user, fileId) {
  const file = await findFile(context, fileId);
  if (!file || !(await canReadFile(context, user, file))) throw new NotFoundError();
  return file;
}

export async function getReadableThumbnail(context, user, fileId) {
  const { name, thumbnailSize } = await getReadableFile(context, user, fileId);
  if (!thumbnailSize) throw new NotFoundError('This file has no thumbnail.');
  return { key: getThumbnailKey(fileId), size: thumbnailSize, contentType: 'image/jpeg', name };
}

/** The logo is the only public file: the sign-in screen shows it. */
export async function getLogoFile(context) {
  const { logoUrl } = await getInstitute(context);
  const file = logoUrl && (await findFile(context, parseFileId(logoUrl)));
  if (!file) throw new NotFoundError('The institute has no logo.');
  return file;
}

export async function createFileLink(context, user, fileId) {
  await getReadableFile(context, user, fileId);
  const ticket = signTicket(context, user, getTicketScope(fileId), LINK_LIFETIME_SECONDS);
  return { url: `${context.settings.PUBLIC_URL}${buildFileUrl(fileId)}?ticket=${ticket}` };
}

export function verifyFileTicket(context, ticket, fileId) {
  return verifyTicket(context, ticket, getTicketScope(fileId));
}
