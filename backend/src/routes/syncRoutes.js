import { MAX_BATCH_BYTES } from '@apronlog/domain';
import express from 'express';
import { createSyncController } from '../controllers/syncController.js';
import { validateJsonBody, validateRequest } from '../middlewares/validateRequest.js';
import { pullQuerySchema, pushBodySchema } from '../validation/syncSchemas.js';

export function createSyncRouter(dependencies) {
  const { pullWrites, pushWrites } = createSyncController(dependencies);

  return express
    .Router()
    .get('/', validateRequest('query', pullQuerySchema), pullWrites)
    .post('/', validateJsonBody(pushBodySchema, MAX_BATCH_BYTES), pushWrites);
}
