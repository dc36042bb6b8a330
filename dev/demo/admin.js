import { refreshConcerns } from '../../server/services/admin/concerns.js';
import { createPerson } from '../../server/services/admin/people.js';
import { getDemoTime, insertRows } from './support.js';

/** Runs last, because the "needs attention" list is derived from the other areas' data. */
export async function seedOffice(context, { admin }) {
  const invitedTeacher = { role: 'teacher', name: 'Nandini Bose', email: 'nandini@demo.example' };
  await createPerson(context, admin, invitedTeacher);
  await insertRows(context, 'users', [
    {
      role: 'student',
      name: 'Manav Bhatia',
      phone: '+919876543190',
      createdAt: getDemoTime(-70),
      deletionRequestedAt: getDemoTime(-9),
    },
  ]);
  await refreshConcerns(context);
}
