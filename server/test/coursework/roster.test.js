import { DAY_MS } from '@frontbench/rules/dates';
import { parse } from 'csv-parse/sync';
import { createStudentInBatch } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { setUpSubmission, submitPhoto } from './support.js';

const server = setUpTestServer();
let teacher, assignmentPath;

beforeAll(async () => {
  const { batch, assignment, submissionPath, ...members } = await setUpSubmission(server);
  teacher = members.teacher;
  assignmentPath = `/assignments/${assignment.id}`;
  await teacher.api.post(`${submissionPath}/grade`).send({ marks: 17.5, comment: '=SUM(A1)' });
  await createStudentInBatch(server, batch, { name: 'Zoya Das' });
  server.clock.advance(4 * DAY_MS);
  await submitPhoto(await createStudentInBatch(server, batch, { name: 'Kabir Khan' }), assignment);
});

test.each([
  [{}, ['Asha Verma', 'Kabir Khan', 'Zoya Das']],
  [{ filter: 'graded' }, ['Asha Verma']],
  [{ filter: 'ungraded' }, ['Kabir Khan']],
  [{ filter: 'late' }, ['Kabir Khan']],
  [{ filter: 'missing' }, ['Zoya Das']],
  [{ search: 'khan' }, ['Kabir Khan']],
])('query %j lists %j', async (query, expectedNames) => {
  const { body } = await teacher.api.get(`${assignmentPath}/submissions`).query(query);
  expect(body.items.map((entry) => entry.studentName)).toEqual(expectedNames);
});

test('the assignment has a count for each filter', async () => {
  const { body } = await teacher.api.get(assignmentPath);
  expect(body.counts).toEqual({ all: 3, ungraded: 1, late: 1, missing: 1, returned: 0, graded: 1 });
});

test('the export has a row for each student, with formulae escaped', async () => {
  const { text } = await teacher.api.get(`${assignmentPath}/marks.csv`).expect(200);
  expect(parse(text, { columns: true, bom: true })).toMatchObject([
    {
      Student: 'Asha Verma',
      Status: 'Graded',
      Marks: '17.5',
      'Out of': '20',
      Comment: "'=SUM(A1)",
    },
    { Student: 'Kabir Khan', Status: 'Submitted', Late: 'Yes' },
    { Student: 'Zoya Das', Status: 'Missing', Marks: '' },
  ]);
});
