import { randomUUID } from 'node:crypto';
import { addMilliseconds, getIsoWeekday, HOUR_MS, toLocalDate } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import { DEMO_TIME_ZONE, getDemoTime, insertRows } from './support.js';

const TERM_START_DAY_OFFSET = -70;
const TERM_END_DAY_OFFSET = 35;

function describeBatches({ teachers: [meera, vikram, joseph], students }) {
  const [asha, kabir, rohan, ...otherStudents] = students;
  const seniorStudents = [asha, kabir, ...otherStudents.slice(0, 30)];
  return [
    {
      title: 'Physics',
      description: 'Mechanics to waves for JEE, with a ranked mock test every week.',
      name: 'Evening batch',
      joinCode: 'PHY247',
      teacher: meera,
      students: seniorStudents,
      weekdays: [1, 3, 5],
      clockTime: '18:00',
      topics: ['Kinematics', 'Laws of motion', 'Work and energy', 'Rotational motion', 'Waves'],
    },
    {
      title: 'Chemistry',
      description: 'Physical chemistry for JEE and NEET, taught through worked problems.',
      name: 'Evening batch',
      joinCode: 'CHM358',
      teacher: vikram,
      students: seniorStudents.slice(0, 26),
      weekdays: [2, 4, 6],
      clockTime: '19:30',
      topics: ['Mole concept', 'Atomic structure', 'Bonding', 'Chemical equilibrium', 'Redox'],
    },
    {
      title: 'Foundation Mathematics',
      description: 'Class 9 algebra and geometry, with olympiad practice.',
      name: 'Weekend batch',
      joinCode: 'MAT469',
      teacher: joseph,
      students: [rohan, ...otherStudents.slice(30)],
      weekdays: [6, 7],
      clockTime: '10:00',
      topics: ['Number systems', 'Polynomials', 'Linear equations', 'Triangles', 'Circles'],
    },
  ];
}

function buildSessionRows(batchId, { weekdays, clockTime, topics }) {
  const seriesId = randomUUID();
  const startTimes = range(TERM_START_DAY_OFFSET, TERM_END_DAY_OFFSET)
    .map((dayOffset) => getDemoTime(dayOffset, clockTime))
    .filter((startAt) => weekdays.includes(getIsoWeekday(toLocalDate(startAt, DEMO_TIME_ZONE))));
  const sessionsPerTopic = Math.ceil(startTimes.length / topics.length);

  return startTimes.map((startAt, index) => {
    const topic = topics[Math.floor(index / sessionsPerTopic)];
    const title = `${topic}, part ${(index % sessionsPerTopic) + 1}`;
    const row = { batchId, seriesId, title, startAt, durationMin: 60, status: 'scheduled' };
    const endedAt = addMilliseconds(startAt, HOUR_MS);
    return endedAt < new Date() ? { ...row, status: 'ended', startedAt: startAt, endedAt } : row;
  });
}

async function seedBatch(context, definition) {
  const { title, description, name, joinCode, teacher, students, topics } = definition;
  const createdAt = getDemoTime(TERM_START_DAY_OFFSET - 2);
  const [course] = await insertRows(context, 'courses', [
    { title, description, createdBy: teacher.id, updatedAt: createdAt },
  ]);
  const [batch] = await insertRows(context, 'batches', [
    { courseId: course.id, name, joinCode, createdAt },
  ]);
  await insertRows(context, 'batch_teachers', [{ batchId: batch.id, teacherId: teacher.id }]);
  await insertRows(
    context,
    'enrollments',
    students.map((student) => ({ batchId: batch.id, studentId: student.id, joinedAt: createdAt })),
  );
  const sessions = await insertRows(context, 'sessions', buildSessionRows(batch.id, definition));
  return { ...batch, course, teacher, students, sessions, topics };
}

export async function seedBatches(context, people) {
  const batches = [];
  for (const definition of describeBatches(people)) {
    batches.push(await seedBatch(context, definition));
  }
  return batches;
}
