import { formatShortDate } from './dates.js';
import { applyRate, formatRate, scaleAmount } from './money.js';

export const PAYABLE_STATUSES = ['due', 'failed'];
export const UNPAID_STATUSES = [...PAYABLE_STATUSES, 'processing'];
/** The statuses in which the office can change an invoice's amount. */
export const EDITABLE_STATUSES = [...PAYABLE_STATUSES, 'waived'];

export const OFFICE_METHOD_LABELS = {
  cash: 'Cash',
  cheque: 'Cheque',
  bank_transfer: 'Bank transfer',
};
export const OFFICE_METHODS = Object.keys(OFFICE_METHOD_LABELS);
export const PAYMENT_METHOD_LABELS = {
  upi: 'UPI',
  card: 'Card',
  online: 'Other online',
  ...OFFICE_METHOD_LABELS,
};

export const AGE_BUCKETS = [
  { label: 'Not yet due' },
  { label: '1–30 days', minDaysOverdue: 0 },
  { label: '31–60 days', minDaysOverdue: 30 },
  { label: '61–90 days', minDaysOverdue: 60 },
  { label: 'Over 90 days', minDaysOverdue: 90 },
];

const STATUS_BADGES = {
  processing: { label: 'Processing', tone: 'warning' },
  failed: { label: 'Payment failed', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  waived: { label: 'Waived', tone: 'success' },
  void: { label: 'Cancelled', tone: 'neutral' },
};

export const isPayable = (invoice) => PAYABLE_STATUSES.includes(invoice.status);
export const isUnpaid = (invoice) => UNPAID_STATUSES.includes(invoice.status);

/** The `{ label, tone }` of an invoice's badge. */
export function describeInvoiceStatus({ status, dueAt }, timeZone, now) {
  if (status !== 'due') return STATUS_BADGES[status];
  if (new Date(dueAt) < now) return { label: 'Overdue', tone: 'danger' };
  return { label: `Due ${formatShortDate(dueAt, timeZone)}`, tone: 'warning' };
}

function buildPrice(baseMinor, discountMinor, taxMinor) {
  return { baseMinor, discountMinor, taxMinor, amountMinor: baseMinor - discountMinor + taxMinor };
}

function subtractPrice(total, part) {
  return buildPrice(
    total.baseMinor - part.baseMinor,
    total.discountMinor - part.discountMinor,
    total.taxMinor - part.taxMinor,
  );
}

/** Returns `{ baseMinor, discountMinor, taxMinor, amountMinor }`. Tax applies after the discount. */
export function calculatePrice({ baseMinor, discountMinor, taxRateBp }) {
  return buildPrice(baseMinor, discountMinor, applyRate(baseMinor - discountMinor, taxRateBp));
}

/**
 * Rounds running totals instead of single instalments, so that a plan's invoices add up to the
 * price of its total. `precedingMinor` is the sum of the earlier instalments.
 */
export function calculateInstalmentPrice({ baseMinor, precedingMinor, taxRateBp }, discountRateBp) {
  const calculateTotalPrice = (totalMinor) =>
    calculatePrice({
      baseMinor: totalMinor,
      discountMinor: applyRate(totalMinor, discountRateBp),
      taxRateBp,
    });
  return subtractPrice(
    calculateTotalPrice(precedingMinor + baseMinor),
    calculateTotalPrice(precedingMinor),
  );
}

/** Returns the prices of `partMinor` and of the balance, sharing discount and tax in proportion. */
export function splitPrice(price, partMinor) {
  const discountMinor = scaleAmount(price.discountMinor, partMinor, price.amountMinor);
  const taxMinor = scaleAmount(price.taxMinor, partMinor, price.amountMinor);
  const part = buildPrice(partMinor + discountMinor - taxMinor, discountMinor, taxMinor);
  return [part, subtractPrice(price, part)];
}

/** The `[{ label, amountMinor }]` lines of an invoice or a receipt. They add up to its amount. */
export function listPriceLines(record) {
  const { description, baseMinor, discountLabel, discountMinor, taxRateBp, taxMinor } = record;
  return [
    { label: description, amountMinor: baseMinor },
    { label: discountLabel || 'Discount', amountMinor: -discountMinor },
    { label: `Tax at ${formatRate(taxRateBp)}`, amountMinor: taxMinor },
  ].filter((line) => line.amountMinor !== 0);
}
