import { colors } from '@frontbench/rules/palette';
import { escape } from 'es-toolkit/string';
import { Router } from 'express';

const MAX_DISPLAYED_MESSAGES = 200;

function renderMessage({ channel, to, subject = '', text }) {
  return `<article><small>${channel} to ${escape(to)}</small>
    <h2>${escape(subject)}</h2><p>${escape(text)}</p></article>`;
}

function renderInbox(messages) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5">
    <title>Frontbench development inbox</title>
    <style>
      body { font: 16px system-ui; max-width: 40rem; margin: auto; padding: 1rem; background: ${colors.page} }
      article { background: ${colors.white}; border-radius: 1rem; padding: 1rem; margin: 1rem 0 }
      h2 { font-size: 1rem; margin: 0.25rem 0 } p { white-space: pre-wrap; margin: 0 }
    </style>
    <h1>Sent mail and SMS</h1>
    ${messages.map(renderMessage).join('') || '<p>Nothing has been sent yet.</p>'}`;
}

/** Stand-ins for the mail and SMS gateways that keep their messages, newest first. */
export function createInbox() {
  const messages = [];
  const createSender = (channel) => ({
    async send(message) {
      messages.unshift({ channel, ...message });
    },
  });

  const router = Router();
  router.get('/dev/inbox.json', (request, response) => response.json(messages));
  router.get('/dev/inbox', (request, response) => {
    response.send(renderInbox(messages.slice(0, MAX_DISPLAYED_MESSAGES)));
  });

  return { messages, router, mail: createSender('email'), sms: createSender('sms') };
}
