import { DAY_MS } from '@frontbench/rules/dates';
import { MEGABYTE } from '@frontbench/rules/files';
import { range } from 'es-toolkit/math';
import { createStudentInBatch } from '../support/factories.js';
import { createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createOrientedPhoto,
  listNotifications,
  ORIENTATIONS,
  readStoredImage,
  setUpAssignment,
  setUpSubmission,
  submitFiles,
  submitPhoto,
  UPRIGHT_QUADRANTS,
} from './support.js';

const server = setUpTestServer();

async function uploadPdfs(student, names) {
  const pdf = await createPdf();
  return Promise.all(names.map((name) => uploadFile(student, pdf, name)));
}

test('files keep their order and their Hindi names', async () => {
  const { student, assignment } = await setUpAssignment(server);
  const fileUrls = await uploadPdfs(student, ['प्रश्न.pdf', 'उत्तर.pdf']);

  const { body } = await submitFiles(student, assignment, fileUrls).expect(201);

  expect(body).toMatchObject({
    status: 'submitted',
    fileUrls,
    files: [{ name: 'प्रश्न.pdf' }, { name: 'उत्तर.pdf' }],
  });
});

test.each([
  [2.99, false],
  [3.01, true],
])('after %d of 3 days by the server’s clock, late is %s', async (elapsedDays, expectedLate) => {
  const { student, assignment } = await setUpAssignment(server);
  server.clock.advance(elapsedDays * DAY_MS);
  expect((await submitPhoto(student, assignment)).late).toBe(expectedLate);
});

test('a file of exactly 10 MB is accepted', async () => {
  const { student, assignment } = await setUpAssignment(server);
  const fileUrl = await uploadFile(
    student,
    await createPdf({ byteCount: 10 * MEGABYTE }),
    'scan.pdf',
  );
  await submitFiles(student, assignment, [fileUrl]).expect(201);
});

test('a sixth file is refused by name', async () => {
  const { student, assignment } = await setUpAssignment(server);
  const fileUrls = await uploadPdfs(
    student,
    range(1, 7).map((number) => `${number}.pdf`),
  );

  const { body } = await submitFiles(student, assignment, fileUrls).expect(400);

  expect(body.message).toBe('“6.pdf” is over the limit. You can attach up to 5 files.');
});

test.each([[[]], [['https://example.test/a.pdf']], [undefined]])(
  'fileUrls %j is refused',
  async (fileUrls) => {
    const { student, assignment } = await setUpAssignment(server);
    await submitFiles(student, assignment, fileUrls).expect(400);
  },
);

test('another student’s upload is refused', async () => {
  const { student, batch, assignment } = await setUpAssignment(server);
  const classmate = await createStudentInBatch(server, batch);
  await submitFiles(student, assignment, [await uploadImage(classmate)]).expect(400);
});

test('concurrent identical requests submit once', async () => {
  const { student, assignment } = await setUpAssignment(server);
  const fileUrls = [await uploadImage(student)];

  const responses = await Promise.all(
    range(8).map(() => submitFiles(student, assignment, fileUrls).expect(201)),
  );

  for (const { body } of responses)
    expect(body).toMatchObject({ id: responses[0].body.id, version: 1 });
});

test('a retry after the due date leaves the submission on time', async () => {
  const { student, assignment, submission } = await setUpSubmission(server);
  server.clock.advance(4 * DAY_MS);
  expect((await submitFiles(student, assignment, submission.fileUrls)).body.late).toBe(false);
});

test('a replacement hides the earlier files from the teacher', async () => {
  const { student, teacher, assignment, submission } = await setUpSubmission(server);
  await submitPhoto(student, assignment);
  await teacher.api.get(submission.fileUrls[0]).expect(404);
});

test('graded work cannot be replaced', async () => {
  const { student, teacher, assignment, submissionPath } = await setUpSubmission(server);
  await teacher.api.post(`${submissionPath}/grade`).send({ marks: 12 });
  await submitFiles(student, assignment, [await uploadImage(student)]).expect(409);
});

test('resubmitting returned work notifies the teacher', async () => {
  const { student, teacher, assignment, submissionPath } = await setUpSubmission(server);
  await teacher.api.post(`${submissionPath}/return`).send({ comment: 'Redo Q2.' });

  const submission = await submitPhoto(student, assignment);

  expect(submission).toMatchObject({
    status: 'submitted',
    comment: null,
    previousComment: 'Redo Q2.',
  });
  expect(await listNotifications(server, teacher)).toMatchObject([
    { target: { type: 'submission', id: submission.id } },
  ]);
});

test.each(ORIENTATIONS)(
  'a 4000 × 3000 photo with EXIF orientation %d is stored upright within 1600 px',
  async (orientation) => {
    const { student, teacher, assignment } = await setUpAssignment(server);
    const fileUrl = await uploadFile(student, await createOrientedPhoto(orientation), 'page.jpg');
    await submitFiles(student, assignment, [fileUrl]);

    expect(await readStoredImage(teacher, fileUrl)).toMatchObject({
      width: 1600,
      height: 1200,
      orientation: undefined,
      quadrants: UPRIGHT_QUADRANTS,
    });
  },
);
