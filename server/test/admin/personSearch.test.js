import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { createInvoice, getBody, payAtOffice } from '../fees/support.js';
import { createUser, insertRows } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const PEOPLE = [
  { name: 'Aarav Sharma', phone: '+919876543210', email: 'aarav.2008@mail.example' },
  { name: 'Asha Shah', phone: '+919876543299', email: '9123456780@mail.example' },
  { name: 'Shalini Rao', phone: '+919123456780', email: 'rao_s@mail.example' },
  { name: 'shaurya D’Souza', phone: '+918000000000', email: 'dsouza@school.example' },
  { name: 'राहुल कुमार शर्मा', phone: '+917000000001', email: 'rahul@school.example' },
];
const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createUser(server, 'admin');
  await insertRows(
    server,
    'users',
    PEOPLE.map((person) => ({ ...person, role: 'parent' })),
  );
});

async function listAllNames(search, limit) {
  const names = [];
  let cursor;
  do {
    const page = await getBody(admin, '/users', { search, role: 'parent', limit, cursor });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

test.each([1, 2, 3, 50])(
  'names that begin with the search come first, %i a page',
  async (limit) => {
    expect(await listAllNames('sha', limit)).toEqual([
      'Shalini Rao',
      'shaurya D’Souza',
      'Aarav Sharma',
      'Asha Shah',
    ]);
  },
);

test('a fragment finds exactly the people whose name, phone or e-mail contains it', () => {
  const anyFragment = fc
    .tuple(fc.constantFrom(...PEOPLE.flatMap(Object.values)), fc.nat(12), fc.nat(20))
    .map(([text, start, length]) => text.slice(start, start + 3 + length).trim())
    // A shorter search matches the start of a word, and a phone number loses a leading + or 0.
    .filter((fragment) => fragment.length >= 3 && !/^[+0]/.test(fragment));

  return fc.assert(
    fc.asyncProperty(anyFragment, async (fragment) => {
      const expectedPeople = PEOPLE.filter((person) =>
        Object.values(person).some((text) => text.toLowerCase().includes(fragment.toLowerCase())),
      );
      const expectedNames = expectedPeople.map(({ name }) => name);
      expect((await listAllNames(fragment)).sort()).toEqual(expectedNames.sort());
    }),
  );
});

test("a search's cursor is refused by the list without a search", async () => {
  const { nextCursor } = await getBody(admin, '/users', { search: 'sha', limit: 3 });

  await admin.api.get('/users').query({ cursor: nextCursor }).expect(400);
});

describe.each([
  ['few', 0],
  ['many', 700],
])('with %s students of the same name', (label, namesakeCount) => {
  const name = `Kabir ${label}`;
  let invoice;

  beforeAll(async () => {
    const namesakes = range(namesakeCount).map(() => ({ role: 'student', name }));
    if (namesakeCount > 0) await insertRows(server, 'users', namesakes);
    const student = await createUser(server, 'student', { name });
    invoice = await createInvoice(admin, student);
    await payAtOffice(admin, invoice).expect(201);
    await payAtOffice(admin, await createInvoice(admin, await createUser(server, 'student')));
    await admin.api.put(`/users/${student.id}/role`).send({ role: 'teacher' }).expect(200);
  });

  test('the invoice of a student who became a teacher is found', async () => {
    const { items } = await getBody(admin, '/invoices', { search: name, status: 'all' });

    expect(items).toMatchObject([{ id: invoice.id }]);
  });

  test('their payment is found', async () => {
    const { items } = await getBody(admin, '/payments', { search: name });

    expect(items).toMatchObject([{ invoiceId: invoice.id }]);
  });
});
