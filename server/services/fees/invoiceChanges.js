import {
  calculatePrice,
  EDITABLE_STATUSES,
  PAYABLE_STATUSES,
  splitPrice,
  UNPAID_STATUSES,
} from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { sql } from '../../db/index.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { assertInvoiceStatus, insertInvoices, withLockedInvoice } from './invoiceRecords.js';
import { getInvoice } from './invoices.js';
import { recordPayment } from './ledger.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { closeActiveSession } from './sessionRecords.js';

/** Runs `applyChange(transaction, invoice)` if the status is allowed, and returns the invoice. */
function changeInvoice(context, admin, invoiceId, allowedStatuses, applyChange) {
  return withLockedInvoice(context, invoiceId, async (transaction, invoice) => {
    assertInvoiceStatus(invoice, allowedStatuses);
    await applyChange(transaction, invoice);
    return getInvoice(transaction, admin, invoiceId);
  });
}

/** Saves the locked invoice's new price, and closes a payment page that shows the old one. */
export async function saveInvoicePrice(context, invoice) {
  await closeActiveSession(context, invoice.id);
  await context.db.execute(sql`
    update invoices set
      description = ${invoice.description}, base_minor = ${invoice.baseMinor},
      discount_minor = ${invoice.discountMinor}, discount_label = ${invoice.discountLabel},
      has_manual_discount = ${invoice.hasManualDiscount}, tax_minor = ${invoice.taxMinor},
      amount_minor = ${invoice.amountMinor}, status_reason = null,
      status = ${invoice.amountMinor === 0 ? 'waived' : 'due'}
    where id = ${invoice.id}`);
}

/** Money in hand is recorded even while an online payment is processing. */
export function recordOfficePayment(context, admin, invoiceId, input) {
  return changeInvoice(context, admin, invoiceId, UNPAID_STATUSES, (transaction, invoice) => {
    const { method, reference, amountMinor = invoice.amountMinor } = input;
    if (amountMinor !== invoice.amountMinor) {
      throw new ConflictError(`This invoice is for ${formatAmountOf(invoice)}. Check the amount.`);
    }
    return recordPayment(transaction, admin, invoice, { method, reference, amountMinor });
  });
}

/** Replaces the invoice's discount, including one from a scholarship. */
export function discountInvoice(context, admin, invoiceId, { discountMinor, label }) {
  async function applyDiscount(transaction, invoice) {
    if (discountMinor > invoice.baseMinor) {
      throw new ValidationError('A discount cannot be more than the fee.', 'discountMinor');
    }
    await saveInvoicePrice(transaction, {
      ...invoice,
      ...calculatePrice({ ...invoice, discountMinor }),
      discountLabel: label,
      hasManualDiscount: discountMinor > 0,
    });
    const summary = `Set an invoice's discount to ${formatMoney(discountMinor, invoice.currency)}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
  }
  return changeInvoice(context, admin, invoiceId, EDITABLE_STATUSES, applyDiscount);
}

/** Reduces the invoice to `amountMinor`, and raises a second invoice for the balance. */
export function splitInvoice(context, admin, invoiceId, { amountMinor, balanceDueAt }) {
  async function applySplit(transaction, invoice) {
    const total = formatAmountOf(invoice);
    if (amountMinor >= invoice.amountMinor) {
      throw new ValidationError(`Enter less than ${total}.`, 'amountMinor');
    }
    const [part, balance] = splitPrice(invoice, amountMinor);
    const title = invoice.description.replace(/ \((part|balance)\)$/, '');
    await saveInvoicePrice(transaction, { ...invoice, ...part, description: `${title} (part)` });
    await insertInvoices(transaction, [
      {
        ...invoice,
        ...balance,
        id: null,
        description: `${title} (balance)`,
        dueAt: balanceDueAt,
        isSplitBalance: true,
      },
    ]);
    const summary = `Split ${formatMoney(amountMinor, invoice.currency)} from an invoice for ${total}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
  }
  return changeInvoice(context, admin, invoiceId, PAYABLE_STATUSES, applySplit);
}

/** Voids the editable invoices that match the SQL `condition`, and returns their count. */
export async function voidMatchingInvoices(context, condition, reason) {
  const invoiceIds = await context.db.findValues(sql`
    update invoices set status = 'void', status_reason = ${reason}
    where ${condition} and status = any(${EDITABLE_STATUSES})
    returning id`);
  for (const invoiceId of invoiceIds) await closeActiveSession(context, invoiceId);
  return invoiceIds.length;
}

export function voidInvoice(context, admin, invoiceId, { reason }) {
  async function applyVoid(transaction, invoice) {
    await voidMatchingInvoices(transaction, sql`id = ${invoiceId}`, reason);
    const summary = `Voided an invoice for ${formatAmountOf(invoice)}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
  }
  return changeInvoice(context, admin, invoiceId, EDITABLE_STATUSES, applyVoid);
}
