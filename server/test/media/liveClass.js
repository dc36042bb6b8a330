import supertest from 'supertest';
import { createRoomUrl } from '../../media/classTickets.js';
import { getSigningSecret } from '../../services/institute.js';
import { findUserByToken } from '../../services/tokens.js';
import { createLiveSession } from '../classroom/support.js';
import { createBatchWithMembers, insertRow } from '../support/factories.js';

/** A batch with a live session, and the app's address of that class as `path`. */
export async function createLiveClass(server, sessionOverrides) {
  const members = await createBatchWithMembers(server);
  const session = await createLiveSession(server, members.batch, sessionOverrides);
  return { ...members, session, path: `sessions/${session.id}/live` };
}

export async function fetchRoomAccess(user, session) {
  const { body } = await user.api.post(`/sessions/${session.id}/join`).expect(200);
  return body;
}

/** Signs a class ticket whether or not `user` may join, like one issued before access was lost. */
export async function createTicket(server, user, session) {
  const signingSecret = await getSigningSecret(server);
  const context = { signingSecret, clock: server.clock, settings: { PUBLIC_URL: server.url } };
  const roomUrl = createRoomUrl(context, await findUserByToken(server, user.token), session);
  return new URLSearchParams(new URL(roomUrl).hash.slice(1)).get('ticket');
}

/** `path` is the peer's role, with an optional query. */
export function postOffer(server, session, ticket, path, sdp) {
  return supertest(server.url)
    .post(`/sessions/${session.id}/media/${path}`)
    .auth(ticket, { type: 'bearer' })
    .type('application/sdp')
    .buffer()
    .send(sdp);
}

export function insertAllowedHand(server, session, student) {
  return insertRow(server, 'hand_raises', {
    sessionId: session.id,
    studentId: student.id,
    raisedAt: server.clock.now(),
    state: 'allowed',
  });
}
