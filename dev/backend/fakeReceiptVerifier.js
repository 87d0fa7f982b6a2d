import { PLAN_FEATURES } from '@apronlog/domain';

/** Accepts the receipt `dev-receipt:<plan>`. */
export const fakeReceiptVerifier = {
  async verifyReceipt({ receipt }) {
    const plan = Object.keys(PLAN_FEATURES).find((name) => receipt === `dev-receipt:${name}`);
    return plan ? { plan } : null;
  },
};
