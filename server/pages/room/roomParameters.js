import { postToHost } from '../hostBridge.js';

const TICKET_RENEWAL_INTERVAL_MS = 4 * 60_000;

function parseRoomUrl(roomUrl) {
  const parameters = new URLSearchParams(new URL(roomUrl).hash.slice(1));
  return {
    sessionId: parameters.get('sessionId'),
    role: parameters.get('role'),
    speakerCount: Number(parameters.get('speakerCount')),
    iceServers: JSON.parse(parameters.get('iceServers')),
    ticket: parameters.get('ticket'),
  };
}

export const roomParameters = parseRoomUrl(window.location.href);

export function updateRoomParameters(roomUrl) {
  Object.assign(roomParameters, parseRoomUrl(roomUrl));
}

/** Only the app's sign-in token can obtain a ticket, so a leaked ticket cannot renew itself. */
export function requestTicket() {
  postToHost({ type: 'ticketNeeded' });
}

export function startTicketRenewal() {
  setInterval(requestTicket, TICKET_RENEWAL_INTERVAL_MS);
}
