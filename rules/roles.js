export const ROLES = ['student', 'parent', 'teacher', 'admin'];
export const STAFF_ROLES = ['teacher', 'admin'];

export const ROLE_LABELS = {
  student: 'Student',
  parent: 'Parent',
  teacher: 'Teacher',
  admin: 'Admin',
};

export function isStaff(user) {
  return STAFF_ROLES.includes(user.role);
}
