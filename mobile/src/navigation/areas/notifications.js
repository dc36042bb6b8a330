import { MEMBER_ROLES, ROLES, STAFF_ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'Notifications',
    path: 'notifications',
    roles: ROLES,
    load: () => require('../../screens/notifications/NotificationsScreen'),
  },
  {
    name: 'NotificationSettings',
    path: 'notification-settings',
    roles: ROLES,
    load: () => require('../../screens/notifications/NotificationSettingsScreen'),
  },
  {
    name: 'Announcements',
    path: 'announcements',
    roles: ROLES,
    load: () => require('../../screens/notifications/AnnouncementsScreen'),
  },
  {
    name: 'AnnouncementDetail',
    path: 'announcements/:announcementId',
    roles: ROLES,
    load: () => require('../../screens/notifications/AnnouncementDetailScreen'),
  },
  {
    name: 'AnnouncementForm',
    path: 'edit-announcement',
    roles: STAFF_ROLES,
    load: () => require('../../screens/notifications/AnnouncementFormScreen'),
  },
];

export const batchSections = [
  {
    key: 'announcements',
    label: 'Announcements',
    order: 50,
    roles: MEMBER_ROLES,
    load: () => require('../../components/notifications/AnnouncementList'),
  },
];

export const notificationTargets = {
  announcement: (announcementId) => ['AnnouncementDetail', { announcementId }],
};
