import { MINUTE_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { notifyFamilies } from './familyAlerts.js';
import { callGateway } from './gatewayCalls.js';
import { setInvoiceStatus, withLockedInvoice } from './invoiceRecords.js';
import { recordPayment } from './ledger.js';
import { formatAmountOf } from './moneyAudit.js';
import { ACTIVE_SESSION_STATUSES, findSession } from './sessionRecords.js';

export const SESSION_LIFETIME_MS = 30 * MINUTE_MS;

// A session only moves to a higher rank, so repeated and reordered reports have the same result.
const STATUS_RANKS = { open: 0, processing: 1, failed: 2, cancelled: 2, succeeded: 3 };
const INVOICE_STATUSES = { processing: 'processing', failed: 'failed', cancelled: 'due' };

/** The payer has usually left the app by the time a payment in flight fails. */
function notifyLateFailure(context, invoice, sessionId) {
  const body = `${formatAmountOf(invoice)} for ${invoice.description} is still due. Try again.`;
  const eventKey = `payment-failed:${sessionId}`;
  return notifyFamilies(context, [{ invoice, eventKey, title: 'Payment failed', body }]);
}

function advanceSession(context, { id, invoiceId }, { status, method, failureReason }) {
  return withLockedInvoice(context, invoiceId, async (transaction, invoice) => {
    const session = await findSession(transaction, id);
    if (STATUS_RANKS[status] <= STATUS_RANKS[session.status]) return;
    await transaction.db.execute(sql`
      update payment_sessions
      set status = ${status}, next_check_at = case when ${status !== 'succeeded'} then next_check_at end
      where id = ${id}`);

    if (status === 'succeeded') {
      await recordPayment(transaction, null, invoice, {
        method,
        reference: id,
        sessionId: id,
        amountMinor: session.amountMinor,
        wasCancelled: session.status === 'cancelled',
      });
    } else if (ACTIVE_SESSION_STATUSES.includes(session.status)) {
      const reason = status === 'failed' ? failureReason : null;
      await setInvoiceStatus(transaction, invoiceId, INVOICE_STATUSES[status], reason);
      if (session.status === 'processing') await notifyLateFailure(transaction, invoice, id);
    }
  });
}

/** Applies the gateway's PaymentState. Returns false if its amount or currency is not the session's. */
export async function applyPaymentState(context, session, state) {
  if (state.amountMinor !== session.amountMinor || state.currency !== session.currency) {
    context.logger.warn({ sessionId: session.id }, 'gateway amount or currency does not match');
    return false;
  }
  if (state.status !== session.status) await advanceSession(context, session, state);
  return true;
}

/**
 * Asks the gateway about `session`, cancels a payment page that should no longer be usable, and
 * applies the result. Returns the status at the gateway.
 */
export async function syncSession(context, session, { shouldCancel = false } = {}) {
  const isExpired = context.clock.now() - session.createdAt > SESSION_LIFETIME_MS;
  const isObsolete = shouldCancel || isExpired || !ACTIVE_SESSION_STATUSES.includes(session.status);
  let state = await callGateway(context, 'getPayment', session.id);
  if (state?.status === 'open' && isObsolete) {
    state = await callGateway(context, 'cancelPayment', session.id);
  }
  // A payment that the gateway does not know can never be paid.
  state ??= { ...session, status: 'cancelled' };
  await applyPaymentState(context, session, state);
  return state.status;
}
