import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { TAB_NAMES_BY_ROLE } from './tabs';

// A screen belongs to the first of these tabs that lists it and that the role has.
export const SCREEN_NAMES_BY_TAB = {
  Performance: ['Mistakes', 'Groups', 'GroupDetail', 'Leaderboard'],
  Batches: [
    'BatchDetail',
    'BatchForm',
    'JoinBatch',
    'Courses',
    'CourseDetail',
    'CourseForm',
    'SessionDetail',
    'SessionForm',
    'Recording',
    'Register',
    'MaterialViewer',
    'MaterialForm',
    'TestDetail',
    'TestResult',
    'TestReview',
    'RankList',
    'QuestionReport',
    'LateArrivals',
    'UnsubmittedStudents',
    'TestEditor',
    'QuestionEditor',
    'QuestionImport',
    'TestPreview',
    'TestCopy',
    'AssignmentDetail',
    'AssignmentForm',
    'Grading',
    'SubmissionReview',
    'PageMarking',
    'GroupDetail',
    'GroupForm',
    'Leaderboard',
    'StudentPerformance',
  ],
  Doubts: ['DoubtComposer', 'DoubtThread', 'DoubtDrawing', 'PublishDoubt'],
  Chats: ['NewChat', 'ChatThread'],
  Fees: ['Invoice'],
  Profile: [
    'EditProfile',
    'ChangeContact',
    'ChangePassword',
    'Devices',
    'Privacy',
    'ParentLinks',
    'NotificationSettings',
    'CalendarFeed',
    'Downloads',
  ],
};

function findOwningTabName(screenName, tabNames) {
  return Object.keys(SCREEN_NAMES_BY_TAB).find(
    (tabName) => tabNames.includes(tabName) && SCREEN_NAMES_BY_TAB[tabName].includes(screenName),
  );
}

/** The tab that the stack was opened from or, after a reload, the one that its screen belongs to. */
export function getActiveTabName({ routes: [tabsRoute, screenRoute] }, role) {
  const tabNames = TAB_NAMES_BY_ROLE[role];
  // React Navigation sets `path` only on a route that was opened from an address.
  const owningTabName = screenRoute?.path && findOwningTabName(screenRoute.name, tabNames);
  return owningTabName ?? getFocusedRouteNameFromRoute(tabsRoute) ?? tabNames[0];
}
