import { once } from 'node:events';
import express from 'express';
import { createHyperswitchPayments } from '../../server/gateways/hyperswitch.js';
import { generateToken } from '../../server/services/secrets.js';
import { createApiRouter } from './apiRouter.js';
import { createCheckoutRouter } from './checkoutRouter.js';
import { createGatewayStore } from './store.js';
import { createWebhookSender } from './webhooks.js';

/**
 * Starts an in-memory stand-in for Hyperswitch on a port of its own. `payments` is the real adapter,
 * pointed at it. Tests drive it through `store`, `webhooks` and `faults`.
 */
export async function startPaymentGateway({ HOST, PUBLIC_URL }) {
  const app = express();
  const httpServer = app.listen(0, HOST);
  await once(httpServer, 'listening');
  const url = `http://${new URL(PUBLIC_URL).hostname}:${httpServer.address().port}`;
  const settings = {
    HYPERSWITCH_URL: url,
    HYPERSWITCH_API_KEY: generateToken(),
    HYPERSWITCH_WEBHOOK_KEY: generateToken(),
  };

  const faults = { isDown: false, withholdsWebhooks: false, delaysRefunds: false };
  const webhookUrl = `${PUBLIC_URL}/webhooks/payments`;
  const webhooks = createWebhookSender(webhookUrl, settings.HYPERSWITCH_WEBHOOK_KEY, faults);
  const store = createGatewayStore(webhooks, faults);
  app.use(createCheckoutRouter(store), createApiRouter(store, settings, faults));

  async function close() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  return {
    payments: createHyperswitchPayments(settings),
    settings,
    store,
    webhooks,
    faults,
    close,
  };
}
