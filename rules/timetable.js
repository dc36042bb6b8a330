import { z } from 'zod';
import { dateField, monthField, pageQuerySchema } from './fields.js';

export const DAYS_PER_WEEK = 7;
export const TIMETABLE_LABELS = { session: 'Class', test: 'Test', assignment: 'Due' };

export const timetableQuerySchema = pageQuerySchema.extend({
  date: dateField,
  dayCount: z.coerce.number().int().min(1).max(DAYS_PER_WEEK).default(1),
});

export const monthQuerySchema = z.object({
  month: monthField,
});
