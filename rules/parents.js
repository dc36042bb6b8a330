import { z } from 'zod';
import { createRequiredTextField, idField } from './fields.js';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

/** An admin names the student. A student invites for themselves. */
export const newInviteSchema = z.object({ studentId: idField.optional() }).default({});

/** A code that was read out is often typed in groups, so spaces and hyphens are ignored. */
export const claimInviteSchema = z.object({
  inviteCode: createRequiredTextField(50, 'Enter the code from your child.')
    .toUpperCase()
    .overwrite((code) => code.replace(/[\s-]/g, '')),
});
