import express from 'express';
import { createLinkController } from '../controllers/linkController.js';
import { validateRequest } from '../middlewares/validateRequest.js';
import { confirmationFormSchema, linkQuerySchema } from '../validation/accountSchemas.js';

/** The pages that mails link to. Mail scanners follow links, so a GET changes nothing. */
export function createLinkRouter(dependencies) {
  const { showSignInPage, showConfirmationPage, confirmEmail } = createLinkController(dependencies);
  const { limitAddressLogins } = dependencies.rateLimiters;
  const validateForm = [express.urlencoded(), validateRequest('body', confirmationFormSchema)];

  return express
    .Router()
    .get('/sign-in', validateRequest('query', linkQuerySchema), showSignInPage)
    .get('/confirm-email', validateRequest('query', linkQuerySchema), showConfirmationPage)
    .post('/confirm-email', validateForm, limitAddressLogins, confirmEmail);
}
