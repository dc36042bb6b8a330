import { ROLES } from '@frontbench/rules/roles';

export const screens = [
  {
    name: 'Profile',
    path: 'profile',
    roles: ROLES,
    load: () => require('../../screens/accounts/ProfileScreen'),
  },
  {
    name: 'EditProfile',
    path: 'profile/edit',
    roles: ROLES,
    load: () => require('../../screens/accounts/EditProfileScreen'),
  },
  {
    name: 'ChangeContact',
    path: 'profile/contact/:channel(phone|email)',
    roles: ROLES,
    load: () => require('../../screens/accounts/ChangeContactScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'profile/password',
    roles: ROLES,
    load: () => require('../../screens/accounts/ChangePasswordScreen'),
  },
  {
    name: 'Devices',
    path: 'profile/devices',
    roles: ROLES,
    load: () => require('../../screens/accounts/DevicesScreen'),
  },
  {
    name: 'Privacy',
    path: 'privacy',
    roles: ROLES,
    load: () => require('../../screens/accounts/PrivacyScreen'),
  },
];

export const backgroundTasks = [
  {
    name: 'UserRefresher',
    roles: ROLES,
    load: () => require('../../components/accounts/UserRefresher'),
  },
];

export const notificationTargets = { profile: () => ['Profile'] };
