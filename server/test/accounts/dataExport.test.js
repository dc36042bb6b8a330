import { strFromU8, unzipSync } from 'fflate';
import { createUser } from '../support/factories.js';
import { createImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createPeopleWithRecords } from './personalRecords.js';

const server = setUpTestServer();
let people;

beforeAll(async () => {
  people = await createPeopleWithRecords(server);
});

async function downloadExport(user) {
  const { body } = await user.api.get('/me/export').responseType('blob').expect(200);
  const { 'data.json': dataFile, ...files } = unzipSync(body);
  return { json: strFromU8(dataFile), filePaths: Object.keys(files) };
}

test('holds the user’s records', async () => {
  const { phone } = people.student;

  const { json } = await downloadExport(people.student);

  expect(JSON.parse(json)).toMatchObject({
    profile: { phone },
    attendance: [{ isPresent: true }],
    testAttempts: [{ test: 'Mock', score: 4 }],
    submissions: [{ assignment: 'Set 1' }],
    doubts: [{ note: phone }],
    payments: [{ amountMinor: 1000 }],
  });
});

test('holds the user’s photo, submission and doubt', async () => {
  const { filePaths } = await downloadExport(people.student);

  expect(filePaths).toHaveLength(3);
});

test('gives a parent neither the answers nor the contact details of their child', async () => {
  const { json } = await downloadExport(people.parent);

  expect(JSON.parse(json).testAttempts).toEqual([]);
  expect(json).not.toContain(people.student.phone);
});

test('keeps a file name with slashes inside its directory', async () => {
  const user = await createUser(server, 'student');
  const { body: file } = await user.api
    .post('/files')
    .field('name', '../मेरी फ़ोटो.jpg')
    .attach('file', await createImage().toBuffer(), 'photo.jpg');
  await user.api.patch('/me').send({ photoUrl: file.url });

  const { filePaths } = await downloadExport(user);

  expect(filePaths).toEqual([`${file.url.slice(1)}/_._मेरी फ़ोटो.jpg`]);
});
