import { buildFileUrl } from '@frontbench/rules/files';
import { ZipFile } from 'yazl';
import { sql } from '../../db/index.js';
import { markResultsSeen } from '../exams/performance.js';
import { getFileKey } from '../files/records.js';
import { getExportQueries } from './exportQueries.js';
import { enforceSharedLimit } from './limits.js';
import { getUser } from './users.js';

/** The directory equals the file's URL in data.json, and keeps files of one name apart. */
function getArchivePath({ id, name }) {
  const safeName = name.replace(/[/\\:*?"<>|]|^\./g, '_');
  return `${buildFileUrl(id).slice(1)}/${safeName}`;
}

/** Opens the stored object only when the archive reaches it, so memory use stays constant. */
function addStoredFile({ storage }, archive, file) {
  archive.addReadStreamLazy(getArchivePath(file), { compress: false }, (callback) => {
    storage.read(getFileKey(file.id)).then((readable) => {
      const closeFile = () => readable.destroy();
      archive.outputStream.once('close', closeFile);
      readable.once('close', () => archive.outputStream.off('close', closeFile));
      readable.once('error', callback);
      callback(null, readable);
      if (archive.outputStream.destroyed) closeFile();
    }, callback);
  });
}

/** Returns a ZIP stream of data.json and the user's uploads. */
export async function exportUserData(context, user) {
  const { db } = context;
  await enforceSharedLimit(context, 'dataExports', user.id);
  const data = { exportedAt: context.clock.now(), profile: await getUser(context, user.id) };
  for (const [section, query] of Object.entries(getExportQueries(user.id))) {
    data[section] = await db.findAll(query);
  }
  const testIds = data.testAttempts.map(({ testId }) => testId);
  await markResultsSeen(context, user.id, testIds);
  // An unattached file may be an interrupted upload, which has no stored object.
  const files = await db.findAll(sql`
    select id, name from files
    where owner_id = ${user.id} and exists (select from file_attachments where file_id = files.id)`);

  const archive = new ZipFile();
  archive.on('error', (error) => archive.outputStream.destroy(error));
  archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
  for (const file of files) addStoredFile(context, archive, file);
  archive.end();
  return archive.outputStream;
}
