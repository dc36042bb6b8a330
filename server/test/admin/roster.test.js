import { jest } from '@jest/globals';
import fc from 'fast-check';
import writeXlsxFile from 'write-excel-file/node';
import { sql } from '../../db/index.js';
import { createUser, insertRow } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const HEADER = 'Name,Phone,E-mail,Batch,Parent name,Parent phone,Parent e-mail';
const ASHA = 'Asha Verma,9876543210,asha@test.example,Evening,Sunita Verma,9876500001';
const ROHAN = 'Rohan Verma,9876543211,,Evening,Sunita Verma,9876500001';
let admin, batch;

async function createBatch(courseTitle, name) {
  const course = await insertRow(server, 'courses', { title: courseTitle });
  return insertRow(server, 'batches', { courseId: course.id, name });
}

const deleteNonAdmins = () => server.db.execute(sql`delete from users where role <> 'admin'`);

beforeEach(async () => {
  await deleteNonAdmins();
  await server.db.execute(sql`delete from batches`);
  admin = await createUser(server, 'admin');
  batch = await createBatch('Physics', 'Evening');
});

afterEach(() => jest.restoreAllMocks());

const sendFile = (step, content) =>
  admin.api.post(`/roster/${step}`).attach('file', Buffer.from(content), 'roster.csv');

async function importLines(...lines) {
  return (await sendFile('import', [HEADER, ...lines].join('\n')).expect(200)).body;
}

function listStoredPeople() {
  return server.db.findAll(sql`
    select role, name, phone, email,
      array(select batch_id from batch_students where student_id = users.id order by 1) as batch_ids,
      array(select parent_id from parent_links where student_id = users.id order by 1) as parent_ids
    from users where role in ('student', 'parent') order by name, id`);
}

describe('importing', () => {
  test('creates the student, the enrollment and the parent', async () => {
    await importLines(ASHA);

    expect(await listStoredPeople()).toMatchObject([
      {
        role: 'student',
        phone: '+919876543210',
        batchIds: [batch.id],
        parentIds: [expect.any(String)],
      },
      { role: 'parent', name: 'Sunita Verma', phone: '+919876500001' },
    ]);
  });

  test('a preview saves nothing', async () => {
    await sendFile('preview', `${HEADER}\n${ASHA}`).expect(200);

    expect(await listStoredPeople()).toEqual([]);
  });

  test('a preview equals the report of the import', async () => {
    const preview = await sendFile('preview', [HEADER, ASHA, ROHAN].join('\n'));

    expect(await importLines(ASHA, ROHAN)).toEqual(preview.body);
  });

  test('simultaneous imports create each person once', async () => {
    await Promise.all([importLines(ASHA), importLines(ASHA)]);

    expect(await listStoredPeople()).toHaveLength(2);
  });

  test('a second import of any roster changes nothing', async () => {
    await createBatch('Chemistry', 'Morning');
    const phone = fc.constantFrom('', '9876500001', '9876500002', '9876500003', '9876500004');
    const email = fc.constantFrom('', '', 'first@test.example', 'second@test.example');
    const cells = fc.tuple(
      fc.constantFrom('Asha', 'Asha Verma', 'Rohan Verma'),
      phone,
      email,
      fc.constantFrom('', 'Evening', 'Morning'),
      fc.constantFrom('', 'Sunita', 'Imran'),
      phone,
      email,
    );

    await fc.assert(
      fc.asyncProperty(fc.array(cells.map(String), { minLength: 2 }), async (lines) => {
        await deleteNonAdmins();
        await importLines(...lines);
        const peopleAfterFirstImport = await listStoredPeople();

        await importLines(...lines);

        expect(await listStoredPeople()).toEqual(peopleAfterFirstImport);
      }),
    );
  });

  test('without an SMS gateway, a person who has only a phone number gets a note', async () => {
    jest.replaceProperty(server.context, 'sms', null);

    const { rows } = await importLines(ASHA);

    expect(rows[0].notes).toEqual(['Sunita Verma cannot sign in without an e-mail of their own.']);
  });

  test('the template has every column', async () => {
    expect((await admin.api.get('/roster/template.csv')).text.trim()).toBe(HEADER);
  });
});

describe('matching', () => {
  test('siblings share one parent', async () => {
    expect((await importLines(ASHA, ROHAN)).counts).toMatchObject({ created: 2, newParents: 1 });
  });

  test("siblings who give the parent's number as their own are separate students", async () => {
    await importLines('Asha,9876500001,,,,9876500001', 'Rohan,9876500001,,,Sunita,9876500001');

    expect(await listStoredPeople()).toMatchObject([
      { name: 'Asha', phone: null },
      { name: 'Rohan', phone: null },
      { name: 'Sunita', phone: '+919876500001' },
    ]);
  });

  test('a student on two rows joins both batches', async () => {
    await createBatch('Chemistry', 'Morning');

    const { counts } = await importLines(ASHA, 'asha verma,+91 98765 43210,,chemistry / MORNING,,');

    expect(counts).toMatchObject({ created: 1, matched: 1, enrollments: 2 });
  });

  test('a matched student keeps their details and gains the missing ones', async () => {
    await createUser(server, 'student', { name: 'Asha', email: 'asha@test.example' });

    await importLines(ASHA);

    expect((await listStoredPeople())[0]).toMatchObject({ name: 'Asha', phone: '+919876543210' });
  });

  test('siblings share a parent who has only an e-mail address', async () => {
    const { counts } = await importLines(
      'Asha,,,,Sunita,,sunita@test.example',
      'Rohan,,SUNITA@test.example,,Sunita,,sunita@test.example',
    );

    expect(counts).toMatchObject({ created: 2, newParents: 1 });
  });

  test('a matched parent gains a missing e-mail address', async () => {
    await importLines(ASHA);

    await importLines(`${ASHA},sunita@test.example`);

    expect((await listStoredPeople()).at(-1).email).toBe('sunita@test.example');
  });

  test('a parent matched under another name gains no e-mail address', async () => {
    await importLines(ASHA, 'Kabir,9876543212,,,Imran,9876500001,imran@test.example');

    expect((await listStoredPeople()).at(-1)).toMatchObject({ name: 'Sunita Verma', email: null });
  });

  test('a removed student is not readmitted', async () => {
    await importLines(ASHA);
    await server.db.execute(sql`update enrollments set removed_at = now()`);

    await importLines(ASHA);

    expect((await listStoredPeople())[0].batchIds).toEqual([]);
  });
});

describe('refusing', () => {
  test.each([
    ['Kabir,9.19E+11,,Evening,,', 'Excel turned this number into 9.19E+11'],
    ['Kabir,9876543212,,Evening,Imran,"9,19877E+11"', 'Parent phone: Excel turned'],
    ['Kabir,919877000000,,Evening,,', 'its last digits are lost'],
    ['Kabir,98765,,Evening,,', 'not a valid phone number'],
    ['Kabir,,kabir@,Evening,,', 'valid e-mail address'],
    [',9876543212,,Evening,,', 'Enter a name'],
    ['???? ???,9876543212,,Evening,,', 'Letters were lost'],
    ['Kabir,,,Evening,,', 'Give a phone number'],
    ['Kabir,9876543212,,Night,,', 'No batch is called “Night”'],
    ['Kabir,9876543210,,Evening,,', 'belongs to Asha Verma'],
    ['Kabir,9876500001,,Evening,,', 'who is not a student'],
    ['Kabir,9876543212,,Evening,Imran,9876543210', 'who is not a parent'],
    ['Kabir,9876543212,,Evening,,9876500002', 'Give the parent name'],
    ['Kabir,9876543212,,Evening,,,imran@test.example', 'Give the parent name'],
    ['Kabir,9876543212,,Evening,Imran,,asha@test.example', 'who is not a parent'],
    [
      'Khan, Kabir,9876543212,,Evening,Imran,9876500002,imran@test.example',
      'beyond the last column',
    ],
  ])('%s', async (line, expectedReason) => {
    const { rows } = await importLines(ASHA, line);

    expect(rows.filter(({ outcome }) => outcome === 'refused')).toMatchObject([
      { line: 3, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  test('a batch name that two courses share', async () => {
    await createBatch('Chemistry', 'Evening');

    expect((await importLines(ASHA)).rows[0].reason).toContain('“Chemistry - Evening”');
  });

  test("a name that two of the parent's children have", async () => {
    await importLines(ASHA, ROHAN);
    await server.db.execute(sql`update users set name = 'Asha Verma' where role = 'student'`);

    const { rows } = await importLines('Asha Verma,,,,,9876500001');

    expect(rows[0].reason).toContain('match two accounts');
  });

  test('a refused row creates no parent', async () => {
    await importLines('Kabir,9876543212,,Night,Imran,9876500002');

    expect(await listStoredPeople()).toEqual([]);
  });

  test.each([
    ['no header', ASHA],
    ['no rows', HEADER],
  ])('a file with %s', async (description, content) => {
    await sendFile('import', content).expect(400);
  });
});

describe('files as offices save them', () => {
  const EXPECTED_PEOPLE = [{ name: 'प्रिया चतुर्वेदी', phone: '+919876543210' }];

  test.each([
    ['a byte order mark', '\uFEFFName,Phone\r\nप्रिया चतुर्वेदी,9876543210\r\n'],
    ['semicolons', 'Name;Phone\nप्रिया चतुर्वेदी;98765 43210'],
    ['a title and blank rows', 'Admissions, 2027\n\nName,Phone\n,\nप्रिया चतुर्वेदी,09876543210\n,\n'],
    ['other labels', 'MOBILE NO.,student name\n+91-98765-43210,  प्रिया   चतुर्वेदी'],
    ['placeholders', 'Name,Phone,Email,Parent phone\nप्रिया चतुर्वेदी,9876543210.0,N/A,-'],
    ['a text marker', "Name,Phone\nप्रिया चतुर्वेदी,'919876543210"],
  ])('CSV with %s', async (description, content) => {
    await sendFile('import', content).expect(200);

    expect(await listStoredPeople()).toMatchObject(EXPECTED_PEOPLE);
  });

  test("CSV with a father's columns", async () => {
    const { body } = await sendFile(
      'import',
      "Name,Father's Name,Father Mobile No\nAsha,Anil,9876500001",
    );

    expect(body.counts.newParents).toBe(1);
  });

  test('a workbook with a number cell', async () => {
    const cells = [
      ['Name', 'Phone'],
      ['प्रिया चतुर्वेदी', 919876543210],
    ];

    await sendFile('import', await writeXlsxFile(cells).toBuffer()).expect(200);

    expect(await listStoredPeople()).toMatchObject(EXPECTED_PEOPLE);
  });
});
