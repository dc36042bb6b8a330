import { z } from 'zod';
import { addMilliseconds, DAY_MS } from './dates.js';
import { createRequiredTextField, emailField, nameField } from './fields.js';
import { fileUrlField } from './files.js';
import { FAMILY_ROLES } from './roles.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;
export const MIN_PASSWORD_LENGTH = 8;
export const DELETION_DELAY_DAYS = 28;
// bcrypt ignores input beyond this length.
const MAX_PASSWORD_BYTES = 72;

/** The number as typed. The server converts it to E.164 with the institute's country. */
export const phoneField = createRequiredTextField(40, 'Enter a phone number.');

// A malformed code passes, so that it is refused and counted like any other wrong code.
const codeField = createRequiredTextField(40, `Enter the ${CODE_LENGTH}-digit code.`);

const existingPasswordField = z.string('Enter your password.').min(1, 'Enter your password.');

export const newPasswordField = z
  .string('Enter a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'Use a shorter password.',
  );

export const phoneSchema = z.object({ phone: phoneField });
export const emailSchema = z.object({ email: emailField });
export const codeSchema = z.object({ code: codeField });

export const newProfileSchema = z.object({
  name: nameField,
  role: z.enum(FAMILY_ROLES, 'Choose Student or Parent.'),
});

export const phoneCodeSchema = phoneSchema.extend(codeSchema.shape);
export const emailCodeSchema = emailSchema.extend(codeSchema.shape);
export const phoneSignInSchema = phoneCodeSchema.extend(newProfileSchema.partial().shape);
export const loginSchema = emailSchema.extend({ password: existingPasswordField });
export const passwordResetSchema = emailCodeSchema.extend({ password: newPasswordField });

export const signUpDetailsSchema = newProfileSchema.extend({
  email: emailField,
  password: newPasswordField,
});
export const signUpSchema = signUpDetailsSchema.extend(codeSchema.shape);

export const profileChangesSchema = z
  .object({ name: nameField, photoUrl: fileUrlField.nullable() })
  .partial();

/** `currentPassword` is ignored for an account that has no password yet. */
const reauthenticationSchema = z.object({
  currentPassword: z.string('Enter your password.').default(''),
});

export const passwordChangeSchema = reauthenticationSchema.extend({ password: newPasswordField });
export const phoneChangeSchema = reauthenticationSchema.extend(phoneSchema.shape);
export const emailChangeSchema = reauthenticationSchema.extend(emailSchema.shape);

/** `tokenHash` is a token's SHA-256, which can revoke it but cannot sign in. */
export const revocationSchema = z.object({ tokenHash: z.hash('sha256') });

/** When a deletion request made at `requestedAt` is carried out, unless an admin acts sooner. */
export function getErasureTime(requestedAt) {
  return addMilliseconds(requestedAt, DELETION_DELAY_DAYS * DAY_MS);
}
