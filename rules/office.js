import { z } from 'zod';
import { phoneField } from './accounts.js';
import {
  dateField,
  emailField,
  idField,
  nameField,
  pageQuerySchema,
  searchQuerySchema,
} from './fields.js';
import { isStaff, ROLES } from './roles.js';

export const MAX_ROSTER_ROWS = 5000;
const MAX_SELECTED_PEOPLE = 500;

export const CONTACT_LABELS = { phone: 'phone number', email: 'e-mail address' };

export const AUDIT_CATEGORY_LABELS = {
  roles: 'Roles and access',
  marks: 'Marks',
  money: 'Money',
  erasures: 'Erasures',
};

/** A phone number signs in only where the server has an SMS gateway. */
export function hasSignInAddress({ phone, email }, { hasPhoneSignIn }) {
  return Boolean(email || (phone && hasPhoneSignIn));
}

/** A blank or missing value becomes null; any other must satisfy `field`. */
function createOptionalField(field) {
  const convertBlankToNull = (value) => (String(value ?? '').trim() === '' ? null : value);
  return z.preprocess(convertBlankToNull, field.nullable()).default(null);
}

function createIdListField(missingMessage) {
  return z
    .array(idField, missingMessage)
    .min(1, missingMessage)
    .max(MAX_SELECTED_PEOPLE, `Choose up to ${MAX_SELECTED_PEOPLE} people at a time.`)
    .transform((ids) => [...new Set(ids)]);
}

export const roleChangeSchema = z.object({ role: z.enum(ROLES, 'Choose a role.') });

export const personDetailsSchema = z.object({
  name: nameField,
  phone: createOptionalField(phoneField),
  email: createOptionalField(emailField),
});

export const newPersonSchema = personDetailsSchema
  .extend({ ...roleChangeSchema.shape, id: idField.optional() })
  .refine((person) => person.email || !isStaff(person), {
    path: ['email'],
    error: 'Enter the e-mail address to send the invitation to.',
  });

export const peopleQuerySchema = searchQuerySchema.extend({
  role: z.enum([...ROLES, 'staff']).optional(),
  status: z.enum(['active', 'suspended']).optional(),
});

export const parentLinkSchema = z.object({
  parentId: z.guid('Choose a parent.'),
  studentId: z.guid('Choose a student.'),
});

export const teacherSelectionSchema = z.object({
  teacherIds: createIdListField('Choose at least one teacher.'),
});

export const studentSelectionSchema = z.object({
  studentIds: createIdListField('Choose at least one student.'),
});

export const batchSelectionSchema = z.object({ batchId: z.guid('Choose a batch.').toLowerCase() });

export const MOVE_FEE_LABELS = {
  credit: 'Count what was already billed',
  full: 'Charge in full, as for a new term',
};

export const moveSchema = batchSelectionSchema.extend({
  fees: z.enum(Object.keys(MOVE_FEE_LABELS), 'Choose how to charge.').default('credit'),
});

export const enrollmentQuerySchema = searchQuerySchema.extend({
  batchId: idField,
  status: z.enum(['current', 'former']).default('current'),
});

export const auditQuerySchema = pageQuerySchema.extend({
  category: z.enum(Object.keys(AUDIT_CATEGORY_LABELS)).optional(),
  subjectUserId: idField.optional(),
  from: dateField.optional(),
  to: dateField.optional(),
});

export const marksQuerySchema = pageQuerySchema.extend({ studentId: idField });
