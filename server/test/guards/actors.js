// Actor names refer to the users of createScenario.
export const NOBODY = [];
export const ADMIN = ['admin'];
export const STUDENT = ['student'];
export const TEACHERS = ['teacher', 'admin'];
export const ANY_STAFF = [...TEACHERS, 'otherTeacher'];
export const BATCH_STUDENTS = ['student', 'classmate'];
export const ANY_STUDENT = [...BATCH_STUDENTS, 'otherStudent'];
export const ANY_PARENT = ['parent', 'pendingParent'];
export const MEMBERS = [...TEACHERS, ...BATCH_STUDENTS];
export const STUDENT_AND_TEACHERS = ['student', ...TEACHERS];
export const STUDENT_VIEWERS = [...STUDENT_AND_TEACHERS, 'parent'];
export const FAMILY_AND_ADMIN = ['student', 'parent', 'admin'];
export const SIGNED_IN = [...ANY_STUDENT, ...ANY_PARENT, ...ANY_STAFF];
export const EVERYONE = ['anonymous', ...SIGNED_IN];
