import {
  emailCodeSchema,
  emailChangeSchema,
  passwordChangeSchema,
  phoneCodeSchema,
  phoneChangeSchema,
  profileChangesSchema,
} from '@frontbench/rules/accounts';
import { pageQuerySchema } from '@frontbench/rules/fields';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import { listDevices, signOutDevice } from '../../services/accounts/devices.js';
import {
  changeContact,
  changePassword,
  requestContactCode,
  updateProfile,
} from '../../services/accounts/profile.js';
import { getUser } from '../../services/accounts/users.js';
import { revokeToken } from '../../services/tokens.js';

export function createProfileRouter(context) {
  const router = Router();

  function addContactRoutes(channel, requestSchema, changeSchema) {
    router.post(`/me/${channel}/request`, async (request, response) => {
      await requestContactCode(context, request.user, channel, requestSchema.parse(request.body));
      response.status(204).end();
    });

    router.put(`/me/${channel}`, async (request, response) => {
      const input = changeSchema.parse(request.body);
      response.json(await changeContact(context, request.user, channel, input));
    });
  }

  router.post('/auth/signout', async (request, response) => {
    await revokeToken(context, request.user.id, request.user.tokenId);
    response.status(204).end();
  });

  router.get('/me', async (request, response) => {
    response.json(await getUser(context, request.user.id));
  });

  router.patch('/me', async (request, response) => {
    const changes = profileChangesSchema.parse(request.body);
    response.json(await updateProfile(context, request.user, changes));
  });

  addContactRoutes('phone', phoneChangeSchema, phoneCodeSchema);
  addContactRoutes('email', emailChangeSchema, emailCodeSchema);

  router.put('/me/password', async (request, response) => {
    const input = passwordChangeSchema.parse(request.body);
    response.json(await changePassword(context, request.user, input));
  });

  router.get('/me/devices', async (request, response) => {
    response.json(await listDevices(context, request.user, pageQuerySchema.parse(request.query)));
  });

  router.delete('/me/devices/:id', async (request, response) => {
    await signOutDevice(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  return router;
}
