import express from 'express';
import { createBillingController } from '../controllers/billingController.js';
import { validateJsonBody } from '../middlewares/validateRequest.js';
import { purchaseBodySchema } from '../validation/billingSchemas.js';

export function createBillingRouter(dependencies) {
  const { submitPurchase } = createBillingController(dependencies);

  return express.Router().post('/purchases', validateJsonBody(purchaseBodySchema), submitPurchase);
}
