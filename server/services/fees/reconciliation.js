import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { sql } from '../../db/index.js';
import { NotFoundError, UnauthorizedError, ValidationError } from '../../errors.js';
import { callGateway, ignoreGatewayError } from './gatewayCalls.js';
import { applyRefundState, submitPendingRefund } from './gatewayRefunds.js';
import { ACTIVE_SESSION_STATUSES, findSession } from './sessionRecords.js';
import { applyPaymentState, syncSession } from './sessionSync.js';

const CONCURRENT_CHECK_COUNT = 8;
// A failed or cancelled payment can still succeed late, so it is checked for this long.
const LATE_SUCCESS_WINDOW_MS = 3 * DAY_MS;
// A dashboard refund whose webhook was lost is found if it is at most this old.
const REFUND_LOOKBACK_MS = 30 * DAY_MS;

export async function handleWebhook(context, rawBody, headers) {
  if (!context.payments) throw new NotFoundError();
  const event = context.payments.parseWebhook(rawBody, headers);
  if (!event) throw new UnauthorizedError('The signature is not valid.', 'invalid_signature');

  // The gateway may serve other applications too, so an unknown id is acknowledged.
  const session = event.payment && (await findSession(context, event.payment.id));
  if (session && !(await applyPaymentState(context, session, event.payment))) {
    throw new ValidationError('The amount or currency does not match the payment.');
  }
  if (event.refund) await applyRefundState(context, event.refund);
}

/** Claims sessions by scheduling their next check, at an interval that grows with their age. */
function claimSessionsToCheck({ db, clock }, startTime) {
  const now = clock.now();
  return db.findAll(sql`
    update payment_sessions set next_check_at = ${now}::timestamptz + least(
      greatest((${now} - created_at) / 4, interval '30 seconds'), interval '1 hour')
    where id in (
      select id from payment_sessions where next_check_at <= ${startTime}
      order by next_check_at limit ${CONCURRENT_CHECK_COUNT} for update skip locked)
    returning *`);
}

async function checkSession(context, session) {
  const isFinal = !ACTIVE_SESSION_STATUSES.includes(await syncSession(context, session));
  if (isFinal && context.clock.now() - session.createdAt > LATE_SUCCESS_WINDOW_MS) {
    await context.db.execute(
      sql`update payment_sessions set next_check_at = null where id = ${session.id}`,
    );
  }
}

/** Settles payments whose webhook was lost, and cancels abandoned ones at the gateway. */
export async function reconcilePayments(context) {
  if (!context.payments) return;
  const startTime = context.clock.now();
  for (;;) {
    const sessions = await claimSessionsToCheck(context, startTime);
    const checks = sessions.map((session) => checkSession(context, session));
    const failures = (await Promise.allSettled(checks)).filter(({ reason }) => reason);
    for (const { reason } of failures) ignoreGatewayError(reason);
    // Either nothing is left to check or the gateway is down.
    if (failures.length === sessions.length) return;
  }
}

async function applyRecentRefunds(context) {
  const startTime = addMilliseconds(context.clock.now(), -REFUND_LOOKBACK_MS);
  const states = await callGateway(context, 'listRefunds', startTime);
  for (const state of states) await applyRefundState(context, state).catch(ignoreGatewayError);
}

/** Records refunds whose webhook was lost, and submits pending requests again. */
export async function reconcileRefunds(context) {
  if (!context.payments) return;
  await applyRecentRefunds(context).catch(ignoreGatewayError);
  const gatewayRefundIds = await context.db.findValues(
    sql`select gateway_refund_id from refund_requests where status = 'pending' order by created_at`,
  );
  for (const id of gatewayRefundIds)
    await submitPendingRefund(context, id).catch(ignoreGatewayError);
}
