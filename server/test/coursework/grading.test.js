import { parseFileId } from '@frontbench/rules/files';
import { sql } from '../../db/index.js';
import { deleteCourseworkFiles } from '../../services/coursework/erasure.js';
import { createLinkedParent, createStudentInBatch } from '../support/factories.js';
import { createImage, createPdf, uploadFile, uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  listNotifications,
  readStoredImage,
  setUpSubmission,
  STROKES,
  submitFiles,
  submitPhoto,
} from './support.js';

const server = setUpTestServer();
let batch, teacher, student, assignment, submission, submissionPath;

beforeEach(async () => {
  ({ batch, teacher, student, assignment, submission, submissionPath } =
    await setUpSubmission(server));
});

function postGrade(grade) {
  return teacher.api.post(`${submissionPath}/grade`).send(grade);
}

describe('marks', () => {
  test.each([0, 12.25, 20])('%d is accepted', async (marks) => {
    await postGrade({ marks, comment: 'Neat.' }).expect(200);
    const { body } = await student.api.get(`/assignments/${assignment.id}`);
    expect(body.submission).toMatchObject({ status: 'graded', marks, comment: 'Neat.' });
  });

  test.each([-1, 20.01, 1.234, '5', null])('%j is refused', async (marks) => {
    const { body } = await postGrade({ marks }).expect(400);
    expect(body.fields).toHaveProperty('marks');
  });

  test('the database refuses marks above maxMarks', async () => {
    const update = sql`update submissions set status = 'graded', marks = 21 where id = ${submission.id}`;
    await expect(server.db.execute(update)).rejects.toThrow('check constraint');
  });

  test('each change writes one audit entry', async () => {
    for (const marks of [12, 12, 15]) await postGrade({ marks });
    const summaries = await server.db.findValues(
      sql`select summary from audit_entries where subject_user_id = ${student.id} order by id`,
    );
    expect(summaries).toEqual([
      'Assignment “Problem set”: from no marks to 12 / 20',
      'Assignment “Problem set”: from 12 / 20 to 15 / 20',
    ]);
  });

  test('a repeated grade notifies the student and their parent once', async () => {
    const parent = await createLinkedParent(server, student);
    await Promise.all([postGrade({ marks: 12 }), postGrade({ marks: 12 })]);

    const notifications = await listNotifications(server, student);
    expect(notifications.filter(({ body }) => body === '12 / 20')).toHaveLength(1);
    expect(await listNotifications(server, parent)).toMatchObject([
      { title: 'Asha Verma scored 12 / 20' },
    ]);
  });

  test('the reply names the next ungraded submission, wrapping around by name', async () => {
    const classmate = await createStudentInBatch(server, batch, { name: 'Aarav Sharma' });
    const nextSubmission = await submitPhoto(classmate, assignment);
    expect((await postGrade({ marks: 12 })).body.nextSubmissionId).toBe(nextSubmission.id);
  });
});

describe('a replaced submission', () => {
  test.each(['grade', 'return'])('refuses a %s of the earlier version', async (action) => {
    await submitPhoto(student, assignment);
    const { body } = await teacher.api
      .post(`${submissionPath}/${action}`)
      .send({ marks: 12, comment: 'Redo.', version: 1 })
      .expect(409);
    expect(body.code).toBe('submission_replaced');
  });

  test('refuses a grade with no version until the teacher views the new one', async () => {
    await teacher.api.get(submissionPath);
    await submitPhoto(student, assignment);

    await postGrade({ marks: 12 }).expect(409);
    await teacher.api.get(submissionPath);
    await postGrade({ marks: 12 }).expect(200);
  });

  test('lets exactly one of a concurrent grade and replacement succeed', async () => {
    const fileUrls = [await uploadImage(student)];
    const responses = await Promise.all([
      postGrade({ marks: 12, version: 1 }),
      submitFiles(student, assignment, fileUrls),
    ]);
    expect(responses.filter((response) => !response.ok)).toMatchObject([{ status: 409 }]);
  });
});

describe('drawing', () => {
  function putDrawing(fileUrl, strokes = STROKES) {
    return teacher.api
      .put(`${submissionPath}/marked-pages/${parseFileId(fileUrl)}`)
      .send({ strokes });
  }

  async function markPage(fileUrl = submission.fileUrls[0]) {
    return (await putDrawing(fileUrl).expect(200)).body.files[0].markedUrl;
  }

  test('marks a copy and keeps the original', async () => {
    const fileUrl = await uploadFile(student, await createImage(1600, 1200).toBuffer(), 'page.jpg');
    await submitFiles(student, assignment, [fileUrl]);

    const markedImage = await readStoredImage(teacher, await markPage(fileUrl));
    const originalImage = await readStoredImage(teacher, fileUrl);

    expect(markedImage.getPixel(0.5, 0.5)[0]).toBeGreaterThan(128);
    expect(originalImage.getPixel(0.5, 0.5)[0]).toBeLessThan(32);
  });

  test('is shown to the student only after grading', async () => {
    const markedUrl = await markPage();
    expect((await student.api.get(submissionPath)).body.files[0].markedUrl).toBeNull();

    await postGrade({ marks: 12 });

    expect((await student.api.get(submissionPath)).body.files[0].markedUrl).toBe(markedUrl);
    await student.api.get(markedUrl).expect(200);
  });

  test('survives a resubmission that keeps its page', async () => {
    const markedUrl = await markPage();
    await submitFiles(student, assignment, [...submission.fileUrls, await uploadImage(student)]);
    await teacher.api.get(markedUrl).expect(200);
  });

  test('is removed by saving no strokes', async () => {
    const markedUrl = await markPage();
    await putDrawing(submission.fileUrls[0], []).expect(200);
    await teacher.api.get(markedUrl).expect(404);
  });

  test('is erased with the student’s files', async () => {
    const markedUrl = await markPage();
    await deleteCourseworkFiles(server.context, student.id);
    await teacher.api.get(markedUrl).expect(404);
  });

  test('is refused on a PDF', async () => {
    const fileUrl = await uploadFile(student, await createPdf(), 'scan.pdf');
    await submitFiles(student, assignment, [fileUrl]);
    await putDrawing(fileUrl).expect(400);
  });

  test('is refused on a file outside the submission', async () => {
    await putDrawing(await uploadImage(teacher)).expect(400);
  });
});
