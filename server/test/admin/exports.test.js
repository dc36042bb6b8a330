import { parse } from 'csv-parse/sync';
import { createBatchWithMembers, createUser, insertRows } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertScores } from './records.js';

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createUser(server, 'admin');
});

async function exportRows(path, query) {
  const { text } = await admin.api.get(`/${path}.csv`).query(query).expect(200);
  return parse(text, { bom: true, columns: true });
}

test('a file starts with the byte order mark that makes Excel read UTF-8', async () => {
  expect((await admin.api.get('/users.csv')).text).toMatch(/^\uFEFFName,/);
});

test.each(['=1+1', '+SUM(A1)', '-2+3', '@home'])('the name %s stays text', async (name) => {
  await createUser(server, 'student', { name });

  expect(await exportRows('users', { search: name })).toMatchObject([{ Name: `'${name}` }]);
});

test('a phone number is spaced, so that Excel does not read it as a number', async () => {
  await createUser(server, 'student', { name: 'प्रिया', phone: '+919876543210' });

  expect(await exportRows('users', { search: 'प्रिया' })).toMatchObject([{ Phone: '098765 43210' }]);
});

test('an export has every page of the list', async () => {
  await insertRows(server, 'users', Array(1200).fill({ role: 'parent', name: 'Same Name' }));

  expect(await exportRows('users', { role: 'parent' })).toHaveLength(1200);
});

test("the audit log's dates and times are in the institute's zone", async () => {
  const times = ['2026-03-01T18:29:00Z', '2026-03-01T18:30:00Z', '2026-03-02T18:30:00Z'];
  await insertRows(
    server,
    'audit_entries',
    times.map((createdAt) => ({ category: 'money', summary: 'Refund', createdAt })),
  );

  const rows = await exportRows('audit-entries', { from: '2026-03-02', to: '2026-03-02' });

  expect(rows).toMatchObject([{ When: '2026-03-02 00:00' }]);
});

describe('each list', () => {
  let query;

  beforeAll(async () => {
    const { batch, student } = await createBatchWithMembers(server);
    query = { batchId: batch.id, studentId: student.id };
    await insertScores(server, batch, student, [90, 40]);
    await server.runTask('refreshConcerns');
    await student.api.post('/me/deletion');
    await admin.api
      .post('/announcements')
      .send({ batchId: batch.id, title: 'Holiday', body: 'No class.' });
  });

  test.each([
    ['enrollments', { Name: 'Asha Verma', Left: '' }],
    ['deletion-requests', { Name: 'Asha Verma' }],
    ['office/concerns', { Reasons: 'Scores fell from 90% to 40%' }],
    ['office/marks', { Marks: '40', 'Out of': '100' }],
    ['courses', { Course: 'Physics' }],
    ['batches', { Teachers: 'Meera Iyer', Students: '1' }],
    ['announcements', { Title: 'Holiday', Kind: 'General' }],
  ])('exports %s', async (path, expectedRow) => {
    const [firstRow] = await exportRows(path, query);

    expect(firstRow).toMatchObject(expectedRow);
  });
});
