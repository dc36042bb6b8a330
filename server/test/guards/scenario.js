import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { parseFileId } from '@frontbench/rules/files';
import { once } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { createVideo, postVideo } from '../classroom/recordingSupport.js';
import { createLiveSession } from '../classroom/support.js';
import { createInvoice, payAtOffice } from '../fees/support.js';
import {
  ANSWERS_SCORING,
  createGroup,
  createTest,
  startAttempt,
  takeTest,
} from '../support/exams.js';
import {
  createBatchWithMembers,
  createLinkedParent,
  createSession,
  createStudentInBatch,
  createUser,
  insertRow,
} from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { sql } from '../../db/index.js';

export const TOMORROW = addMilliseconds(new Date(), DAY_MS).toISOString();
export const getVideo = once(() => createVideo(1));

async function postRecord(user, path, input) {
  const { status, body } = await user.api.post(path).send(input);
  if (status >= 400) throw new Error(`POST ${path} failed: ${body.message}`);
  return body;
}

// Each builder creates one record of the scenario's batch or student.
const RECORD_BUILDERS = {
  photo: async ({ student }) => {
    const url = await uploadImage(student);
    return { url, id: parseFileId(url) };
  },
  submittedPhoto: async ({ get }) => (await get('submission')) && get('photo'),
  session: ({ server, batch }) => createSession(server, batch),
  liveSession: ({ server, batch }) => createLiveSession(server, batch),
  endedSession: ({ server, batch }) =>
    createSession(server, batch, { status: 'ended', startedAt: new Date(), endedAt: new Date() }),
  recordedSession: async ({ teacher, get }) =>
    (await postVideo(teacher, await get('endedSession'), await getVideo()).expect(201)).body,
  recording: async ({ server, get }) =>
    server.db.findOne(
      sql`select id from recordings where session_id = ${(await get('recordedSession')).id}`,
    ),
  announcement: ({ teacher, batch }) =>
    postRecord(teacher, '/announcements', { batchId: batch.id, title: 'News', body: 'Details' }),
  notification: ({ server, student, batch }) =>
    insertRow(server, 'notifications', {
      userId: student.id,
      eventKey: 'event',
      kind: 'courses',
      title: 'News',
      body: '',
      target: { type: 'batch', id: batch.id },
      showsAlert: true,
      isEmailPending: false,
      createdAt: new Date(),
    }),
  material: ({ teacher, batch }) =>
    postRecord(teacher, `/batches/${batch.id}/materials`, {
      title: 'Notes',
      type: 'note',
      body: 'Text',
    }),
  test: ({ server, batch }) => createTest(server, batch),
  attempt: async ({ student, get }) => startAttempt(student, await get('test')),
  closedTest: async ({ teacher, student, get }) => {
    const test = await get('test');
    await takeTest(student, test, ANSWERS_SCORING[7]);
    await postRecord(teacher, `/tests/${test.id}/close`);
    return test;
  },
  releasedTest: async ({ teacher, get }) => {
    const test = await get('closedTest');
    await postRecord(teacher, `/tests/${test.id}/release-key`);
    return test;
  },
  lateAttempt: async ({ server, get }) =>
    server.db.findOne(sql`
      update attempts set late_status = 'pending', late_answers = answers, late_arrived_at = now()
      where test_id = ${(await get('closedTest')).id} returning id`),
  firstIndex: () => ({ id: 0 }),
  notificationKind: () => ({ id: 'tests' }),
  group: ({ teacher, batch, student }) => createGroup(teacher, batch, [student]),
  assignment: ({ teacher, batch }) =>
    postRecord(teacher, `/batches/${batch.id}/assignments`, {
      title: 'Set',
      dueAt: TOMORROW,
      maxMarks: 10,
    }),
  submission: async ({ student, get }) =>
    postRecord(student, `/assignments/${(await get('assignment')).id}/submissions`, {
      fileUrls: [(await get('photo')).url],
    }),
  doubt: async ({ student, teacher, batch, get }) => {
    const doubt = await postRecord(student, '/doubts', {
      batchId: batch.id,
      imageUrl: (await get('photo')).url,
    });
    await postRecord(teacher, `/doubts/${doubt.id}/replies`, { text: 'Use torque.' });
    return doubt;
  },
  activeLink: ({ server, parent }) =>
    server.db.findOne(sql`select id from parent_links where parent_id = ${parent.id}`),
  pendingLink: ({ server, pendingParent }) =>
    server.db.findOne(sql`select id from parent_links where parent_id = ${pendingParent.id}`),
  invite: ({ classmate }) => postRecord(classmate, '/parent-links', {}),
  thread: ({ parent, teacher, student }) =>
    postRecord(parent, '/chats', { teacherId: teacher.id, studentId: student.id }),
  message: async ({ parent, get }) =>
    postRecord(parent, `/chats/${(await get('thread')).id}/messages`, { text: 'Hello' }),
  device: ({ server, student }) =>
    server.db.findOne(sql`select id from auth_tokens where user_id = ${student.id}`),
  leavingStudent: ({ student }) => postRecord(student, '/me/deletion'),
  invoice: ({ admin, student }) => createInvoice(admin, student),
  paidInvoice: async ({ admin, get }) =>
    (await payAtOffice(admin, await get('invoice')).expect(201)).body,
  payment: async ({ server, get }) =>
    server.db.findOne(
      sql`select id from payments where invoice_id = ${(await get('paidInvoice')).id}`,
    ),
  feePlan: ({ admin, batch }) => postRecord(admin, '/fee-plans', buildFeePlan(batch)),
};

export function buildFeePlan(batch) {
  return {
    batchId: batch.id,
    name: 'Term fee',
    kind: 'once',
    amountMinor: 50_000,
    dueDates: [TOMORROW.slice(0, 10)],
  };
}

/**
 * A new batch with one user for each actor name. `get(name)` resolves to an actor, the batch, the
 * course or a record of RECORD_BUILDERS, which it creates on first use.
 */
export async function createScenario(server) {
  const members = await createBatchWithMembers(server);
  const outsiders = await createBatchWithMembers(server);
  const scenario = {
    ...members,
    server,
    anonymous: { api: server.api },
    classmate: await createStudentInBatch(server, members.batch),
    parent: await createLinkedParent(server, members.student),
    pendingParent: await createLinkedParent(server, members.student, { status: 'pending' }),
    admin: await createUser(server, 'admin'),
    otherStudent: outsiders.student,
    otherTeacher: outsiders.teacher,
    otherBatch: outsiders.batch,
    get: async (name) => scenario[name] ?? recordGetters[name](),
  };
  const recordGetters = mapValues(RECORD_BUILDERS, (buildRecord) =>
    once(() => buildRecord(scenario)),
  );
  return scenario;
}
