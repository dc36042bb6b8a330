import { MAX_SPEAKERS } from '@frontbench/rules/media';
import { signTicket, verifyTicket } from '../services/tickets.js';
import { createIceServers } from './network.js';

const TICKET_LIFETIME_SECONDS = 10 * 60;
const getTicketScope = (sessionId) => `class:${sessionId}`;

/** The parameters are in the fragment, which browsers send to no server or proxy log. */
export function createRoomUrl(context, user, session) {
  const parameters = new URLSearchParams({
    sessionId: session.id,
    role: user.role,
    speakerCount: MAX_SPEAKERS,
    iceServers: JSON.stringify(createIceServers(context, user)),
    ticket: signTicket(context, user, getTicketScope(session.id), TICKET_LIFETIME_SECONDS),
  });
  return `${context.settings.PUBLIC_URL}/pages/room/#${parameters}`;
}

export function verifyClassTicket(context, ticket, sessionId) {
  return verifyTicket(context, ticket, getTicketScope(sessionId));
}
