import { jest } from '@jest/globals';
import { createUser } from '../../server/test/support/factories.js';
import { createPdf, uploadFile } from '../../server/test/support/files.js';
import { setUpTestServer } from '../../server/test/support/setUpTestServer.js';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

test('a full disk refuses an upload with its cause, and the retry succeeds once there is space', async () => {
  const student = await createUser(server, 'student');
  const pdf = await createPdf();
  jest.spyOn(server.context.storage, 'write').mockImplementationOnce(async (key, readable) => {
    await readable.toArray();
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  const refusal = await student.api.post('/files').attach('file', pdf, 'notes.pdf');
  const url = await uploadFile(student, pdf, 'notes.pdf');

  expect([refusal.status, refusal.body.code]).toEqual([507, 'storage_full']);
  expect((await student.api.get(url)).body.equals(pdf)).toBe(true);
});
