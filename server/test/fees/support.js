import { addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { createBatchWithMembers, createLinkedParent, createUser } from '../support/factories.js';

export const INVOICE_AMOUNT_MINOR = 1_850_000;

export async function createInvoice(admin, student, overrides) {
  const { body } = await admin.api
    .post('/invoices')
    .send({
      studentId: student.id,
      description: 'Term 2 fee',
      amountMinor: INVOICE_AMOUNT_MINOR,
      currency: 'INR',
      dueAt: addMilliseconds(new Date(), 10 * DAY_MS),
      ...overrides,
    })
    .expect(201);
  return body;
}

/** A batch with its teacher and student, the student's parent, and an admin. */
export async function createFeeParties(server) {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const parent = await createLinkedParent(server, student);
  return { batch, teacher, student, parent, admin: await createUser(server, 'admin') };
}

export async function getBody(user, path, query = {}) {
  return (await user.api.get(path).query(query).expect(200)).body;
}

export const getInvoice = (user, invoice) => getBody(user, `/invoices/${invoice.id}`);

export async function listInvoices(student) {
  return (await getBody(student, `/students/${student.id}/invoices`)).items;
}

/** Taps Pay, and returns the payment's id at the gateway. */
export async function startPayment(user, invoice) {
  const { body } = await user.api.post(`/invoices/${invoice.id}/pay`).expect(200);
  return body.paymentUrl.split('/').pop();
}

export function setGatewayStatus(server, sessionId, status, changes) {
  return server.paymentGateway.store.updatePayment(sessionId, {
    status,
    payment_method: 'upi',
    ...changes,
  });
}

export async function payOnline(server, user, invoice) {
  await setGatewayStatus(server, await startPayment(user, invoice), 'succeeded');
  return getInvoice(user, invoice);
}

export function payAtOffice(admin, invoice, overrides) {
  return admin.api
    .post(`/invoices/${invoice.id}/office-payments`)
    .send({ method: 'cash', ...overrides });
}

export function requestRefund(admin, paymentId, overrides) {
  return admin.api.post(`/payments/${paymentId}/refunds`).send({
    method: 'gateway',
    amountMinor: INVOICE_AMOUNT_MINOR,
    reason: 'Left the course',
    ...overrides,
  });
}

export function resetGatewayFaults({ paymentGateway: { faults } }) {
  for (const name of Object.keys(faults)) faults[name] = false;
}
