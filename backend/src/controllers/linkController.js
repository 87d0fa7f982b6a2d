import * as accountService from '../services/accountService.js';
import * as linkService from '../services/linkService.js';
import {
  renderConfirmationPage,
  renderConfirmedPage,
  renderExpiredPage,
  renderSignInPage,
} from '../views/linkPages.js';

export function createLinkController({ pool }) {
  return {
    async showSignInPage(request, response) {
      const { token, language } = response.locals.input;
      const link = await linkService.findSignInLink(pool, token);
      if (!link) return response.status(410).send(renderExpiredPage(language));
      response.send(renderSignInPage({ language, token, ...link }));
    },

    async showConfirmationPage(request, response) {
      const { token, language } = response.locals.input;
      const account = await linkService.findConfirmationAccount(pool, token);
      if (!account) return response.status(410).send(renderExpiredPage(language));
      if (account.isEmailConfirmed) return response.send(renderConfirmedPage(language));
      response.send(renderConfirmationPage({ language, email: account.email, token }));
    },

    async confirmEmail(request, response) {
      const { token, language, password } = response.locals.input;
      const account = await linkService.findConfirmationAccount(pool, token);
      if (!account) return response.status(410).send(renderExpiredPage(language));

      const isConfirmed = await accountService.confirmEmail(pool, account, password);
      if (isConfirmed) return response.send(renderConfirmedPage(language));
      const { email } = account;
      response.status(401).send(renderConfirmationPage({ language, email, token, hasError: true }));
    },
  };
}
