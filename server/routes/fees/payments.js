import { paymentQuerySchema, reasonSchema, refundSchema } from '@frontbench/rules/fees';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { keepPayment, listPayments } from '../../services/fees/payments.js';
import { refundPayment } from '../../services/fees/refunds.js';

export function createPaymentsRouter(context) {
  const router = Router();
  router.use('/payments', requireRole('admin'));

  router.get('/payments', async (request, response) => {
    response.json(await listPayments(context, paymentQuerySchema.parse(request.query)));
  });

  router.post('/payments/:id/keep', async (request, response) => {
    const input = reasonSchema.parse(request.body);
    response.json(await keepPayment(context, request.user, getIdParam(request), input));
  });

  router.post('/payments/:id/refunds', async (request, response) => {
    const input = refundSchema.parse(request.body);
    const payment = await refundPayment(context, request.user, getIdParam(request), input);
    response.status(201).json(payment);
  });

  return router;
}
