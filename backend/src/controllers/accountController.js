import * as accountService from '../services/accountService.js';

export function createAccountController(dependencies) {
  return {
    async changePassword(request, response) {
      const { session, input } = response.locals;
      response.json(await accountService.changePassword(dependencies, session, input.password));
    },

    async deleteAccount(request, response) {
      await accountService.deleteAccount(dependencies.pool, response.locals.session);
      response.status(204).end();
    },
  };
}
