import { institute, student } from '../support/records';

export const dueInvoice = {
  id: 'invoice-1',
  studentId: student.id,
  studentName: student.name,
  batchName: 'Physics, Evening batch',
  description: 'Instalment 3 of 4',
  baseMinor: 2_000_000,
  discountMinor: 500_000,
  discountLabel: 'Merit scholarship',
  taxRateBp: 1800,
  taxMinor: 270_000,
  amountMinor: 1_770_000,
  currency: 'INR',
  dueAt: '2027-01-15T18:29:00.000Z',
  status: 'due',
  statusReason: null,
  paymentId: null,
  hasOpenPayment: false,
  payments: [],
};

export const payment = {
  ...dueInvoice,
  id: 'payment-1',
  invoiceId: dueInvoice.id,
  sessionId: 'pay_123',
  method: 'upi',
  reference: 'pay_123',
  receiptNumber: 42,
  paidAt: '2027-01-07T11:00:00.000Z',
  reviewReason: null,
  refunds: [],
  refundedMinor: 0,
  refundableMinor: dueInvoice.amountMinor,
};

export const paidInvoice = {
  ...dueInvoice,
  status: 'paid',
  paymentId: payment.id,
  payments: [payment],
};

export const receipt = { ...payment, number: payment.receiptNumber, institute };
