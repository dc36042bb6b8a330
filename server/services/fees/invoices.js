import { calculatePrice, UNPAID_STATUSES } from '@frontbench/rules/invoices';
import { omit } from 'es-toolkit/object';
import { findPage, sql, withTransaction } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { assertCanViewFees, assertCanViewInvoice } from '../access/fees.js';
import { canViewStudent } from '../access/index.js';
import { getInstitute } from '../institute.js';
import { notifyNewInvoices } from './familyAlerts.js';
import { insertInvoices } from './invoiceRecords.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { listInvoicePayments } from './payments.js';
import { ACTIVE_SESSION_STATUSES } from './sessionRecords.js';
import { buildStudentFilter } from './studentSearch.js';
import { INVOICE_COLUMNS, IS_DUE_AFTER_REMOVAL } from './summaries.js';

/** `relation` is the invoices table or a view of it. */
export function selectInvoicesWithNames(relation = sql`invoices`) {
  return sql`
    select ${INVOICE_COLUMNS}, (select name from users where id = student_id) as student_name,
      (select (select title from courses where id = course_id) || ', ' || name
        from batches where id = batch_id) as batch_name
    from ${relation} as invoices`;
}

function omitOfficeNotes({ reviewDecision, refunds, ...payment }) {
  return { ...payment, refunds: refunds.map((refund) => omit(refund, ['reason'])) };
}

export async function getInvoice(context, user, invoiceId) {
  await assertCanViewInvoice(context, user, invoiceId);
  const invoice = await context.db.findOne(sql`
    select *, exists (
      select from payment_sessions as sessions
      where invoice_id = ${invoiceId} and sessions.status = any(${ACTIVE_SESSION_STATUSES})
    ) as has_open_payment
    from (${selectInvoicesWithNames()} where id = ${invoiceId}) as invoice`);
  const payments = await listInvoicePayments(context, invoiceId);
  return { ...invoice, payments: user.role === 'admin' ? payments : payments.map(omitOfficeNotes) };
}

/** Unpaid invoices, earliest first, then the others, latest first. Each page has the totals. */
export async function listStudentInvoices(context, user, studentId, page) {
  await assertCanViewFees(context, user, studentId);
  const query = sql`
    select ${INVOICE_COLUMNS}, is_closed,
      extract(epoch from due_at) * case when is_closed then -1 else 1 end as sort_key
    from invoices, lateral (select status <> all(${UNPAID_STATUSES}) as is_closed) as state
    where student_id = ${studentId}`;
  const orderBy = ['is_closed', 'sort_key', 'id'];
  const { items, nextCursor } = await findPage(context.db, query, { ...page, orderBy });
  const totals = await context.db.findOne(sql`
    select coalesce(sum(amount_minor), 0) as outstanding_minor,
      coalesce(sum(amount_minor) filter (where due_at < ${context.clock.now()}), 0) as overdue_minor,
      coalesce(sum(amount_minor) filter (where ${IS_DUE_AFTER_REMOVAL}), 0) as due_after_removal_minor
    from unpaid_invoices as invoices where student_id = ${studentId}`);
  const invoices = items.map((item) => omit(item, ['isClosed', 'sortKey']));
  return { items: invoices, nextCursor, ...totals };
}

function selectInvoicesByStatus(status, now) {
  if (status === 'unpaid') return sql`select * from unpaid_invoices`;
  if (status === 'overdue') return sql`select * from unpaid_invoices where due_at < ${now}`;
  if (status === 'after_removal') {
    // The second condition lets the planner start from the few removed students.
    return sql`
      select * from unpaid_invoices as invoices where ${IS_DUE_AFTER_REMOVAL}
        and student_id = any(array(select student_id from enrollments where removed_at is not null))`;
  }
  return sql`select * from invoices where ${status === 'all'} or status = ${status}`;
}

/** The office's list: the oldest first among unpaid invoices, otherwise the latest first. */
export async function listInvoices({ db, clock }, { status, batchId, search, ...page }) {
  const keyQuery = sql`
    select id, due_at from (${selectInvoicesByStatus(status, clock.now())}) as invoices
    where (${batchId}::uuid is null or batch_id = ${batchId})
      and ${await buildStudentFilter({ db }, search)}`;
  return findPage(db, keyQuery, {
    ...page,
    orderBy: ['due_at', 'id'],
    descending: !['unpaid', 'overdue', 'after_removal'].includes(status),
    detailQuery: sql`${selectInvoicesWithNames()} where id = page.id`,
  });
}

export async function createInvoice(context, admin, input) {
  const { currency } = await getInstitute(context);
  if ((input.currency ?? currency) !== currency) {
    throw new ValidationError(`This institute charges in ${currency}.`, 'currency');
  }
  if (!(await canViewStudent(context, admin, input.studentId))) {
    throw new ValidationError('Choose a student.', 'studentId');
  }

  const price = calculatePrice({ ...input, baseMinor: input.amountMinor });
  return withTransaction(context, async (transaction) => {
    const [invoice] = await insertInvoices(transaction, [{ ...input, ...price, currency }]);
    // A repeated request inserts nothing.
    if (!invoice) return getInvoice(transaction, admin, input.id);

    const summary = `Raised an invoice for ${formatAmountOf(invoice)}`;
    await recordMoneyAudit(transaction, admin, invoice.studentId, summary);
    await notifyNewInvoices(transaction, [invoice]);
    return getInvoice(transaction, admin, invoice.id);
  });
}
