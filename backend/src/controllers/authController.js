import * as authService from '../services/authService.js';
import * as linkService from '../services/linkService.js';
import * as sessionService from '../services/sessionService.js';

export function createAuthController(dependencies) {
  return {
    async registerAccount(request, response) {
      const { input } = response.locals;
      response.status(201).json(await authService.registerAccount(dependencies, input));
    },

    async signInWithPassword(request, response) {
      response.json(await authService.signInWithPassword(dependencies, response.locals.input));
    },

    async sendSignInLink(request, response) {
      await linkService.sendSignInLink(dependencies, response.locals.input);
      response.status(202).json({});
    },

    async signInWithLink(request, response) {
      response.json(await authService.signInWithLink(dependencies, response.locals.input.token));
    },

    async refreshSession(request, response) {
      const { refreshToken } = response.locals.input;
      response.json(await sessionService.refreshSession(dependencies, refreshToken));
    },

    async endSession(request, response) {
      await sessionService.endSession(dependencies.pool, response.locals.input.refreshToken);
      response.status(204).end();
    },
  };
}
