import { AppError } from '../errors/AppError.js';

/** Billing without a store: an operator sets the plan on the server. */
export function createBilling({ supportEmail }) {
  return {
    getPlans: async () => ({
      canPurchase: false,
      supportEmail,
      plans: [
        { plan: 'lite', priceText: null },
        { plan: 'pro', priceText: null },
      ],
    }),

    async purchase(plan) {
      throw new AppError('purchase_unavailable', `No store sells plan "${plan}"`);
    },

    restore: async () => null,

    currentEntitlement: (serverEntitlement) => serverEntitlement,
  };
}
