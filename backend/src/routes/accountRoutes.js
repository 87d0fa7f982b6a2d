import express from 'express';
import { createAccountController } from '../controllers/accountController.js';
import { requireRecentSignIn } from '../middlewares/requireSession.js';
import { validateJsonBody } from '../middlewares/validateRequest.js';
import { passwordBodySchema } from '../validation/accountSchemas.js';

export function createAccountRouter(dependencies) {
  const { changePassword, deleteAccount } = createAccountController(dependencies);

  return express
    .Router()
    .put('/password', requireRecentSignIn, validateJsonBody(passwordBodySchema), changePassword)
    .delete('/', requireRecentSignIn, deleteAccount);
}
