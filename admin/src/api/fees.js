import { client } from './client';

export const createInvoice = (values) => client.post('/invoices', values);
export const recordOfficePayment = (invoiceId, values) =>
  client.post(`/invoices/${invoiceId}/office-payments`, values);
export const discountInvoice = (invoiceId, values) =>
  client.put(`/invoices/${invoiceId}/discount`, values);
export const splitInvoice = (invoiceId, values) =>
  client.post(`/invoices/${invoiceId}/split`, values);
export const voidInvoice = (invoiceId, values) =>
  client.post(`/invoices/${invoiceId}/void`, values);
export const voidInvoicesDueAfterRemoval = (studentId) =>
  client.post(`/students/${studentId}/invoices/void-after-removal`);

export const keepPayment = (paymentId, values) =>
  client.post(`/payments/${paymentId}/keep`, values);
export const refundPayment = (paymentId, values) =>
  client.post(`/payments/${paymentId}/refunds`, values);

export const createFeePlan = (values) => client.post('/fee-plans', values);
export const stopFeePlan = (planId, values) => client.post(`/fee-plans/${planId}/stop`, values);

export const setScholarship = (studentId, values) =>
  client.put(`/students/${studentId}/scholarship`, values);
export const removeScholarship = (studentId) => client.delete(`/students/${studentId}/scholarship`);
