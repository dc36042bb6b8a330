import { addDays, getDayStart, toLocalDate } from '@frontbench/rules/dates';
import { PAYMENT_METHOD_LABELS } from '@frontbench/rules/invoices';
import { toMajorUnits } from '@frontbench/rules/money';
import { findPage, iterateAllPages, sql } from '../../db/index.js';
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

/** Yields every unpaid invoice, reading one page at a time. */
export async function* streamDuesRows(context) {
  const { timeZone } = await getInstitute(context);
  const today = toLocalDate(context.clock.now(), timeZone);
  const query = sql`
    select id, due_at, student_name, batch_name, description, discount_minor, tax_minor,
      amount_minor, currency, due_date, greatest(${today}::date - due_date, 0) as days_overdue
    from (${selectInvoicesWithNames(sql`unpaid_invoices`)}) as invoices,
      lateral (select (due_at at time zone ${timeZone})::date as due_date) as local`;
  const listPage = (page) => findPage(context.db, query, { ...page, orderBy: ['due_at', 'id'] });
  for await (const invoice of iterateAllPages(listPage)) yield addMajorAmounts(invoice);
}

/** One row per payment and per refund. A refund is negative and carries its share of the tax. */
function listLedgerEntries({ db }, startTime, endTime) {
  return db.findAll(sql`
    with entries as (
      select 'Payment' as entry_type, id as payment_id, paid_at as entered_at, method, amount_minor
      from payments
      union all
      select 'Refund', payment_id, refunded_at, method, -amount_minor from refunds
    )
    select entry_type, receipt_number, receipt->>'studentName' as student_name,
      receipt->>'description' as description, entries.method, reference, entries.amount_minor,
      currency, round((receipt->>'discountMinor')::numeric * share) as discount_minor,
      round((receipt->>'taxMinor')::numeric * share) as tax_minor
    from entries join payments on payments.id = payment_id,
      lateral (select entries.amount_minor::numeric / payments.amount_minor as share) as ratio
    where entered_at >= ${startTime} and entered_at < ${endTime}
    order by entered_at, receipt_number`);
}

/** Yields the ledger between two local dates, inclusive, reading one day at a time. */
export async function* streamLedgerRows(context, { from, to }) {
  const { timeZone } = await getInstitute(context);
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const endTime = getDayStart(addDays(date, 1), timeZone);
    const rows = await listLedgerEntries(context, getDayStart(date, timeZone), endTime);
    for (const row of rows) {
      yield { ...addMajorAmounts(row), date, method: PAYMENT_METHOD_LABELS[row.method] };
    }
  }
}
