import { sql, withTransaction } from '../../server/db/index.js';
import { seedOffice } from './admin.js';
import { seedAnnouncements } from './announcements.js';
import { seedBatches } from './batches.js';
import { seedClassroom } from './classroom.js';
import { seedCoursework } from './coursework.js';
import { seedExams } from './exams.js';
import { seedFees } from './fees.js';
import { seedMaterials } from './materials.js';
import { seedParents } from './parents.js';
import { seedPeople } from './people.js';
import { DEMO_TIME_ZONE } from './support.js';

// Each takes `(context, { admin, teachers, parents, students, batches })`.
const areaSeeders = [
  seedAnnouncements,
  seedClassroom,
  seedExams,
  seedMaterials,
  seedCoursework,
  seedParents,
  seedFees,
  seedOffice,
];

/** Fills a database that has no users with one term of data, dated from today. */
export function loadDemoInstitute(context) {
  return withTransaction(context, async (transaction) => {
    // The row lock serializes servers that start together on one database.
    await transaction.db.execute(sql`select from institute for update`);
    if (await transaction.db.hasRows(sql`select from users limit 1`)) return;

    await transaction.db.execute(sql`
      update institute set
        name = 'Aravali Academy', address = '14 Station Road, Kota, Rajasthan 324002',
        tax_number = '08ABCDE1234F1Z5', time_zone = ${DEMO_TIME_ZONE}, currency = 'INR',
        phone_country = 'IN', configured_at = now()`);
    const people = await seedPeople(transaction);
    const demo = { ...people, batches: await seedBatches(transaction, people) };
    for (const seedArea of areaSeeders) await seedArea(transaction, demo);
  });
}
