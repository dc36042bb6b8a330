import { getDemoTime, insertRows } from './support.js';

export async function seedAnnouncements(
  context,
  { admin, batches: [physics, chemistry], students, parents },
) {
  const announcements = await insertRows(context, 'announcements', [
    {
      authorId: admin.id,
      kind: 'event',
      title: 'Parent and teacher meeting',
      body: 'We meet in the main hall on the last Sunday of the month, from 10 am to 1 pm. Please bring the latest test report.',
      createdAt: getDemoTime(-6, '11:15'),
    },
    {
      batchId: chemistry.id,
      authorId: chemistry.teacher.id,
      kind: 'exam',
      title: 'Syllabus for the term exam',
      body: 'The term exam covers everything from the mole concept to chemical equilibrium. Calculators are not allowed.',
      createdAt: getDemoTime(-3, '20:45'),
    },
    {
      batchId: physics.id,
      authorId: physics.teacher.id,
      kind: 'special_class',
      title: 'Revision class on Saturday',
      body: 'We will go through the hardest rotational motion problems of the last mock. Send your doubts by Friday night.',
      createdAt: getDemoTime(-1, '19:20'),
    },
  ]);

  const notifications = announcements.flatMap(({ id, batchId, title, body, createdAt }) => {
    const batch = [physics, chemistry].find((candidate) => candidate.id === batchId);
    return (batch?.students ?? [...students, ...parents]).map((user) => ({
      userId: user.id,
      eventKey: `announcement:${id}`,
      kind: 'announcements',
      title,
      body,
      target: { type: 'announcement', id },
      showsAlert: true,
      isEmailPending: false,
      createdAt,
    }));
  });
  await insertRows(context, 'notifications', notifications);
}
