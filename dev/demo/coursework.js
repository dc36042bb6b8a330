import { seedAssignments } from './assignments.js';
import { seedDoubts } from './doubts.js';

export async function seedCoursework(context, { batches }) {
  await seedAssignments(context, batches);
  await seedDoubts(context, batches);
}
