import { z } from 'zod';
import { addDays } from './dates.js';
import { PLAN_KIND_LABELS } from './feePlans.js';
import {
  createDateTimeField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  MAX_TITLE_LENGTH,
  nameField,
  searchQuerySchema,
} from './fields.js';
import { OFFICE_METHODS } from './invoices.js';
import { FULL_RATE_BP, MAX_AMOUNT_MINOR } from './money.js';

export const MAX_PLAN_INVOICE_COUNT = 36;
export const MAX_REPORT_DAYS = 366;

const AMOUNT_MESSAGE = 'This amount is unclear. Type plain figures, such as 18500.';
const RATE_MESSAGE = 'Enter a percentage from 0 to 100.';
const COUNT_MESSAGE = `Enter a number from 1 to ${MAX_PLAN_INVOICE_COUNT}.`;

const discountField = z
  .int(AMOUNT_MESSAGE)
  .min(0, AMOUNT_MESSAGE)
  .max(MAX_AMOUNT_MINOR, 'This amount is too large.');
const amountField = discountField.min(1, 'Enter an amount above zero.');
const rateField = z.int(RATE_MESSAGE).min(0, RATE_MESSAGE).max(FULL_RATE_BP, RATE_MESSAGE);
const reasonField = createRequiredTextField(200, 'Give a reason.');
// The office chooses a date, which its form converts to the end of that day.
const dueTimeField = createDateTimeField('Choose a date.');
const discountLabelField = createTextField(60);
/** An id chosen by the client, so that a repeated request creates nothing new. */
const idempotentIdField = idField.optional();

/** `amountMinor` is the fee before the discount and tax. */
export const newInvoiceSchema = z
  .object({
    id: idempotentIdField,
    studentId: z.guid('Choose a student.'),
    description: createRequiredTextField(MAX_TITLE_LENGTH, 'Say what this fee is for.'),
    amountMinor: amountField,
    currency: z.string().trim().toUpperCase().optional(),
    dueAt: dueTimeField,
    discountMinor: discountField.default(0),
    taxRateBp: rateField.default(0),
  })
  .refine((invoice) => invoice.discountMinor <= invoice.amountMinor, {
    path: ['discountMinor'],
    error: 'A discount cannot be more than the fee.',
  });

export const newFeePlanSchema = z
  .object({
    id: idempotentIdField,
    batchId: z.guid('Choose a batch.'),
    name: nameField,
    kind: z.enum(Object.keys(PLAN_KIND_LABELS), 'Choose how the fee is charged.'),
    amountMinor: amountField,
    taxRateBp: rateField.default(0),
    dueDates: z.array(dateField).min(1, 'Choose a date.').max(MAX_PLAN_INVOICE_COUNT),
    monthCount: z
      .int(COUNT_MESSAGE)
      .min(1, COUNT_MESSAGE)
      .max(MAX_PLAN_INVOICE_COUNT, COUNT_MESSAGE)
      .default(12),
  })
  .refine(({ kind, dueDates }) => (kind === 'instalments') === dueDates.length > 1, {
    path: ['dueDates', 0],
    error: 'Instalments need two or more dates, and other plans need one.',
  })
  .refine(({ dueDates }) => dueDates.slice(1).every((date, index) => date > dueDates[index]), {
    path: ['dueDates', 0],
    error: 'Each instalment must be due after the one before it.',
  })
  .refine(({ amountMinor, dueDates }) => amountMinor >= dueDates.length, {
    path: ['amountMinor'],
    error: 'This amount is too small to divide.',
  });

export const stopPlanSchema = z.object({ voidsUnpaid: z.boolean() });

export const scholarshipSchema = z.object({
  label: discountLabelField.min(1, 'Name the scholarship.'),
  rateBp: rateField.min(1, 'Enter a percentage above zero.'),
});

export const discountSchema = z.object({
  discountMinor: discountField,
  label: discountLabelField.default(''),
});

export const splitSchema = z.object({ amountMinor: amountField, balanceDueAt: dueTimeField });

export const reasonSchema = z.object({ reason: reasonField });

/** `amountMinor` is what the office took. It is refused if the invoice has changed meanwhile. */
export const officePaymentSchema = z.object({
  method: z.enum(OFFICE_METHODS, 'Choose cash, cheque or bank transfer.'),
  reference: createTextField(100).default(''),
  amountMinor: amountField.optional(),
});

export const refundSchema = z.object({
  id: idempotentIdField,
  method: z.enum(['gateway', ...OFFICE_METHODS], 'Choose how the money goes back.'),
  amountMinor: amountField,
  reason: reasonField,
});

export const invoiceQuerySchema = searchQuerySchema.extend({
  status: z
    .enum(['all', 'unpaid', 'overdue', 'after_removal', 'paid', 'refunded', 'void'])
    .default('all'),
  batchId: idField.optional(),
});

export const receiptQuerySchema = z.object({ paymentId: idField.optional() });

export const paymentQuerySchema = searchQuerySchema.extend({
  needsDecision: z.stringbool().default(false),
});

export const dateRangeSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && to < addDays(from, MAX_REPORT_DAYS), {
    path: ['to'],
    error: 'Choose an end date within a year after the start date.',
    when: ({ issues }) => issues.length === 0,
  });
