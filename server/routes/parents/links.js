import { pageQuerySchema } from '@frontbench/rules/fields';
import { claimInviteSchema, newInviteSchema } from '@frontbench/rules/parents';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  approveLink,
  claimInvite,
  issueInvite,
  listLinks,
  removeLink,
} from '../../services/parents/links.js';

export function createParentLinksRouter(context) {
  const router = Router();

  router.get('/parent-links', async (request, response) => {
    response.json(await listLinks(context, request.user, pageQuerySchema.parse(request.query)));
  });

  router.post('/parent-links', async (request, response) => {
    const input = newInviteSchema.parse(request.body);
    response.status(201).json(await issueInvite(context, request.user, input));
  });

  router.post('/parent-links/claim', async (request, response) => {
    response.json(await claimInvite(context, request.user, claimInviteSchema.parse(request.body)));
  });

  router.post('/parent-links/:id/approve', async (request, response) => {
    response.json(await approveLink(context, request.user, getIdParam(request)));
  });

  router.delete('/parent-links/:id', async (request, response) => {
    await removeLink(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
