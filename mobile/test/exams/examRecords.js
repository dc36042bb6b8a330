import { addMilliseconds, MINUTE_MS } from '@frontbench/rules/dates';
import { batch, TEST_NOW } from '../support/records';

export function getTimeFromNow(minutes) {
  return addMilliseconds(TEST_NOW, minutes * MINUTE_MS).toISOString();
}

const marking = { marks: 4, negativeMarks: 1, imageUrl: null };

export const questions = [
  { text: 'What is the unit of force?', options: ['Newton', 'Joule'], ...marking },
  { text: 'Which of these is a vector?', options: ['Speed', 'Velocity'], ...marking },
];

export const keyedQuestions = [
  { ...questions[0], position: 0, correctIndex: 0, isDropped: false, explanation: '' },
  {
    ...questions[1],
    position: 1,
    correctIndex: 1,
    isDropped: false,
    explanation: 'It has a direction.',
  },
];

export const exam = {
  id: 'test-1',
  batchId: batch.id,
  title: 'Weekly mock',
  status: 'open',
  publishedAt: getTimeFromNow(-120),
  opensAt: getTimeFromNow(-60),
  closesAt: getTimeFromNow(120),
  durationMin: 30,
  questionCount: 2,
  maxScore: 8,
  rankedCount: null,
  keyReleasedAt: null,
  keyReleaseAt: getTimeFromNow(150),
  isKeyReleased: false,
  markingScheme: [{ marks: 4, negativeMarks: 1, questionCount: 2 }],
  attempt: null,
  serverTime: getTimeFromNow(0),
};

export const group = {
  id: 'group-1',
  batchId: batch.id,
  name: 'Team Raman',
  courseTitle: 'Physics',
  studentIds: ['student-1', 'student-2', 'student-3'],
};

export const result = {
  testId: exam.id,
  title: exam.title,
  courseTitle: 'Physics',
  score: 3,
  maxScore: 8,
  rank: 6,
  rankedCount: 148,
  percentile: 96.6,
  groups: [{ id: group.id, name: group.name, average: 5.5, top: 8 }],
  isProvisional: false,
  submittedAt: getTimeFromNow(-10),
  isClosedByServer: false,
  lateStatus: null,
  closesAt: exam.closesAt,
  keyReleaseAt: exam.keyReleaseAt,
  isKeyReleased: false,
};

export const rankedAttempt = {
  id: 'attempt-1',
  studentId: 'student-1',
  name: 'Asha Verma',
  score: 3,
  rank: 6,
  percentile: 96.6,
  deadline: getTimeFromNow(-70),
  lateStatus: 'pending',
  lateArrivedAt: getTimeFromNow(-5),
  lateScore: 8,
};
