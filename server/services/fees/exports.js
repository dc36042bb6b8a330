import { addDays, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { PAYMENT_METHOD_LABELS } from '@frontbench/rules/invoices';
import { toMajorUnits } from '@frontbench/rules/money';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { selectInvoicesWithNames } from './invoices.js';

const AMOUNT_COLUMNS = { discount: 'Discount', tax: 'Tax', amount: 'Amount', currency: 'Currency' };

export const DUES_COLUMNS = {
  studentName: 'Student',
  batchName: 'Batch',
  description: 'Description',
  dueDate: 'Due date',
  daysOverdue: 'Days overdue',
  ...AMOUNT_COLUMNS,
};

export const LEDGER_COLUMNS = {
  date: 'Date',
  entryType: 'Type',
  receiptNumber: 'Receipt',
  studentName: 'Student',
  description: 'Description',
  method: 'Method',
  reference: 'Reference',
  ...AMOUNT_COLUMNS,
};

function addMajorAmounts(row) {
  const convertAmount = (amountMinor) => toMajorUnits(amountMinor, row.currency);
  return {
    ...row,
    discount: convertAmount(row.discountMinor),
    tax: convertAmount(row.taxMinor),
    amount: convertAmount(row.amountMinor),
  };
}

export async function listDuesRows(context) {
  const { timeZone } = await getInstitute(context);
  const today = toLocalDate(context.clock.now(), timeZone);
  const rows = await context.db.findAll(sql`
    select student_name, batch_name, description, discount_minor, tax_minor, amount_minor, currency,
      due_date, greatest(${today}::date - due_date, 0) as days_overdue
    from (${selectInvoicesWithNames(sql`unpaid_invoices`)}) as invoices,
      lateral (select (due_at at time zone ${timeZone})::date as due_date) as local
    order by due_at, student_name`);
  return rows.map(addMajorAmounts);
}

/** One row per payment and per refund. A refund is negative and carries its share of the tax. */
export async function listLedgerRows(context, { from, to }) {
  const { timeZone } = await getInstitute(context);
  const startTime = fromLocalDateTime(`${from}T00:00`, timeZone);
  const endTime = fromLocalDateTime(`${addDays(to, 1)}T00:00`, timeZone);
  const rows = await context.db.findAll(sql`
    with entries as (
      select 'Payment' as entry_type, id as payment_id, paid_at as entered_at, method, amount_minor
      from payments
      union all
      select 'Refund', payment_id, refunded_at, method, -amount_minor from refunds
    )
    select entry_type, (entered_at at time zone ${timeZone})::date as date, receipt_number,
      receipt->>'studentName' as student_name, receipt->>'description' as description,
      entries.method, reference, entries.amount_minor, currency,
      round((receipt->>'discountMinor')::numeric * entries.amount_minor / payments.amount_minor)
        as discount_minor,
      round((receipt->>'taxMinor')::numeric * entries.amount_minor / payments.amount_minor)
        as tax_minor
    from entries join payments on payments.id = payment_id
    where entered_at >= ${startTime} and entered_at < ${endTime}
    order by entered_at, receipt_number`);
  return rows.map((row) => ({
    ...addMajorAmounts(row),
    method: PAYMENT_METHOD_LABELS[row.method],
  }));
}
