import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createParticipant,
  startAttempt,
} from '../support/exams.js';
import { createStudentInBatch } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let teacher, exam;

const readReport = (path) => teacher.api.get(`/tests/${exam.id}/${path}`).expect(200);

beforeEach(async () => {
  const { batch, student, ...fixture } = await createBatchWithTest(server);
  ({ teacher, exam } = fixture);
  await createParticipant(server, exam, '=Dev', ANSWERS_SCORING[7]);
  await createParticipant(server, exam, 'Zoya', ANSWERS_SCORING[12]);
  await createParticipant(server, exam, 'Kabir', ANSWERS_SCORING[12]);
  await startAttempt(student, exam);
  await createStudentInBatch(server, batch, { name: 'Tara' });
});

describe('while the test is open', () => {
  test('the report counts who has submitted, is writing and has not started', async () => {
    const { body } = await readReport('report');
    expect(body).toMatchObject({ submittedCount: 3, runningCount: 1, notStartedCount: 1 });
  });

  test('the distribution puts full marks in the last tenth', async () => {
    const { body } = await readReport('report');
    expect(body.distribution).toEqual([0, 0, 0, 0, 0, 1, 0, 0, 0, 2]);
  });

  test('each question counts the choices of each option', async () => {
    const { body } = await readReport('questions');
    expect(body.items[2].optionCounts).toEqual([1, 0, 2]);
  });

  test('the students who have not submitted are listed', async () => {
    const { body } = await readReport('unsubmitted');
    expect(body.items.map(({ name }) => name)).toEqual(['Asha Verma', 'Tara']);
  });
});

describe('the rank list', () => {
  const listRanks = ({ items }) => items.map(({ rank, name }) => `${rank} ${name}`);

  beforeEach(() => teacher.api.post(`/tests/${exam.id}/close`).expect(200));

  test('ranks ties 1, 1, 3 and lists the earlier submission first', async () => {
    const { body } = await readReport('attempts');
    expect(listRanks(body)).toEqual(['1 Zoya', '1 Kabir', '3 =Dev', '4 Asha Verma']);
  });

  test('continues on the next page in the middle of a tie', async () => {
    const { body: firstPage } = await readReport('attempts?limit=1');
    const { body } = await readReport(`attempts?limit=1&cursor=${firstPage.nextCursor}`);
    expect(listRanks(body)).toEqual(['1 Kabir']);
  });

  test('exports as CSV, with names that a spreadsheet keeps as text', async () => {
    const { text } = await readReport('ranks.csv');
    expect(text).toContain("3,'=Dev,7,12,33.33,");
  });
});
