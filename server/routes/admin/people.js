import { pageQuerySchema } from '@frontbench/rules/fields';
import {
  newPersonSchema,
  parentLinkSchema,
  peopleQuerySchema,
  personDetailsSchema,
  roleChangeSchema,
} from '@frontbench/rules/office';
import { Router } from 'express';
import { requireRole } from '../../middleware/authenticate.js';
import { getIdParam } from '../../middleware/params.js';
import { getPerson, listDeletionRequests, listPeople } from '../../services/admin/directory.js';
import { resendInvitation } from '../../services/admin/invitations.js';
import {
  changeRole,
  createPerson,
  restorePerson,
  suspendPerson,
  updatePerson,
} from '../../services/admin/people.js';
import { linkParent } from '../../services/parents/links.js';

export function createPeopleRouter(context) {
  const router = Router();
  const requireAdmin = requireRole('admin');

  router.get('/users', requireAdmin, async (request, response) => {
    response.json(await listPeople(context, peopleQuerySchema.parse(request.query)));
  });

  router.post('/users', requireAdmin, async (request, response) => {
    const input = newPersonSchema.parse(request.body);
    response.status(201).json(await createPerson(context, request.user, input));
  });

  router.get('/users/:id', requireAdmin, async (request, response) => {
    response.json(await getPerson(context, getIdParam(request)));
  });

  router.put('/users/:id', requireAdmin, async (request, response) => {
    const details = personDetailsSchema.parse(request.body);
    response.json(await updatePerson(context, request.user, getIdParam(request), details));
  });

  router.put('/users/:id/role', requireAdmin, async (request, response) => {
    const input = roleChangeSchema.parse(request.body);
    response.json(await changeRole(context, request.user, getIdParam(request), input));
  });

  router.put('/users/:id/suspension', requireAdmin, async (request, response) => {
    response.json(await suspendPerson(context, request.user, getIdParam(request)));
  });

  router.delete('/users/:id/suspension', requireAdmin, async (request, response) => {
    response.json(await restorePerson(context, request.user, getIdParam(request)));
  });

  router.post('/users/:id/invitation', requireAdmin, async (request, response) => {
    await resendInvitation(context, getIdParam(request));
    response.status(204).end();
  });

  router.post('/office/parent-links', requireAdmin, async (request, response) => {
    const input = parentLinkSchema.parse(request.body);
    response.status(201).json(await linkParent(context, request.user, input));
  });

  router.get('/deletion-requests', requireAdmin, async (request, response) => {
    response.json(await listDeletionRequests(context, pageQuerySchema.parse(request.query)));
  });

  return router;
}
