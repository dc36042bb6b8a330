import { DAY_MS, MINUTE_MS } from '@frontbench/rules/dates';
import { MAX_FILE_BYTES, parseFileId } from '@frontbench/rules/files';
import sharp from 'sharp';
import { attachFiles } from '../../services/files/attachments.js';
import { getFileKey } from '../../services/files/records.js';
import { revokeUserTokens } from '../../services/tokens.js';
import { createUser } from '../support/factories.js';
import { createImage, createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let student;

beforeEach(async () => {
  student = await createUser(server, 'student');
});

const postFile = (buffer, fileName) => student.api.post('/files').attach('file', buffer, fileName);

async function readImageMetadata(fileUrl) {
  const { body } = await student.api.get(fileUrl).expect(200);
  return sharp(body).metadata();
}

describe('POST /files', () => {
  test('keeps two Hindi file names distinct', async () => {
    const first = await postFile(await createPdf(), 'गति.pdf');
    const second = await postFile(await createPdf(), 'बल.pdf');

    expect([first.body.name, second.body.name]).toEqual(['गति.pdf', 'बल.pdf']);
    expect(first.body.url).not.toBe(second.body.url);
  });

  test('accepts a file of exactly the size limit', async () => {
    const response = await postFile(await createPdf({ byteCount: MAX_FILE_BYTES }), 'full.pdf');

    expect(response.status).toBe(201);
  });

  test('refuses one byte more, naming the file and the limit', async () => {
    const response = await postFile(await createPdf({ byteCount: MAX_FILE_BYTES + 1 }), 'big.pdf');

    expect(response.status).toBe(413);
    expect(response.body.message).toBe('“big.pdf” is too large. Each file can be up to 10 MB.');
  });

  test('detects the type from the content, not the name', async () => {
    const response = await postFile(Buffer.from('<script>alert(1)</script>'), 'notes.pdf');

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch('“notes.pdf” is not a PDF');
  });

  test('refuses an empty file', async () => {
    const response = await postFile(Buffer.alloc(0), 'blank.pdf');

    expect(response.body.message).toBe('“blank.pdf” is empty.');
  });

  test('refuses a truncated image', async () => {
    const image = await createImage(800, 600).toBuffer();

    const response = await postFile(image.subarray(0, image.length / 2), 'half.jpg');

    expect(response.body.message).toMatch('“half.jpg” is damaged');
  });

  test('strips EXIF data, GPS included', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 10/1 0/1' } };
    const url = await uploadFile(student, await createImage().withExif(exif).toBuffer(), 'a.jpg');

    expect((await readImageMetadata(url)).exif).toBeUndefined();
  });

  test('makes a thumbnail of an image', async () => {
    const url = await uploadFile(student, await createImage(1200, 900).toBuffer(), 'a.jpg');

    expect(await readImageMetadata(`${url}/thumbnail`)).toMatchObject({ width: 400, height: 300 });
  });
});

describe('GET /files/:id', () => {
  test('serves a byte range', async () => {
    const url = await uploadFile(student, await createPdf(), 'notes.pdf');

    const response = await student.api.get(url).set('Range', 'bytes=1-3');

    expect(response.status).toBe(206);
    expect(response.body.toString()).toBe('PDF');
  });

  test('hides an unattached upload from other users', async () => {
    const admin = await createUser(server, 'admin');

    const response = await admin.api.get(await uploadImage(student));

    expect(response.status).toBe(404);
  });
});

describe('a signed link', () => {
  let link;

  beforeEach(async () => {
    link = (await student.api.get(`${await uploadImage(student)}/link`)).body.url;
  });

  test('works without a bearer header', async () => {
    expect((await fetch(link)).status).toBe(200);
  });

  test('expires after ten minutes', async () => {
    server.clock.advance(11 * MINUTE_MS);

    expect((await fetch(link)).status).toBe(401);
  });

  test('stops working on sign-out', async () => {
    await revokeUserTokens(server.context, student.id);

    expect((await fetch(link)).status).toBe(401);
  });

  test('opens no other file', async () => {
    const otherUrl = await uploadImage(student);

    expect((await server.api.get(otherUrl + new URL(link).search)).status).toBe(401);
  });
});

describe('attachments', () => {
  const attachAs = (user, url) =>
    attachFiles(server.context, user, { type: 'institute', id: user.id }, [url]);

  async function runCleanupAfterEightDays() {
    server.clock.advance(8 * DAY_MS);
    await server.runTask('deleteUnattachedFiles');
    await server.runJobs();
  }

  test("refuses another user's upload", async () => {
    const otherStudent = await createUser(server, 'student');

    await expect(attachAs(otherStudent, await uploadImage(student))).rejects.toThrow('not found');
  });

  test('cleanup removes an upload that was never attached', async () => {
    const key = getFileKey(parseFileId(await uploadImage(student)));

    await runCleanupAfterEightDays();

    await expect(server.context.storage.read(key)).rejects.toThrow('ENOENT');
  });

  test('cleanup keeps an attached file', async () => {
    const url = await uploadImage(student);
    await attachAs(student, url);

    await runCleanupAfterEightDays();

    expect((await student.api.get(url)).status).toBe(200);
  });
});
