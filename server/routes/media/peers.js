import express, { Router } from 'express';
import { z } from 'zod';
import { verifyClassTicket } from '../../media/classTickets.js';
import { readBearerToken } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { createRateLimit } from '../../services/rateLimit.js';

const MAX_REQUESTS_PER_MINUTE = 120;
const PEER_ROLES = ['presenter', 'speaker', 'viewer'];

const qualityField = z.enum(['full', 'small', 'audio']);
const qualitySchema = z.object({ quality: qualityField });
const offerBodySchema = z.string('Send the offer as application/sdp.');
const peerOptionsSchema = z.object({
  pageId: z.string().max(64).default(''),
  intent: z.enum(['join', 'reconnect', 'takeover']).default('join'),
  quality: qualityField.default('full'),
});

/** WHIP and WHEP style endpoints. Their bearer token is the class ticket, not the sign-in token. */
export function createPeersRouter(context) {
  const router = Router();
  const enforceRateLimit = createRateLimit({ count: MAX_REQUESTS_PER_MINUTE, seconds: 60 });

  async function authenticateTicket(request, response, next) {
    const ticket = readBearerToken(request.headers);
    request.user = await verifyClassTicket(context, ticket, getIdParam(request));
    await enforceRateLimit(request.user.id);
    next();
  }

  for (const role of PEER_ROLES) {
    router.post(
      `/sessions/:id/media/${role}`,
      authenticateTicket,
      express.text({ type: 'application/sdp', limit: '32kb' }),
      async (request, response) => {
        const answer = await context.media.connectPeer(
          request.user,
          getIdParam(request),
          role,
          offerBodySchema.parse(request.body),
          peerOptionsSchema.parse(request.query),
        );
        response.status(201).type('application/sdp').send(answer);
      },
    );
  }

  router.patch(
    '/sessions/:id/media/viewer',
    authenticateTicket,
    express.json({ limit: '1kb' }),
    async (request, response) => {
      const { quality } = qualitySchema.parse(request.body);
      await context.media.setQuality(request.user, getIdParam(request), quality);
      response.sendStatus(204);
    },
  );

  return router;
}
