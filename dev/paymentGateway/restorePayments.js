import { sql } from '../../server/db/index.js';

/** Loads the demo's and earlier runs' online payments into the stand-in, so they can be refunded. */
export async function restoreGatewayPayments({ context, paymentGateway }) {
  const payments = await context.db.findAll(
    sql`select session_id, amount_minor, currency from payments where session_id is not null`,
  );
  for (const { sessionId, amountMinor, currency } of payments) {
    const payment = { payment_id: sessionId, amount: amountMinor, currency, status: 'succeeded' };
    paymentGateway.store.payments.set(sessionId, payment);
  }
}
