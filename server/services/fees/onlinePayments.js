import { SECOND_MS } from '@frontbench/rules/dates';
import { PAYABLE_STATUSES } from '@frontbench/rules/invoices';
import { sql } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { assertCanViewInvoice } from '../access/fees.js';
import {
  assertGatewayConfigured,
  callGateway,
  generateGatewayId,
  ignoreGatewayError,
} from './gatewayCalls.js';
import { assertInvoiceStatus, setInvoiceStatus, withLockedInvoice } from './invoiceRecords.js';
import { getInvoice } from './invoices.js';
import { findActiveSession } from './sessionRecords.js';
import { SESSION_LIFETIME_MS, syncSession } from './sessionSync.js';

async function syncInvoice(context, user, invoiceId, options) {
  await assertCanViewInvoice(context, user, invoiceId);
  const session = await findActiveSession(context, invoiceId);
  if (session && context.payments) await syncSession(context, session, options);
  return getInvoice(context, user, invoiceId);
}

/** Asks the gateway about the invoice's open payment, and returns the invoice. */
export function refreshPayment(context, user, invoiceId) {
  return syncInvoice(context, user, invoiceId);
}

/** Returns the invoice: due, unless its payment had already gone too far to cancel. */
export function cancelPayment(context, user, invoiceId) {
  return syncInvoice(context, user, invoiceId, { shouldCancel: true });
}

/** Stores the session, unless a concurrent request has stored one: then that one is returned. */
function storeSession(context, { id, invoiceId, amountMinor, paymentUrl, returnUrl }) {
  return withLockedInvoice(context, invoiceId, async (transaction, invoice) => {
    assertInvoiceStatus(invoice, PAYABLE_STATUSES);
    if (invoice.amountMinor !== amountMinor) {
      throw new ConflictError('The office has just changed this invoice. Check it and pay again.');
    }
    const concurrentSession = await findActiveSession(transaction, invoiceId);
    if (concurrentSession) return concurrentSession;

    await setInvoiceStatus(transaction, invoiceId, 'due');
    const now = context.clock.now();
    return transaction.db.findOne(sql`
      insert into payment_sessions (
        id, invoice_id, amount_minor, currency, payment_url, return_url, created_at, next_check_at)
      values (
        ${id}, ${invoiceId}, ${amountMinor}, ${invoice.currency}, ${paymentUrl}, ${returnUrl},
        ${now}, ${now})
      returning *`);
  });
}

// No lock is held during the gateway call. A payment whose session is never stored is harmless,
// because its page address is not disclosed.
async function createSession(context, invoice, returnUrl) {
  const { id: invoiceId, amountMinor, currency, description } = invoice;
  const id = generateGatewayId('pay');
  const lifetimeSeconds = SESSION_LIFETIME_MS / SECOND_MS;
  const payment = { id, amountMinor, currency, description, returnUrl, lifetimeSeconds };
  const paymentUrl = await callGateway(context, 'createPayment', payment);

  const session = await storeSession(context, { ...payment, invoiceId, paymentUrl });
  if (session.id !== id) await callGateway(context, 'cancelPayment', id).catch(ignoreGatewayError);
  return session;
}

/** Returns the page of the invoice's one open payment. The page returns to the app at `appOrigin`. */
export async function startPayment(context, user, invoiceId, appOrigin) {
  const invoice = await refreshPayment(context, user, invoiceId);
  assertInvoiceStatus(invoice, PAYABLE_STATUSES);
  assertGatewayConfigured(context);
  const { paymentUrl, returnUrl } =
    (await findActiveSession(context, invoiceId)) ??
    (await createSession(context, invoice, `${appOrigin}/app/invoices/${invoiceId}`));
  return { paymentUrl, returnUrl };
}
