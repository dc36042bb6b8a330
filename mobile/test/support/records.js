/** Thursday, 7 January, 5:30 pm in the institute's time zone. */
export const TEST_NOW = new Date('2027-01-07T12:00:00.000Z');

export const institute = {
  name: 'Aravali Academy',
  logoUrl: null,
  address: '14 Station Road, Kota',
  taxNumber: '',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  phoneCountry: 'IN',
  hasPhoneSignIn: true,
  hasOnlinePayments: true,
  paymentRetentionYears: 8,
};

function buildUser(role, name) {
  const contact = { phone: null, email: `${role}@test.example` };
  return { id: `${role}-1`, role, name, photoUrl: null, deletionRequestedAt: null, ...contact };
}

export const student = buildUser('student', 'Asha Verma');
export const parent = buildUser('parent', 'Sunita Verma');
export const teacher = buildUser('teacher', 'Meera Iyer');
export const admin = buildUser('admin', 'Farida Sheikh');

export const course = {
  id: 'course-1',
  title: 'Physics',
  description: 'Mechanics to waves.',
  updatedAt: '2027-01-04T05:00:00.000Z',
  hasOwnBatch: true,
  canEdit: true,
};

export const batch = {
  id: 'batch-1',
  courseId: course.id,
  courseTitle: course.title,
  name: 'Evening batch',
  joinCode: 'PHY247',
  teacherIds: [teacher.id],
  teacherNames: [teacher.name],
  studentCount: 1,
  isArchived: false,
};

export const session = {
  id: 'session-1',
  batchId: batch.id,
  batchName: batch.name,
  courseTitle: course.title,
  seriesId: null,
  title: 'Rotational motion',
  startAt: '2027-01-07T12:30:00.000Z',
  durationMin: 60,
  status: 'scheduled',
  isRecordingEnabled: true,
  recordingUrl: null,
  cancelledAt: null,
};

export const announcement = {
  id: 'announcement-1',
  batchId: batch.id,
  batchName: batch.name,
  courseTitle: course.title,
  authorName: teacher.name,
  kind: 'special_class',
  title: 'Revision on Saturday',
  body: 'Bring your doubts.',
  createdAt: '2027-01-07T10:00:00.000Z',
};

export const notification = {
  id: 'notification-1',
  kind: 'announcements',
  title: 'News from your teacher',
  body: 'Tap to read it.',
  target: { type: 'announcement', id: announcement.id },
  showsAlert: true,
  createdAt: '2027-01-07T11:00:00.000Z',
  readAt: null,
};

export const emptyHome = {
  batches: [],
  announcements: [],
  liveSessions: [],
  sessions: [],
  busyDates: [],
  assignments: [],
  tests: [],
  invoices: [],
  assignmentsToGrade: [],
  openDoubtCount: 0,
};
