import { MEMBER_ROLES, ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'LiveClass',
    path: 'sessions/:sessionId/live',
    roles: MEMBER_ROLES,
    isImmersive: true,
    // The iOS back swipe would compete with drawing on the board.
    options: { gestureEnabled: false },
    load: () => require('../../screens/classroom/LiveClassScreen'),
  },
  {
    name: 'Recording',
    path: 'sessions/:sessionId/recording',
    roles: MEMBER_ROLES,
    isImmersive: true,
    // The iOS back swipe would compete with the seek bar.
    options: { gestureEnabled: false },
    load: () => require('../../screens/classroom/RecordingScreen'),
  },
  {
    name: 'Register',
    path: 'sessions/:sessionId/register',
    roles: STAFF_ROLES,
    load: () => require('../../screens/classroom/RegisterScreen'),
  },
  {
    name: 'Attendance',
    path: 'students/:studentId/attendance',
    roles: ROLES,
    load: () => require('../../screens/classroom/AttendanceScreen'),
  },
];

export const notificationTargets = {
  attendance: (studentId) => ['Attendance', { studentId }],
};
