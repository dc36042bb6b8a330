import { MEMBER_ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'TestDetail',
    path: 'tests/:testId',
    roles: ['student'],
    load: () => require('../../screens/exams/TestStartScreen'),
  },
  {
    name: 'TestDetail',
    path: 'tests/:testId',
    roles: STAFF_ROLES,
    load: () => require('../../screens/exams/TestReportScreen'),
  },
  {
    name: 'TestAttempt',
    path: 'tests/:testId/attempt',
    roles: ['student'],
    isImmersive: true,
    options: { gestureEnabled: false },
    load: () => require('../../screens/exams/TestAttemptScreen'),
  },
  {
    name: 'TestResult',
    path: 'tests/:testId/result',
    roles: ['student'],
    load: () => require('../../screens/exams/TestResultScreen'),
  },
  {
    name: 'TestReview',
    path: 'tests/:testId/answers',
    roles: ['student'],
    load: () => require('../../screens/exams/TestReviewScreen'),
  },
  {
    name: 'RankList',
    path: 'tests/:testId/ranks',
    roles: STAFF_ROLES,
    load: () => require('../../screens/exams/RankListScreen'),
  },
  {
    name: 'QuestionReport',
    path: 'tests/:testId/questions',
    roles: STAFF_ROLES,
    load: () => require('../../screens/exams/QuestionReportScreen'),
  },
  {
    name: 'LateArrivals',
    path: 'tests/:testId/late',
    roles: STAFF_ROLES,
    load: () => require('../../screens/exams/LateArrivalsScreen'),
  },
  {
    name: 'UnsubmittedStudents',
    path: 'tests/:testId/unsubmitted',
    roles: STAFF_ROLES,
    load: () => require('../../screens/exams/UnsubmittedStudentsScreen'),
  },
  {
    name: 'Performance',
    path: 'performance',
    roles: ['student'],
    load: () => require('../../screens/performance/PerformanceScreen'),
  },
  {
    name: 'StudentPerformance',
    path: 'students/:studentId/performance',
    roles: ['parent', ...STAFF_ROLES],
    load: () => require('../../screens/performance/PerformanceScreen'),
  },
  {
    name: 'Mistakes',
    path: 'mistakes',
    roles: ['student'],
    load: () => require('../../screens/performance/MistakesScreen'),
  },
  {
    name: 'Groups',
    path: 'groups',
    roles: ['student'],
    load: () => require('../../screens/groups/GroupsScreen'),
  },
  {
    name: 'GroupDetail',
    path: 'groups/:groupId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/groups/GroupDetailScreen'),
  },
  {
    name: 'Leaderboard',
    path: 'groups/:groupId/tests/:testId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/groups/LeaderboardScreen'),
  },
  {
    name: 'GroupForm',
    path: 'batches/:batchId/edit-group',
    roles: STAFF_ROLES,
    load: () => require('../../screens/groups/GroupFormScreen'),
  },
];

export const batchSections = [
  {
    key: 'tests',
    label: 'Tests',
    order: 30,
    roles: MEMBER_ROLES,
    load: () => require('../../components/exams/TestsSection'),
  },
  {
    key: 'groups',
    label: 'Groups',
    order: 70,
    roles: MEMBER_ROLES,
    load: () => require('../../components/groups/GroupList'),
  },
];

export const backgroundTasks = [
  {
    name: 'AttemptSync',
    roles: ['student'],
    load: () => require('../../components/exams/AttemptSyncTask'),
  },
];

export const notificationTargets = {
  test: (testId) => ['TestDetail', { testId }],
  testResult: (testId) => ['TestResult', { testId }],
  performance: (studentId) => ['StudentPerformance', { studentId }],
};
