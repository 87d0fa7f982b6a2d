import { MAX_BATCH_BYTES } from '@apronlog/domain';
import express from 'express';
import { createSyncController } from '../controllers/syncController.js';
import { validateRequest } from '../middlewares/validateRequest.js';
import { pullQuerySchema, pushBodySchema } from '../validation/syncSchemas.js';

export function createSyncRouter(dependencies) {
  const { pullWrites, pushWrites } = createSyncController(dependencies);
  const parseJson = express.json({ limit: MAX_BATCH_BYTES });

  return express
    .Router()
    .get('/', validateRequest('query', pullQuerySchema), pullWrites)
    .post('/', parseJson, validateRequest('body', pushBodySchema), pushWrites);
}
