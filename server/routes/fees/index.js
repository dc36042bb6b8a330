import { createInvoicesRouter } from './invoices.js';
import { createOnlinePaymentsRouter, createPaymentWebhookRouter } from './onlinePayments.js';
import { createPaymentsRouter } from './payments.js';
import { createFeePlansRouter } from './plans.js';
import { createFeeReportsRouter } from './reports.js';

export const publicRouters = [createPaymentWebhookRouter];
export const routers = [
  createInvoicesRouter,
  createOnlinePaymentsRouter,
  createPaymentsRouter,
  createFeePlansRouter,
  createFeeReportsRouter,
];
