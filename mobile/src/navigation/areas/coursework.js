import { MEMBER_ROLES, ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

// The iOS swipe-back gesture would compete with panning, cropping and drawing.
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

export const screens = [
  {
    name: 'AssignmentDetail',
    path: 'assignments/:assignmentId',
    roles: ['student'],
    load: () => require('../../screens/coursework/StudentAssignmentScreen'),
  },
  {
    name: 'AssignmentDetail',
    path: 'assignments/:assignmentId',
    roles: STAFF_ROLES,
    load: () => require('../../screens/coursework/TeacherAssignmentScreen'),
  },
  {
    name: 'AssignmentForm',
    path: 'edit-assignment',
    roles: STAFF_ROLES,
    load: () => require('../../screens/coursework/AssignmentFormScreen'),
  },
  {
    name: 'Grading',
    path: 'assignments/:assignmentId/grading',
    roles: STAFF_ROLES,
    load: () => require('../../screens/coursework/GradingScreen'),
  },
  {
    name: 'SubmissionReview',
    path: 'submissions/:submissionId',
    roles: STAFF_ROLES,
    options: WITHOUT_SWIPE_BACK,
    load: () => require('../../screens/coursework/SubmissionReviewScreen'),
  },
  {
    name: 'PageMarking',
    path: 'submissions/:submissionId/draw/:fileId',
    roles: STAFF_ROLES,
    options: WITHOUT_SWIPE_BACK,
    load: () => require('../../screens/coursework/PageMarkingScreen'),
  },
  {
    name: 'Doubts',
    path: 'doubts',
    roles: ['student'],
    load: () => require('../../screens/coursework/MyDoubtsScreen'),
  },
  {
    name: 'Doubts',
    path: 'doubts',
    roles: STAFF_ROLES,
    load: () => require('../../screens/coursework/DoubtQueueScreen'),
  },
  {
    name: 'DoubtComposer',
    path: 'ask-doubt',
    roles: ['student'],
    options: WITHOUT_SWIPE_BACK,
    load: () => require('../../screens/coursework/DoubtComposerScreen'),
  },
  {
    name: 'DoubtThread',
    path: 'doubts/:doubtId',
    roles: MEMBER_ROLES,
    load: () => require('../../screens/coursework/DoubtThreadScreen'),
  },
  {
    name: 'DoubtDrawing',
    path: 'doubts/:doubtId/draw/:fileId',
    roles: STAFF_ROLES,
    options: WITHOUT_SWIPE_BACK,
    load: () => require('../../screens/coursework/DoubtDrawingScreen'),
  },
  {
    name: 'PublishDoubt',
    path: 'doubts/:doubtId/publish',
    roles: STAFF_ROLES,
    load: () => require('../../screens/coursework/PublishDoubtScreen'),
  },
  {
    name: 'ImageViewer',
    path: 'photo',
    roles: ROLES,
    options: WITHOUT_SWIPE_BACK,
    load: () => require('../../screens/photos/ImageViewerScreen'),
  },
];

export const batchSections = [
  {
    key: 'assignments',
    label: 'Assignments',
    order: 40,
    roles: MEMBER_ROLES,
    load: () => require('../../components/coursework/AssignmentsSection'),
  },
];

export const backgroundTasks = [
  {
    name: 'PhotoRecovery',
    roles: ['student'],
    load: () => require('../../components/coursework/PhotoRecovery'),
  },
];

export const notificationTargets = {
  assignment: (assignmentId) => ['AssignmentDetail', { assignmentId }],
  submission: (submissionId) => ['SubmissionReview', { submissionId }],
  studentAssignments: (studentId) => ['ParentHome', { studentId }],
  doubt: (doubtId) => ['DoubtThread', { doubtId }],
};
