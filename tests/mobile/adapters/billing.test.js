import { createBilling } from '@/adapters/billing';

const billing = createBilling({ supportEmail: 'help@apronlog.example' });

test('lists both plans without prices, with the support address', async () => {
  expect(await billing.getPlans()).toEqual({
    canPurchase: false,
    supportEmail: 'help@apronlog.example',
    plans: ['lite', 'pro'].map((plan) => ({ plan, priceText: null })),
  });
});

test('refuses a purchase with purchase_unavailable', async () => {
  await expect(billing.purchase('pro')).rejects.toMatchObject({ code: 'purchase_unavailable' });
});

test('has no purchase to restore', async () => {
  expect(await billing.restore()).toBeNull();
});

test("reports the server's entitlement", () => {
  const entitlement = { plan: 'lite', trialEndsAt: null };

  expect(billing.currentEntitlement(entitlement)).toEqual(entitlement);
});
