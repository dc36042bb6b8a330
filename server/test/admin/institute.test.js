import { createUser } from '../support/factories.js';
import { createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
const SETTINGS = {
  name: 'Everest Tuition',
  timeZone: 'Asia/Kathmandu',
  currency: 'NPR',
  phoneCountry: 'NP',
};
let admin;

beforeAll(async () => {
  admin = await createUser(server, 'admin');
});

const saveSettings = (changes) => admin.api.put('/institute').send({ ...SETTINGS, ...changes });
const saveLogo = (logoUrl) => admin.api.put('/institute/logo').send({ logoUrl });

test('saved settings are public', async () => {
  await saveSettings().expect(200);

  expect((await server.api.get('/institute')).body).toMatchObject(SETTINGS);
});

test.each([
  ['timeZone', '+05:30'],
  ['timeZone', 'Asia/Kota'],
  ['currency', 'RUPEE'],
  ['phoneCountry', 'XX'],
])('%s refuses %s', async (fieldName, value) => {
  const { body } = await saveSettings({ [fieldName]: value });

  expect(Object.keys(body.fields)).toEqual([fieldName]);
});

test('the currency is fixed once an invoice exists', async () => {
  const student = await createUser(server, 'student');
  const invoice = {
    studentId: student.id,
    description: 'Books',
    amountMinor: 5000,
    dueAt: server.clock.now(),
  };
  await admin.api.post('/invoices').send(invoice).expect(201);

  const { body } = await saveSettings({ currency: 'USD' });

  expect(Object.keys(body.fields)).toEqual(['currency']);
});

test('the logo is served without sign-in', async () => {
  await saveLogo(await uploadImage(admin)).expect(200);

  await server.api.get('/institute/logo').expect('Content-Type', 'image/jpeg');
});

test('a PDF is refused as the logo', async () => {
  await saveLogo(await uploadFile(admin, await createPdf(), 'logo.pdf')).expect(400);
});

test("another user's upload is refused as the logo", async () => {
  await saveLogo(await uploadImage(await createUser(server, 'student'))).expect(400);
});
