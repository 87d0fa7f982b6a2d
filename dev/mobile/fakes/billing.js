import { AppError } from '../../../mobile/errors/AppError.js';
import { takeNextValue } from './nextValues.js';

const buildPurchase = (plan) => ({ receipt: `dev-receipt:${plan}` });

export function createFakeBilling() {
  const billing = {
    /** 'cancelled' or 'refused'. Otherwise the next purchase succeeds. */
    nextPurchaseOutcome: undefined,
    /** The plan that `restore` finds. A purchase sets it. */
    ownedPlan: null,
    /** `{ plan, trialEndsAt }` to report in place of the server's entitlement. */
    entitlement: null,
    requestedPlans: [],

    getPlans: async () => ({
      canPurchase: true,
      supportEmail: 'support@apronlog.example',
      plans: [
        { plan: 'lite', priceText: '£4.99' },
        { plan: 'pro', priceText: '£14.99' },
      ],
    }),

    async purchase(plan) {
      billing.requestedPlans.push(plan);
      const outcome = takeNextValue(billing, 'nextPurchaseOutcome');
      if (outcome === 'cancelled') return null;
      if (outcome === 'refused') {
        throw new AppError('purchase_refused', 'nextPurchaseOutcome is "refused"');
      }
      billing.ownedPlan = plan;
      return buildPurchase(plan);
    },

    restore: async () => (billing.ownedPlan ? buildPurchase(billing.ownedPlan) : null),

    currentEntitlement: (serverEntitlement) => billing.entitlement ?? serverEntitlement,
  };
  return billing;
}
