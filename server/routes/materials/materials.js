import {
  materialChangesSchema,
  materialIdsSchema,
  materialQuerySchema,
  materialViewSchema,
  newMaterialSchema,
} from '@frontbench/rules/materials';
import { Router } from 'express';
import { getIdParam } from '../../middleware/params.js';
import {
  getMaterial,
  listChapters,
  listMaterials,
  listRevisions,
  recordView,
} from '../../services/materials/reading.js';
import {
  createMaterial,
  deleteMaterial,
  updateMaterial,
} from '../../services/materials/writing.js';

export function createMaterialsRouter(context) {
  const router = Router();

  router.get('/batches/:id/materials', async (request, response) => {
    const query = materialQuerySchema.parse(request.query);
    response.json(await listMaterials(context, request.user, getIdParam(request), query));
  });

  router.post('/batches/:id/materials', async (request, response) => {
    const input = newMaterialSchema.parse(request.body);
    const material = await createMaterial(context, request.user, getIdParam(request), input);
    response.status(201).json(material);
  });

  router.get('/batches/:id/chapters', async (request, response) => {
    response.json(await listChapters(context, request.user, getIdParam(request)));
  });

  // A POST, because the ids of a device's saved material can exceed the length of a URL.
  router.post('/materials/revisions', async (request, response) => {
    const input = materialIdsSchema.parse(request.body);
    response.json(await listRevisions(context, request.user, input));
  });

  router.get('/materials/:id', async (request, response) => {
    response.json(await getMaterial(context, request.user, getIdParam(request)));
  });

  router.patch('/materials/:id', async (request, response) => {
    const changes = materialChangesSchema.parse(request.body);
    response.json(await updateMaterial(context, request.user, getIdParam(request), changes));
  });

  router.delete('/materials/:id', async (request, response) => {
    await deleteMaterial(context, request.user, getIdParam(request));
    response.status(204).end();
  });

  router.put('/materials/:id/view', async (request, response) => {
    const input = materialViewSchema.parse(request.body);
    await recordView(context, request.user, getIdParam(request), input);
    response.status(204).end();
  });

  return router;
}
