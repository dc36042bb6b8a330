import { range } from 'es-toolkit/math';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  createGroup,
  createParticipant,
  getResult,
  takeTest,
} from '../support/exams.js';
import { createLinkedParent, createStudentInBatch, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();
let batch, teacher, student, thirdMember, exam, group;

const getLeaderboard = (user) => user.api.get(`/groups/${group.id}/tests/${exam.id}/leaderboard`);

// Two of the group's three members have submitted.
beforeEach(async () => {
  ({ batch, teacher, student, exam } = await createBatchWithTest(server));
  const secondMember = await createParticipant(server, exam, 'Kabir Khan', ANSWERS_SCORING[12]);
  thirdMember = await createStudentInBatch(server, batch, { name: 'Zoya Nair' });
  group = await createGroup(teacher, batch, [student, secondMember, thirdMember]);
  await takeTest(student, exam, ANSWERS_SCORING[7]);
});

describe('with two attempts', () => {
  test('the comparison has no figures, whoever else in the batch submits', async () => {
    await createParticipant(server, exam, 'Dev Patel', ANSWERS_SCORING[4]);
    const { groups } = await getResult(student, exam);
    expect(groups).toEqual([{ id: group.id, name: 'Team Raman', average: null, top: null }]);
  });

  test('the leaderboard is empty', async () => {
    expect((await getLeaderboard(student).expect(200)).body.items).toEqual([]);
  });

  test('a member who has yet to submit has no leaderboard', async () => {
    await getLeaderboard(thirdMember).expect(404);
  });
});

describe('with three attempts', () => {
  beforeEach(() => takeTest(thirdMember, exam, ANSWERS_SCORING[8]));

  test('the comparison has the average and the top score', async () => {
    expect((await getResult(student, exam)).groups).toMatchObject([{ average: 9, top: 12 }]);
  });

  test('the leaderboard ranks the members', async () => {
    expect((await getLeaderboard(student)).body.items).toMatchObject([
      { rank: 1, name: 'Kabir Khan', isOwn: false },
      { rank: 2, name: 'Zoya Nair', isOwn: false },
      { rank: 3, name: 'Asha Verma', isOwn: true },
    ]);
  });

  test('a classmate outside the group has no leaderboard', async () => {
    const classmate = await createParticipant(server, exam, 'Dev Patel', ANSWERS_SCORING[4]);
    await getLeaderboard(classmate).expect(404);
  });

  test('a parent gets the figures without answers or another child’s name', async () => {
    const parent = await createLinkedParent(server, student);
    const { body, text } = await parent.api.get(`/students/${student.id}/performance`);
    expect(body.items[0].groups).toMatchObject([{ average: 9, top: 12 }]);
    expect(text).not.toMatch(/Kabir|Zoya|"answers?"/);
  });
});

describe('managing groups', () => {
  const postGroup = (input) => teacher.api.post(`/batches/${batch.id}/groups`).send(input);
  const splitBatch = (groupCount) =>
    teacher.api.post(`/batches/${batch.id}/groups/split`).send({ groupCount });

  test('a student of another batch cannot be a member', async () => {
    const outsider = await createUser(server, 'student');
    await postGroup({ name: 'Team Bose', studentIds: [outsider.id] }).expect(400);
  });

  test('a name is used once in a batch', async () => {
    const { body } = await postGroup({ name: group.name, studentIds: [student.id] }).expect(400);
    expect(body.fields).toHaveProperty('name');
  });

  test('editing replaces the name and the members', async () => {
    const changes = { name: 'Team Bose', studentIds: [thirdMember.id] };
    const { body } = await teacher.api.put(`/groups/${group.id}`).send(changes).expect(200);
    expect(body).toMatchObject(changes);
  });

  test('a deleted group leaves its members’ lists', async () => {
    await teacher.api.delete(`/groups/${group.id}`).expect(204);
    expect((await student.api.get('/groups')).body.items).toEqual([]);
  });

  test('an even split makes groups whose sizes differ by at most one', async () => {
    await Promise.all(range(5).map(() => createStudentInBatch(server, batch)));
    const { body } = await splitBatch(3).expect(200);
    expect(body.items.map(({ studentIds }) => studentIds.length)).toEqual([3, 3, 2]);
  });

  test('simultaneous splits leave each student in one group', async () => {
    await Promise.all([splitBatch(2).expect(200), splitBatch(2).expect(200)]);
    expect((await student.api.get('/groups')).body.items).toHaveLength(1);
  });

  test('a split into more groups than students is refused', async () => {
    await splitBatch(4).expect(400);
  });
});
