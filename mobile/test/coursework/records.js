import { batch, student, teacher } from '../support/records';

export const PAGE_FILE_ID = '00000000-0000-4000-8000-000000000001';

export const pageFile = {
  url: `/files/${PAGE_FILE_ID}`,
  name: 'Page 1.jpg',
  contentType: 'image/jpeg',
  size: 200_000,
  markedUrl: null,
};

export const assignment = {
  id: 'assignment-1',
  batchId: batch.id,
  batchName: batch.name,
  courseTitle: batch.courseTitle,
  title: 'Problem set 12',
  instructions: 'Show every step.',
  dueAt: '2027-01-08T15:30:00.000Z',
  maxMarks: 20,
  fileUrls: [],
  files: [],
  submission: null,
  counts: { all: 2, ungraded: 1, late: 1, missing: 1, returned: 0, graded: 0 },
};

export const submission = {
  id: 'submission-1',
  assignmentId: assignment.id,
  assignmentTitle: assignment.title,
  studentId: student.id,
  studentName: student.name,
  files: [pageFile],
  version: 1,
  submittedAt: '2027-01-07T10:00:00.000Z',
  late: false,
  status: 'submitted',
  marks: null,
  maxMarks: 20,
  comment: null,
  nextSubmissionId: null,
  remainingCount: 0,
};

export const doubt = {
  id: 'doubt-1',
  batchId: batch.id,
  batchName: batch.name,
  courseTitle: batch.courseTitle,
  studentId: student.id,
  studentName: student.name,
  imageUrl: pageFile.url,
  note: 'Why up the slope?',
  status: 'open',
  createdAt: '2027-01-07T09:00:00.000Z',
  statusChangedAt: '2027-01-07T09:00:00.000Z',
  replies: [],
  materialId: null,
};

export const answeredDoubt = {
  ...doubt,
  status: 'answered',
  replies: [
    {
      id: 1,
      authorId: teacher.id,
      authorName: teacher.name,
      text: 'Take torques.',
      at: '2027-01-07T11:00:00.000Z',
    },
  ],
};
