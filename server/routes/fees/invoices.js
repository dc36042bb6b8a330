import {
  discountSchema,
  invoiceQuerySchema,
  newInvoiceSchema,
  officePaymentSchema,
  reasonSchema,
  receiptQuerySchema,
  splitSchema,
} from '@frontbench/rules/fees';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { voidInvoicesDueAfterRemoval } from '../../services/fees/formerStudents.js';
import {
  discountInvoice,
  recordOfficePayment,
  splitInvoice,
  voidInvoice,
} from '../../services/fees/invoiceChanges.js';
import {
  createInvoice,
  getInvoice,
  listInvoices,
  listStudentInvoices,
} from '../../services/fees/invoices.js';
import { getReceipt } from '../../services/fees/payments.js';

export function createInvoicesRouter(context) {
  const router = Router();
  const requireAdmin = requireRole('admin');

  router.get('/students/:id/invoices', async (request, response) => {
    const page = pageQuerySchema.parse(request.query);
    response.json(await listStudentInvoices(context, request.user, getIdParam(request), page));
  });

  router.get('/invoices/:id', async (request, response) => {
    response.json(await getInvoice(context, request.user, getIdParam(request)));
  });

  router.get('/invoices/:id/receipt', async (request, response) => {
    const { paymentId } = receiptQuerySchema.parse(request.query);
    response.json(await getReceipt(context, request.user, getIdParam(request), paymentId));
  });

  router.get('/invoices', requireAdmin, async (request, response) => {
    response.json(await listInvoices(context, invoiceQuerySchema.parse(request.query)));
  });

  router.post('/invoices', requireAdmin, async (request, response) => {
    const input = newInvoiceSchema.parse(request.body);
    response.status(201).json(await createInvoice(context, request.user, input));
  });

  router.post('/invoices/:id/office-payments', requireAdmin, async (request, response) => {
    const input = officePaymentSchema.parse(request.body);
    const invoice = await recordOfficePayment(context, request.user, getIdParam(request), input);
    response.status(201).json(invoice);
  });

  router.put('/invoices/:id/discount', requireAdmin, async (request, response) => {
    const input = discountSchema.parse(request.body);
    response.json(await discountInvoice(context, request.user, getIdParam(request), input));
  });

  router.post('/invoices/:id/split', requireAdmin, async (request, response) => {
    const input = splitSchema.parse(request.body);
    response.json(await splitInvoice(context, request.user, getIdParam(request), input));
  });

  router.post('/invoices/:id/void', requireAdmin, async (request, response) => {
    const input = reasonSchema.parse(request.body);
    response.json(await voidInvoice(context, request.user, getIdParam(request), input));
  });

  router.post(
    '/students/:id/invoices/void-after-removal',
    requireAdmin,
    async (request, response) => {
      await voidInvoicesDueAfterRemoval(context, request.user, getIdParam(request));
      response.status(204).end();
    },
  );

  return router;
}
