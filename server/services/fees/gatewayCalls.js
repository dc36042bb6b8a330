import { randomBytes } from 'node:crypto';
import { ConflictError } from '../../errors.js';
import { PaymentGatewayError } from '../../gateways/paymentGateway.js';

/** Hyperswitch ids have 30 characters: a three-letter `prefix`, an underscore and 26 more. */
export function generateGatewayId(prefix) {
  return `${prefix}_${randomBytes(13).toString('hex')}`;
}

export function assertGatewayConfigured({ payments }) {
  if (!payments) {
    throw new ConflictError('Online payment is not set up. Please use the office.', 'no_gateway');
  }
}

/** Calls a method of the gateway, logging the cause of a failure for the operator. */
export async function callGateway({ payments, logger }, methodName, argument) {
  try {
    return await payments[methodName](argument);
  } catch (error) {
    logger.warn({ error: error.cause ?? error, methodName }, 'payment gateway call failed');
    throw error;
  }
}

/** A rejection handler for calls that the reconciliation job repeats. */
export function ignoreGatewayError(error) {
  if (!(error instanceof PaymentGatewayError)) throw error;
}
