export const ROLES = ['student', 'parent', 'teacher', 'admin'];
export const STAFF_ROLES = ['teacher', 'admin'];
/** The roles that can belong to a batch. */
export const MEMBER_ROLES = ['student', ...STAFF_ROLES];
export const FAMILY_ROLES = ['student', 'parent'];

export const ROLE_LABELS = {
  student: 'Student',
  parent: 'Parent',
  teacher: 'Teacher',
  admin: 'Admin',
};

export function isStaff(user) {
  return STAFF_ROLES.includes(user.role);
}
