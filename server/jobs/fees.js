import { raiseMonthlyInvoices } from '../services/fees/planInvoices.js';
import { reconcilePayments, reconcileRefunds } from '../services/fees/reconciliation.js';
import { sendFeeReminders } from '../services/fees/reminders.js';
import { purgeExpiredPaymentRecords } from '../services/fees/retention.js';

export const tasks = {
  reconcilePayments,
  reconcileRefunds,
  raiseMonthlyInvoices,
  sendFeeReminders,
  purgeExpiredPaymentRecords,
};

export const schedules = {
  reconcilePayments: '* * * * *',
  reconcileRefunds: '*/10 * * * *',
  raiseMonthlyInvoices: '33 * * * *',
  sendFeeReminders: '38 * * * *',
  purgeExpiredPaymentRecords: '48 21 * * *',
};
