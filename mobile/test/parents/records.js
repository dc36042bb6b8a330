import { parent, student, teacher, TEST_NOW } from '../support/records';

export const activeLink = {
  id: 'link-1',
  status: 'active',
  parentId: parent.id,
  parentName: parent.name,
  studentId: student.id,
  studentName: student.name,
  inviteCode: 'ABCD2345',
  inviteExpiresAt: '2027-01-14T12:00:00.000Z',
};
export const pendingLink = { ...activeLink, status: 'pending' };

export const overview = {
  results: [],
  attendance: { presentCount: 23, sessionCount: 25 },
  assignments: [],
  weekEvents: [],
  unpaidInvoices: [],
};

export const message = {
  id: 'message-1',
  sequence: 1,
  threadId: 'thread-1',
  senderId: teacher.id,
  text: 'Asha is doing well.',
  sentAt: TEST_NOW.toISOString(),
  readAt: TEST_NOW.toISOString(),
};

export const thread = {
  id: message.threadId,
  parentId: parent.id,
  teacherId: teacher.id,
  studentId: student.id,
  contactName: teacher.name,
  studentName: student.name,
  lastMessage: message,
  lastMessageAt: message.sentAt,
  unreadCount: 0,
  canSend: true,
};
