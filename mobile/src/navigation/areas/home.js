import { ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'Home',
    path: 'home',
    roles: ['student'],
    load: () => require('../../screens/home/HomeScreen'),
  },
  {
    name: 'Today',
    path: 'today',
    roles: STAFF_ROLES,
    load: () => require('../../screens/home/TodayScreen'),
  },
  {
    name: 'Timetable',
    path: 'timetable',
    roles: ROLES,
    load: () => require('../../screens/home/TimetableScreen'),
  },
  {
    name: 'CalendarFeed',
    path: 'calendar-feed',
    roles: ROLES,
    load: () => require('../../screens/home/CalendarFeedScreen'),
  },
];
