import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import sharp from 'sharp';
import { sql } from '../../db/index.js';
import { createBatchWithMembers } from '../support/factories.js';
import { uploadImage } from '../support/files.js';

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'black'];
export const STROKES = [
  {
    color: 'red',
    points: [
      [0, 0.5],
      [1, 0.5],
    ],
  },
];

// The stored quadrants, row by row, of a photo that displays as UPRIGHT_QUADRANTS under each tag.
const STORED_QUADRANT_INDEXES = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};
const QUADRANT_PIXELS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [0, 0, 0],
];

/** A JPEG that is `width` × `height` and has UPRIGHT_QUADRANTS once its EXIF tag is applied. */
export function createOrientedPhoto(orientation, width = 4000, height = 3000) {
  const pixels = STORED_QUADRANT_INDEXES[orientation].flatMap((index) => QUADRANT_PIXELS[index]);
  const storedSize = orientation <= 4 ? { width, height } : { width: height, height: width };
  return sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
    .resize({ ...storedSize, fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Downloads an image. `getPixel` takes fractions of its stored width and height. */
export async function readStoredImage(user, fileUrl) {
  const { body } = await user.api.get(fileUrl).expect(200);
  const { data, info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  function getPixel(x, y) {
    const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
    return [...data.subarray(offset, offset + 3)];
  }
  const getColorName = (x, y) =>
    UPRIGHT_QUADRANTS.at(getPixel(x, y).findIndex((value) => value > 128));
  const quadrants = [0.1, 0.9].flatMap((y) => [getColorName(0.1, y), getColorName(0.9, y)]);
  const { orientation } = await sharp(body).metadata();
  return { width, height, orientation, quadrants, getPixel };
}

export async function listNotifications(server, user) {
  await server.runJobs();
  return server.db.findAll(
    sql`select title, body, target from notifications where user_id = ${user.id} order by created_at`,
  );
}

/** A batch with an assignment of 20 marks that is due in three days. */
export async function setUpAssignment(server, overrides) {
  const members = await createBatchWithMembers(server);
  const dueAt = addMilliseconds(server.clock.now(), 3 * DAY_MS);
  const { body: assignment } = await members.teacher.api
    .post(`/batches/${members.batch.id}/assignments`)
    .send({
      title: 'Problem set',
      instructions: 'Show your steps.',
      dueAt,
      maxMarks: 20,
      ...overrides,
    })
    .expect(201);
  return { ...members, assignment };
}

export function submitFiles(student, assignment, fileUrls) {
  return student.api.post(`/assignments/${assignment.id}/submissions`).send({ fileUrls });
}

export async function submitPhoto(student, assignment) {
  const { body } = await submitFiles(student, assignment, [await uploadImage(student)]).expect(201);
  return body;
}

export async function setUpSubmission(server) {
  const fixture = await setUpAssignment(server);
  const submission = await submitPhoto(fixture.student, fixture.assignment);
  return { ...fixture, submission, submissionPath: `/submissions/${submission.id}` };
}

export async function askDoubt(student, batch, overrides) {
  const imageUrl = overrides?.imageUrl ?? (await uploadImage(student));
  const { body } = await student.api
    .post('/doubts')
    .send({ batchId: batch.id, imageUrl, ...overrides })
    .expect(201);
  return body;
}

export async function setUpDoubt(server, overrides) {
  const members = await createBatchWithMembers(server);
  const doubt = await askDoubt(members.student, members.batch, overrides);
  return { ...members, doubt, doubtPath: `/doubts/${doubt.id}` };
}
