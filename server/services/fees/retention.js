import { sql } from '../../db/index.js';

/**
 * Deletes an erased student's invoices, with their ledger rows, once their last payment or refund
 * is older than PAYMENT_RETENTION_YEARS. An invoice on which money can still move is kept.
 */
export async function purgeExpiredPaymentRecords({ db, clock, settings }) {
  const cutoff = sql`
    ${clock.now()}::timestamptz - make_interval(years => ${settings.PAYMENT_RETENTION_YEARS})`;
  await db.execute(sql`
    delete from invoices
    where student_id is null
      and not exists (
        select from payment_sessions where invoice_id = invoices.id and next_check_at is not null)
      and not exists (
        select from payments
        left join refund_requests as requests on requests.payment_id = payments.id
        left join refunds on refunds.id = requests.id
        where invoice_id = invoices.id
          and (greatest(payments.paid_at, refunded_at) > ${cutoff} or requests.status = 'pending'))`);
}
