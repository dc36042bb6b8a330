import { setUpTestServer } from '../support/setUpTestServer.js';
import { createFeeParties, createInvoice } from './support.js';

const server = setUpTestServer({ dependencies: { payments: null } });

test('Pay points to the office', async () => {
  const { admin, student } = await createFeeParties(server);
  const invoice = await createInvoice(admin, student);

  const { body } = await student.api.post(`/invoices/${invoice.id}/pay`).expect(409);

  expect(body.message).toMatch(/office/);
});

test('the webhook address does not exist', async () => {
  await server.api.post('/webhooks/payments').send({}).expect(404);
});
