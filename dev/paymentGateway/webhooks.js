import { createHmac, randomUUID } from 'node:crypto';

/** `events` keeps every emitted event, so that tests can repeat and reorder them. */
export function createWebhookSender(webhookUrl, signingKey, faults) {
  const events = [];

  /** Resolves to the HTTP status of the reply. */
  async function deliverEvent(event, key = signingKey) {
    const body = JSON.stringify(event);
    const signature = createHmac('sha512', key).update(body).digest('hex');
    const headers = { 'Content-Type': 'application/json', 'X-Webhook-Signature-512': signature };
    const response = await fetch(webhookUrl, { method: 'POST', headers, body });
    await response.arrayBuffer();
    return response.status;
  }

  async function emitEvent(eventType, contentType, object) {
    const event = {
      merchant_id: 'stand_in',
      event_id: `evt_${randomUUID()}`,
      event_type: eventType,
      timestamp: new Date().toISOString(),
      content: { type: contentType, object: structuredClone(object) },
    };
    events.push(event);
    // An undeliverable event is not resent: the server's reconciliation job covers it.
    if (!faults.withholdsWebhooks) await Promise.allSettled([deliverEvent(event)]);
  }

  return { events, deliverEvent, emitEvent };
}
