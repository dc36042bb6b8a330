import { z } from 'zod';
import { dateField, pageQuerySchema } from './fields.js';

export const TIMETABLE_LABELS = { session: 'Class', test: 'Test', assignment: 'Due' };

export const timetableQuerySchema = pageQuerySchema.extend({ date: dateField });

export const monthQuerySchema = z.object({
  month: z.string('Choose a month.').regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a month.'),
});
