import * as planService from '../services/planService.js';

export function createBillingController(dependencies) {
  return {
    async submitPurchase(request, response) {
      const { session, input } = response.locals;
      const entitlement = await planService.submitPurchase(dependencies, session, input.receipt);
      response.json({ entitlement });
    },
  };
}
