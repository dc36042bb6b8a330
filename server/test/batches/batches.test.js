import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let course, batch, teacher, student, outsider;

beforeEach(async () => {
  ({ course, batch, teacher, student } = await createBatchWithMembers(server));
  outsider = await createUser(server, 'student');
});

const joinWithCode = (user, joinCode) => user.api.post('/batches/join').send({ joinCode });

describe('creating', () => {
  test('the teacher who creates a batch teaches it', async () => {
    const response = await teacher.api.post('/batches').send({ courseId: course.id, name: 'Noon' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      teacherIds: [teacher.id],
      joinCode: expect.stringMatching(/^[A-Z2-9]{6}$/),
    });
  });

  test('a student cannot create a batch', async () => {
    const response = await student.api.post('/batches').send({ courseId: course.id, name: 'Noon' });

    expect(response.status).toBe(403);
  });

  test('a blank name is reported for its field', async () => {
    const response = await teacher.api.post('/batches').send({ courseId: course.id, name: ' ' });

    expect(response.body.fields).toEqual({ name: 'Enter a name.' });
  });

  test("a teacher cannot edit another teacher's course", async () => {
    const otherTeacher = await createUser(server, 'teacher');

    const response = await otherTeacher.api.put(`/courses/${course.id}`).send({ title: 'Mine' });

    expect(response.status).toBe(403);
  });
});

describe('joining', () => {
  test('ignores case and outer spaces in the code', async () => {
    await joinWithCode(outsider, ` ${batch.joinCode.toLowerCase()} `).expect(200);

    const { body } = await outsider.api.get('/batches');
    expect(body.items.map(({ id }) => id)).toEqual([batch.id]);
  });

  test('an unknown code gives "Code not found"', async () => {
    const response = await joinWithCode(outsider, '000000');

    expect([response.status, response.body.message]).toEqual([404, 'Code not found']);
  });

  test('joining twice makes one enrollment', async () => {
    const response = await joinWithCode(student, batch.joinCode);

    expect(response.body.studentCount).toBe(1);
  });

  test.each(['post', 'delete'])('the old code is invalid after %s of the code', async (method) => {
    await teacher.api[method](`/batches/${batch.id}/join-code`).expect(200);

    expect((await joinWithCode(outsider, batch.joinCode)).status).toBe(404);
  });
});

describe('a removed student', () => {
  beforeEach(() => teacher.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204));

  test('loses access at once', async () => {
    expect((await student.api.get(`/batches/${batch.id}`)).status).toBe(404);
  });

  test('cannot rejoin by code', async () => {
    expect((await joinWithCode(student, batch.joinCode)).status).toBe(403);
  });
});

describe('visibility', () => {
  test.each(['', '/sessions', '/students'])('non-members get 404 for the batch%s', async (path) => {
    const nonMembers = [
      outsider,
      await createUser(server, 'teacher'),
      await createLinkedParent(server, student),
    ];

    const responses = await Promise.all(
      nonMembers.map((user) => user.api.get(`/batches/${batch.id}${path}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test('a student does not receive the join code', async () => {
    const { body } = await student.api.get(`/batches/${batch.id}`);

    expect(body.joinCode).toBeNull();
  });

  test('the roster holds no contact details', async () => {
    const { body } = await teacher.api.get(`/batches/${batch.id}/students`);

    expect(Object.keys(body.items[0])).toEqual(['id', 'name', 'photoUrl', 'joinedAt']);
  });
});
