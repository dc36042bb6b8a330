import { z } from 'zod';
import { idField } from './fields.js';
import { FAMILY_ROLES, MEMBER_ROLES, ROLES } from './roles.js';

/** Without `targetId`, every notification is marked as read. */
export const markReadSchema = z.object({ targetId: idField.optional() });

export const notificationSettingSchema = z
  .object({ inApp: z.boolean(), email: z.boolean() })
  .partial();

/** Each kind is one row in the notification settings of the listed roles. */
export const NOTIFICATION_KINDS = {
  classes: { label: 'Classes and recordings', roles: MEMBER_ROLES, emailByDefault: false },
  courses: { label: 'New courses and batch updates', roles: MEMBER_ROLES, emailByDefault: false },
  material: { label: 'Study material', roles: ['student'], emailByDefault: false },
  tests: { label: 'Tests and results', roles: ROLES, emailByDefault: false },
  assignments: { label: 'Assignments', roles: ROLES, emailByDefault: false },
  doubts: { label: 'Doubts', roles: MEMBER_ROLES, emailByDefault: false },
  announcements: { label: 'Announcements', roles: ROLES, emailByDefault: true },
  attendance: { label: 'Absences', roles: ['parent'], emailByDefault: true },
  chat: { label: 'Chat messages', roles: ['parent', 'teacher', 'admin'], emailByDefault: false },
  fees: { label: 'Fees', roles: FAMILY_ROLES, emailByDefault: true },
  account: { label: 'Parent links and account', roles: ROLES, emailByDefault: false },
  weeklySummary: {
    label: 'Weekly summary',
    roles: ['parent'],
    emailByDefault: true,
    isEmailOnly: true,
  },
};
