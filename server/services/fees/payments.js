import { empty, findPage, sql, withTransaction } from '../../db/index.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { assertCanViewInvoice } from '../access/fees.js';
import { formatAmountOf, recordMoneyAudit } from './moneyAudit.js';
import { buildStudentFilter } from './studentSearch.js';

// `refundable_minor` also excludes pending refunds. `review_reason` is set while a decision is open.
const PAYMENTS_QUERY = sql`
  select payments.id, invoice_id, session_id, method, reference, payments.amount_minor,
    payments.currency, payments.paid_at, receipt_number, invoices.student_id,
    receipt->>'studentName' as student_name, receipt->>'description' as description,
    case when reviews.decision is null then reviews.reason end as review_reason,
    reviews.decision as review_decision, requests.refunds, requests.refunded_minor,
    greatest(payments.amount_minor - requests.reserved_minor, 0) as refundable_minor
  from payments
  join invoices on invoices.id = invoice_id
  left join payment_reviews as reviews on reviews.payment_id = payments.id
  cross join lateral (
    select
      coalesce(sum(amount_minor) filter (where status = 'succeeded'), 0) as refunded_minor,
      coalesce(sum(amount_minor) filter (where status <> 'failed'), 0) as reserved_minor,
      coalesce(json_agg(json_build_object(
        'id', id, 'amountMinor', amount_minor, 'method', method, 'status', status, 'reason', reason,
        'failureReason', failure_reason, 'createdAt', created_at) order by created_at), '[]'
      ) as refunds
    from refund_requests where payment_id = payments.id
  ) as requests`;

export async function getPayment({ db }, paymentId) {
  const payment = await db.findOne(sql`${PAYMENTS_QUERY} where payments.id = ${paymentId}`);
  if (!payment) throw new NotFoundError();
  return payment;
}

export function listInvoicePayments({ db }, invoiceId) {
  return db.findAll(sql`${PAYMENTS_QUERY} where invoice_id = ${invoiceId} order by receipt_number`);
}

/** Matches a receipt number or a whole reference if `search` has a digit, otherwise a student. */
async function selectReceiptNumbers(context, search) {
  if (!search) return sql`select receipt_number from payments`;
  if (!/\d/.test(search)) {
    const studentFilter = await buildStudentFilter(context, search);
    return sql`select receipt_number from student_payments where ${studentFilter}`;
  }
  const receiptNumber = /^\d{1,12}$/.test(search) ? Number(search) : null;
  return sql`
    select receipt_number from payments
    where receipt_number = ${receiptNumber} or reference = ${search}`;
}

export async function listPayments(context, { search, needsDecision, ...page }) {
  const reviewFilter = sql`
    where receipt_number in (
      select receipt_number from payment_reviews join payments on id = payment_id
      where decision is null)`;
  const keyQuery = sql`
    select receipt_number from (${await selectReceiptNumbers(context, search)}) as matches
    ${needsDecision ? reviewFilter : empty}`;
  return findPage(context.db, keyQuery, {
    ...page,
    orderBy: ['receipt_number'],
    descending: true,
    detailQuery: sql`${PAYMENTS_QUERY} where receipt_number = page.receipt_number`,
  });
}

/** Puts the payment before an admin, replacing any earlier review. */
export async function openReview({ db }, paymentId, reason) {
  await db.execute(sql`
    insert into payment_reviews (payment_id, reason) values (${paymentId}, ${reason})
    on conflict (payment_id) do update set reason = excluded.reason, decision = null`);
}

/** Returns false if the payment has no open review. */
export function closeReview({ db }, paymentId, decision) {
  return db.hasRows(sql`
    update payment_reviews set decision = ${decision}
    where payment_id = ${paymentId} and decision is null`);
}

/** Closes a payment's review without a refund. */
export function keepPayment(context, admin, paymentId, { reason }) {
  return withTransaction(context, async (transaction) => {
    const wasOpen = await closeReview(transaction, paymentId, reason);
    const payment = await getPayment(transaction, paymentId);
    if (!wasOpen) throw new ConflictError('This payment needs no decision.');
    const summary = `Closed the review of a payment of ${formatAmountOf(payment)}`;
    await recordMoneyAudit(transaction, admin, payment.studentId, summary);
    return payment;
  });
}

/** Without `paymentId`, returns the receipt of the payment that settled the invoice. */
export async function getReceipt(context, user, invoiceId, paymentId) {
  await assertCanViewInvoice(context, user, invoiceId);
  const payment = await context.db.findOne(sql`
    select receipt_number as number, id as payment_id, invoice_id, method, reference, amount_minor,
      currency, paid_at, receipt
    from payments
    where invoice_id = ${invoiceId}
      and id = coalesce(${paymentId}, (select payment_id from invoices where id = ${invoiceId}))`);
  if (!payment) throw new NotFoundError('There is no receipt until the invoice is paid.');
  const { receipt, ...fields } = payment;
  return { ...fields, ...receipt };
}
