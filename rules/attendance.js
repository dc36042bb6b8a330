import { z } from 'zod';
import { idField, monthField, pageQuerySchema } from './fields.js';
import { canStartSession } from './sessions.js';

/** The share of a class, or of its recording, that counts as attending or watching it. */
export const ATTENDED_FRACTION = 0.5;
const MAX_MARKS_PER_SAVE = 5000;

export const registerSchema = z.object({
  marks: z.array(z.object({ studentId: idField, isPresent: z.boolean() })).max(MAX_MARKS_PER_SAVE),
});

export const attendanceQuerySchema = pageQuerySchema.extend({
  month: monthField.optional(),
});

export function hasSessionEnded(session) {
  return session.status === 'ended' || session.status === 'recorded';
}

/** True for a session that has ended, or whose time has come and may have been taught elsewhere. */
export function canMarkAsHeld(session, now) {
  return hasSessionEnded(session) || canStartSession(session, now);
}
