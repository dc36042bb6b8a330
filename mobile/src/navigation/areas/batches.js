import { MEMBER_ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'Batches',
    path: 'batches',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/batches/BatchesScreen'),
  },
  {
    name: 'BatchDetail',
    path: 'batches/:batchId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/batches/BatchDetailScreen'),
  },
  {
    name: 'BatchForm',
    path: 'edit-batch',
    roles: STAFF_ROLES,
    load: () => require('../../screens/batches/BatchFormScreen'),
  },
  {
    name: 'JoinBatch',
    path: 'join-batch',
    roles: ['student'],
    load: () => require('../../screens/batches/JoinBatchScreen'),
  },
  {
    name: 'Courses',
    path: 'courses',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/batches/CoursesScreen'),
  },
  {
    name: 'CourseDetail',
    path: 'courses/:courseId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/batches/CourseDetailScreen'),
  },
  {
    name: 'CourseForm',
    path: 'edit-course',
    roles: STAFF_ROLES,
    load: () => require('../../screens/batches/CourseFormScreen'),
  },
  {
    name: 'SessionDetail',
    path: 'sessions/:sessionId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/batches/SessionDetailScreen'),
  },
  {
    name: 'SessionForm',
    path: 'edit-session',
    roles: STAFF_ROLES,
    load: () => require('../../screens/batches/SessionFormScreen'),
  },
];

export const batchSections = [
  {
    key: 'classes',
    label: 'Classes',
    order: 10,
    roles: MEMBER_ROLES,
    load: () => require('../../components/batches/SessionsSection'),
  },
  {
    key: 'students',
    label: 'Students',
    order: 60,
    roles: STAFF_ROLES,
    load: () => require('../../components/batches/StudentsSection'),
  },
];

export const notificationTargets = {
  batch: (batchId) => ['BatchDetail', { batchId }],
  course: (courseId) => ['CourseDetail', { courseId }],
  session: (sessionId) => ['SessionDetail', { sessionId }],
};
