import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { linkFiles } from '../../services/files/attachments.js';
import { notifyUsers } from '../../services/notifications/notify.js';
import { createSession, createUser, insertRow } from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { generatePhone } from './support.js';

/** Uploads an image as `owner`, inserts the row that `buildRow(fileUrl)` gives, and attaches it. */
async function insertWithImage(server, owner, tableName, recordType, buildRow) {
  const fileUrl = await uploadImage(owner);
  const row = await insertRow(server, tableName, buildRow(fileUrl));
  const recordId = row.doubtId ?? row.submissionId ?? row.id;
  await linkFiles(server, { type: recordType, id: recordId }, [fileUrl]);
  return { ...row, fileUrl };
}

async function insertEachRow(server, rowsByTable) {
  for (const [tableName, row] of Object.entries(rowsByTable)) {
    await insertRow(server, tableName, row);
  }
}

async function createPerson(server, role) {
  const user = await createUser(server, role, {
    name: `Person ${randomUUID()}`,
    phone: generatePhone(),
  });
  const userId = user.id;
  const createdAt = new Date();
  const photoUrl = await uploadImage(user);
  await user.api.patch('/me').send({ photoUrl }).expect(200);
  await server.api.post('/auth/otp/request').send({ phone: user.phone }).expect(200);
  await server.api.post('/auth/password-reset/request').send({ email: user.email }).expect(200);
  await insertEachRow(server, {
    notification_settings: { userId, kind: 'fees', inApp: true, email: false },
    calendar_feeds: { userId, tokenHash: randomBytes(16).toString('hex'), createdAt },
    audit_entries: {
      actorId: userId,
      subjectUserId: userId,
      category: 'marks',
      summary: 'Edited',
      createdAt,
    },
  });
  return { ...user, ownFileUrls: [photoUrl, await uploadImage(user)] };
}

async function insertClassRecords(server, { batch, student }) {
  const { id: sessionId } = await createSession(server, batch, { status: 'ended' });
  const poll = await insertRow(server, 'polls', { sessionId, question: 'Which is faster?' });
  const { id: userId, id: studentId, name } = student;
  const now = new Date();
  await insertEachRow(server, {
    playback_positions: { sessionId, userId, seconds: 300 },
    attendance: { sessionId, studentId, isPresent: true },
    class_connections: {
      id: randomUUID(),
      sessionId,
      userId,
      tokenId: randomUUID(),
      isTeacher: false,
      joinedAt: now,
      lastSeenAt: now,
    },
    class_removals: { sessionId, studentId },
    hand_raises: { sessionId, studentId, raisedAt: now },
    class_messages: { id: randomUUID(), sessionId, authorId: userId, text: name, sentAt: now },
    poll_votes: { pollId: poll.id, studentId, optionIndex: 0 },
  });
}

async function insertExamRecords(server, { batch, student }) {
  const now = new Date();
  const batchId = batch.id;
  const test = await insertRow(server, 'tests', {
    batchId,
    title: 'Mock',
    opensAt: now,
    closesAt: now,
    durationMin: 10,
  });
  const group = await insertRow(server, 'peer_groups', { batchId, name: 'Group A' });
  await insertRow(server, 'peer_group_members', { groupId: group.id, studentId: student.id });
  const times = { startedAt: now, deadline: now, submittedAt: now };
  return insertRow(server, 'attempts', {
    testId: test.id,
    studentId: student.id,
    answers: [1],
    score: 4,
    rank: 1,
    ...times,
  });
}

async function insertCourseworkRecords(server, { batch, student, teacher }) {
  const batchId = batch.id;
  const studentId = student.id;
  const assignment = await insertRow(server, 'assignments', {
    batchId,
    title: 'Set 1',
    dueAt: new Date(),
    maxMarks: 10,
  });
  const submission = await insertWithImage(server, student, 'submissions', 'submission', (url) => ({
    assignmentId: assignment.id,
    maxMarks: 10,
    studentId,
    fileUrls: [url],
    comment: student.name,
  }));
  const markedPage = await insertWithImage(
    server,
    teacher,
    'marked_pages',
    'submission',
    (url) => ({
      submissionId: submission.id,
      fileUrl: submission.fileUrl,
      markedUrl: url,
      strokes: [],
    }),
  );
  const doubt = await insertWithImage(server, student, 'doubts', 'doubt', (imageUrl) => ({
    batchId,
    studentId,
    imageUrl,
    note: student.phone,
  }));
  const reply = await insertWithImage(server, teacher, 'doubt_replies', 'doubt', (imageUrl) => ({
    doubtId: doubt.id,
    authorId: teacher.id,
    imageUrl,
    text: `${student.name}, from ${teacher.name}`,
  }));
  const material = await insertWithImage(server, teacher, 'materials', 'material', (fileUrl) => ({
    batchId,
    title: 'Diagram',
    type: 'image',
    fileUrl,
  }));
  await insertRow(server, 'material_views', {
    userId: studentId,
    materialId: material.id,
    revision: 1,
  });
  return { submission, markedPage, doubt, reply, material };
}

async function insertFeeRecords(server, { batch, student }) {
  const money = { amountMinor: 1000, currency: 'INR' };
  const studentId = student.id;
  await insertRow(server, 'scholarships', { studentId, label: 'Merit', rateBp: 1000 });
  const now = new Date();
  const plan = await insertRow(server, 'fee_plans', {
    id: randomUUID(),
    batchId: batch.id,
    name: 'Term fee',
    kind: 'once',
    taxRateBp: 0,
    createdAt: now,
    ...money,
  });
  const instalment = await insertRow(server, 'fee_instalments', {
    planId: plan.id,
    description: plan.name,
    baseMinor: 1000,
    precedingMinor: 0,
    dueAt: now,
    startsAt: now,
    isRaised: true,
  });
  await insertRow(server, 'instalment_credits', {
    studentId,
    instalmentId: instalment.id,
    creditMinor: 1000,
  });
  const invoice = await insertRow(server, 'invoices', {
    studentId,
    description: 'Term fee',
    baseMinor: 1000,
    dueAt: new Date(),
    ...money,
  });
  return insertRow(server, 'payments', {
    invoiceId: invoice.id,
    method: 'cash',
    reference: '',
    paidAt: new Date(),
    receiptNumber: randomInt(2 ** 40),
    receipt: { studentName: student.name },
    ...money,
  });
}

async function sendChatImages({ student, parent, teacher }) {
  const members = { teacherId: teacher.id, studentId: student.id };
  const { body: thread } = await parent.api.post('/chats').send(members).expect(200);
  const text = [student, parent, teacher].map(({ name }) => name).join();
  const imageUrls = [];
  for (const sender of [parent, teacher]) {
    const imageUrl = await uploadImage(sender);
    await sender.api.post(`/chats/${thread.id}/messages`).send({ text, imageUrl }).expect(201);
    imageUrls.push(imageUrl);
  }
  return imageUrls;
}

/**
 * Creates a student, their parent and their teacher, who together have a row behind every foreign
 * key to users. Each person's `personalFileUrls` lists the files that erasing them must remove.
 */
export async function createPeopleWithRecords(server) {
  const student = await createPerson(server, 'student');
  const parent = await createPerson(server, 'parent');
  const teacher = await createPerson(server, 'teacher');
  const course = await insertRow(server, 'courses', { title: 'Physics', createdBy: teacher.id });
  const batch = await insertRow(server, 'batches', { courseId: course.id, name: 'Evening' });
  await insertEachRow(server, {
    batch_teachers: { batchId: batch.id, teacherId: teacher.id },
    enrollments: { batchId: batch.id, studentId: student.id },
    parent_links: { parentId: parent.id, studentId: student.id, status: 'active' },
    weekly_summaries: { parentId: parent.id, lastWeekEnding: '2027-01-03' },
    announcements: {
      authorId: teacher.id,
      title: 'Holiday',
      body: '',
      kind: 'general',
      createdAt: new Date(),
    },
  });
  await notifyUsers(server.context, [parent.id], {
    eventKey: 'absence',
    kind: 'attendance',
    title: `${student.name} was absent`,
    body: '',
    target: { type: 'child', id: student.id },
    subjectUserId: student.id,
  });

  const members = { batch, student, parent, teacher };
  await insertClassRecords(server, members);
  const work = await insertCourseworkRecords(server, members);
  const chatImageUrls = await sendChatImages(members);
  const addFileUrls = (person, records) => ({
    ...person,
    personalFileUrls: [
      ...person.ownFileUrls,
      ...chatImageUrls,
      ...records.map(({ fileUrl }) => fileUrl),
    ],
  });
  return {
    student: addFileUrls(student, [work.submission, work.markedPage, work.doubt, work.reply]),
    parent: addFileUrls(parent, []),
    teacher: addFileUrls(teacher, [work.reply]),
    material: work.material,
    attempt: await insertExamRecords(server, members),
    payment: await insertFeeRecords(server, members),
  };
}
