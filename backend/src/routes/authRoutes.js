import express from 'express';
import { createAuthController } from '../controllers/authController.js';
import { validateJsonBody } from '../middlewares/validateRequest.js';
import {
  loginBodySchema,
  magicLinkBodySchema,
  refreshTokenBodySchema,
  registerBodySchema,
  verifyLinkBodySchema,
} from '../validation/accountSchemas.js';

export function createAuthRouter(dependencies) {
  const {
    registerAccount,
    signInWithPassword,
    sendSignInLink,
    signInWithLink,
    refreshSession,
    endSession,
  } = createAuthController(dependencies);
  const { limitAddressLogins, limitEmailLogins, limitMails } = dependencies.rateLimiters;
  const limitLogins = [limitAddressLogins, limitEmailLogins];

  return express
    .Router()
    .post('/register', validateJsonBody(registerBodySchema), limitMails, registerAccount)
    .post('/login', validateJsonBody(loginBodySchema), limitLogins, signInWithPassword)
    .post('/magic-link', validateJsonBody(magicLinkBodySchema), limitMails, sendSignInLink)
    .post('/magic-link/verify', validateJsonBody(verifyLinkBodySchema), signInWithLink)
    .post('/refresh', validateJsonBody(refreshTokenBodySchema), refreshSession)
    .post('/logout', validateJsonBody(refreshTokenBodySchema), endSession);
}
