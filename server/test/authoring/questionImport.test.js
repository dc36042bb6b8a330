import { MAX_IMPORT_BYTES } from '@frontbench/rules/imports';
import writeExcelFile from 'write-excel-file/node';
import { createUser } from '../support/factories.js';
import { createImage, createPdf } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const HEADER = 'Question,A,B,C,Answer,Marks,Negative marks';
const AIKEN = 'बल का मात्रक?\nA. Joule\nB. Newton\nANSWER: B\n';
const GIFT = 'बल का मात्रक? {~Joule =Newton}\n';

let teacher;
beforeAll(async () => {
  teacher = await createUser(server, 'teacher');
});

function postFile(content, fileName = 'questions.txt', user = teacher) {
  return user.api.post('/questions/import').attach('file', Buffer.from(content), fileName);
}

const importFile = async (...file) => (await postFile(...file).expect(200)).body;
const importRow = (row) => importFile(`${HEADER}\n${row}`, 'questions.csv');
const matchProblem = (line, text) => ({ line, message: expect.stringContaining(text) });

test('reads the same question from all four formats', async () => {
  const rows = [
    ['Question', 'A', 'B', 'Answer'],
    ['बल का मात्रक?', 'Joule', 'Newton', 'B'],
  ];
  const files = [rows.join('\n'), await writeExcelFile(rows).toBuffer(), AIKEN, GIFT];
  const question = {
    text: 'बल का मात्रक?',
    options: ['Joule', 'Newton'],
    correctIndex: 1,
    marks: 1,
    negativeMarks: 0,
  };

  const results = await Promise.all(files.map((content) => importFile(content)));

  expect(results).toMatchObject(files.map(() => ({ questions: [question], problems: [] })));
});

describe('unread parts of a workbook', () => {
  const ROWS = [
    ['Unit test'],
    ['Question', 'A', 'B', 'Answer'],
    ['Which circuit is shown?', 'Series', 'Parallel', 'A'],
  ];

  async function importWithPicture(row) {
    const content = await createImage().toBuffer();
    const size = { width: 40, height: 30, dpi: 96 };
    const images = [{ content, contentType: 'image/jpeg', ...size, anchor: { row, column: 1 } }];
    return importFile(await writeExcelFile(ROWS, { images }).toBuffer());
  }

  test('a picture gives a warning with its line, and its question is kept', async () => {
    expect(await importWithPicture(3)).toMatchObject({
      questions: [{ text: 'Which circuit is shown?' }],
      problems: [{ ...matchProblem(3, 'picture'), isWarning: true }],
    });
  });

  test('a logo above the header gives no warning', async () => {
    expect((await importWithPicture(1)).problems).toEqual([]);
  });

  test('a worksheet without the header is named', async () => {
    const workbook = await writeExcelFile([
      { sheet: 'Physics', data: ROWS },
      { sheet: 'Chemistry', data: ROWS.slice(2) },
    ]).toBuffer();

    expect((await importFile(workbook)).problems).toMatchObject([{ sheet: 'Chemistry' }]);
  });
});

test('imports its own template without a problem', async () => {
  const { text } = await teacher.api.get('/questions/template').expect(200);

  expect(await importFile(text, 'template.csv')).toMatchObject({
    questions: [{ topic: 'Units' }, { options: ['$\\frac{1}{2}mv^2$', '$mv$'] }],
    problems: [],
  });
});

describe('sheets', () => {
  test.each(['b', '(B)', 'Option B', 'newton'])('reads the answer %s', async (answer) => {
    const { questions } = await importRow(`Unit?,Joule,Newton,,${answer}`);

    expect(questions[0].correctIndex).toBe(1);
  });

  test.each([
    ['-1', 1],
    ['"0,25"', 0.25],
    ['1/3', 0.3333],
    ['2.5E-01', 0.25],
    ['२', 2],
  ])('reads the negative marks %s', async (cell, expectedMarks) => {
    const { questions } = await importRow(`Unit?,Joule,Newton,,B,4,${cell}`);

    expect(questions[0].negativeMarks).toBe(expectedMarks);
  });

  test.each([
    [',x,y,,A', 'Question is empty'],
    ['Q,x,,z,A', 'Option B is empty'],
    ['Q,x,,,A', '2 to 6 options'],
    ['Q,x,y,,', 'answer is missing'],
    ['Q,x,y,,C', 'not one of the options'],
    ['Q,2,4,6,2', 'unclear'],
    ['Q,x,y,z,"A,C"', 'several correct options'],
    ['Q,x,y,,A,four', 'not a number'],
    ['Q,x,y,,A,2.5', 'whole number'],
  ])('leaves out the row %s and says why', async (row, reason) => {
    expect(await importRow(row)).toEqual({ questions: [], problems: [matchProblem(2, reason)] });
  });

  test('warns of a column that it does not read', async () => {
    const { problems } = await importFile('Question,A,B,G,Answer\nQ,x,y,z,A');

    expect(problems).toEqual([{ ...matchProblem(1, '“G”'), isWarning: true }]);
  });

  test('keeps a question with an invalid formula, and warns of it', async () => {
    expect(await importRow('Find $\\unknown$,x,y,,A')).toMatchObject({
      questions: [{ text: 'Find $\\unknown$' }],
      problems: [{ line: 2, isWarning: true }],
    });
  });
});

describe('Aiken', () => {
  test('reads lower case, brackets and questions with no empty line between them', async () => {
    const { questions } = await importFile(`Pick\n(a) x\nb) y\nanswer: a\n${AIKEN}`);

    expect(questions.map(({ correctIndex }) => correctIndex)).toEqual([0, 1]);
  });

  test('reads a question that starts like an option', async () => {
    const { questions } = await importFile('A. R. Rahman is a?\nA. Poet\nB. Composer\nANSWER: B');

    expect(questions[0].text).toBe('A. R. Rahman is a?');
  });

  test.each([
    ['no answer line', 'Pick\nA. x\nB. y\n\n', 'ANSWER: B'],
    ['no options', 'Physics paper\n\n', 'no options'],
  ])('reports text with %s and reads on', async (_description, text, reason) => {
    expect(await importFile(text + AIKEN)).toMatchObject({
      questions: [{ text: 'बल का मात्रक?' }],
      problems: [matchProblem(1, reason)],
    });
  });
});

describe('GIFT', () => {
  test.each([
    ['true or false', '::Sun:: It is cold.{F}', { options: ['True', 'False'], correctIndex: 1 }],
    ['a missing word', 'Ice is {=cold ~hot} to touch.', { text: 'Ice is _____ to touch.' }],
    ['a category', `// Export\n$CATEGORY: $course$/top/Units\n\n${GIFT}`, { topic: 'Units' }],
    ['general feedback', 'Q {=x ~y ####Because.}', { explanation: 'Because.' }],
    ['a penalty', 'Q {~%100%x ~%-25%y}', { correctIndex: 0, negativeMarks: 0.25 }],
    [
      'unescaped punctuation',
      'Solve: x = ? {=1:2 ~3}',
      { text: 'Solve: x = ?', options: ['1:2', '3'] },
    ],
    ['unescaped TeX', '$\\frac{a}{b} \\neq 1$ {T}', { text: '$\\frac{a}{b} \\neq 1$' }],
    ['Moodle’s TeX delimiters', '\\\\(x^\\{2\\}\\\\) {T}', { text: '$x^{2}$' }],
    ['HTML', '[html]<p>10<sup>5</sup> &gt; 9</p>{T}', { text: '10⁵ > 9' }],
  ])('reads %s', async (_description, text, expectedQuestion) => {
    expect(await importFile(text)).toMatchObject({ questions: [expectedQuestion], problems: [] });
  });

  test.each([
    ['Explain. {}', 'Essay'],
    ['Pi? {#3.14:0.01}', 'Numerical'],
    ['Match {=a -> 1 =b -> 2}', 'Matching'],
    ['Name it {=x =y}', 'Short-answer'],
    ['Pick two {~%50%x ~%50%y ~z}', 'several correct options'],
    ['Pick {~x ~y}', 'Mark the correct option'],
    ['Pick {=x ~y', 'could not be read'],
  ])('reports %s with its line and reads on', async (text, reason) => {
    const { questions, problems } = await importFile(`${GIFT}\n${text}\n\n${GIFT}`);

    expect(problems).toEqual([matchProblem(3, reason)]);
    expect(questions).toHaveLength(2);
  });
});

test.each([
  ['an empty file', () => '', 400],
  ['prose', () => 'Dear parents, the test is on Sunday.', 400],
  ['a PDF', createPdf, 400],
  ['more than 300 questions', () => AIKEN.repeat(301), 400],
  ['a file above the size limit', () => 'x'.repeat(MAX_IMPORT_BYTES + 1), 413],
])('refuses %s', async (_description, createContent, status) => {
  await postFile(await createContent()).expect(status);
});

test.each(['student', 'parent'])('refuses a %s', async (role) => {
  await postFile(AIKEN, 'questions.txt', await createUser(server, role)).expect(403);
});
