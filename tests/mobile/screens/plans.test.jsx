import { screen } from '@testing-library/react-native';
import { createBilling } from '@/adapters/billing';
import { createErrorResponse } from '../../../dev/memoryServer/responses.js';
import { createKitchenWithStaff, openSettings, STAFF_PIN } from '../support/accountActions.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton } from '../support/userActions.js';

async function openPlans({ billing, ...options } = {}) {
  const app = await openSettings(options);
  Object.assign(app.adapters.billing, billing);
  await pressButton('Plan');
  return app;
}

async function buyProOffline() {
  const app = await openPlans();
  app.server.faults.isOffline = true;
  await pressButton('Choose Pro');
  return app;
}

test.each([
  '£14.99 a month',
  'Unlimited staff, each with a PIN',
  '1 user (the owner)',
  'No Bluetooth probes',
  'No analytics',
])('lists "%s" under one plan', async (expectedText) => {
  await openPlans();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says which feature needs an upgrade', async () => {
  await renderApp({ plan: 'lite' });
  await openMoreItem('Staff');

  await pressButton(/^Add/);

  expect(screen.getByText('Adding more staff needs Pro')).toBeOnTheScreen();
});

test.each(['trial', 'lite', 'expired'])('buys Pro from the %s plan', async (plan) => {
  await openPlans({ plan });

  await pressButton('Choose Pro');

  expect(screen.getByText('You are now on Pro')).toBeOnTheScreen();
});

test('does not sell the current plan', async () => {
  await openPlans({ plan: 'pro' });

  expect(screen.queryByRole('button', { name: 'Choose Pro' })).toBeNull();
});

test('shows the entitlement that Billing reports', async () => {
  await openPlans({ billing: { entitlement: { plan: 'expired', trialEndsAt: null } } });

  expect(screen.getByText('No plan: read-only')).toBeOnTheScreen();
});

test.each(['cancelled', 'refused'])('keeps the plan after a %s purchase', async (outcome) => {
  const { account } = await openPlans({ billing: { nextPurchaseOutcome: outcome } });

  await pressButton('Choose Pro');

  expect(account.entitlement.plan).toBe('trial');
});

test('explains a refused payment', async () => {
  await openPlans({ billing: { nextPurchaseOutcome: 'refused' } });

  await pressButton('Choose Pro');

  expect(screen.getByText('The payment was refused. Your plan has not changed.')).toBeOnTheScreen();
});

test('explains a receipt that the server refuses', async () => {
  const { server } = await openPlans();
  server.faults.getResponse = () => createErrorResponse(400, 'invalid_receipt');

  await pressButton('Choose Pro');

  expect(screen.getByText(/The purchase could not be confirmed/)).toBeOnTheScreen();
});

test('sells nothing more while a paid receipt is unconfirmed', async () => {
  await buyProOffline();

  expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
});

test('restores a purchase that did not reach the server', async () => {
  const { server, account } = await buyProOffline();
  server.faults.isOffline = false;

  await pressButton('Restore purchases');

  expect(account.entitlement.plan).toBe('pro');
});

test('says when there is no purchase to restore', async () => {
  await openPlans();

  await pressButton('Restore purchases');

  expect(screen.getByText('No earlier purchase was found.')).toBeOnTheScreen();
});

test('sells nothing to a staff member', async () => {
  await openPlans({ kitchen: createKitchenWithStaff(), pin: STAFF_PIN });

  expect(screen.queryByRole('button', { name: /^(Choose|Restore)/ })).toBeNull();
});

describe('downgrade', () => {
  async function chooseLiteWithStaff() {
    const kitchen = createKitchenWithStaff();
    kitchen.addStaff({ name: 'Former cook', pin: '1111', active: false });
    const app = await openPlans({ kitchen });
    await pressButton('Choose Lite');
    return app;
  }

  test('names the active staff who will be deactivated', async () => {
    await chooseLiteWithStaff();

    expect(screen.getByText(/will stop working: Sam\. Their records are kept/)).toBeOnTheScreen();
  });

  test('buys nothing when the warning is declined', async () => {
    const { adapters } = await chooseLiteWithStaff();

    await pressButton('Cancel');

    expect(adapters.billing.requestedPlans).toEqual([]);
  });

  test('deactivates the extra staff', async () => {
    const { getServerPayloads } = await chooseLiteWithStaff();

    await pressButton('Deactivate them and continue');

    expect(getServerPayloads('staff').at(-1)).toMatchObject({ name: 'Sam', active: false });
  });

  test('needs no warning when the owner works alone', async () => {
    const { account } = await openPlans();

    await pressButton('Choose Lite');

    expect(account.entitlement.plan).toBe('lite');
  });
});

describe('production Billing', () => {
  const billing = createBilling({ supportEmail: 'help@example.com' });

  test('sells nothing', async () => {
    await openPlans({ billing });

    expect(screen.queryByRole('button', { name: /^(Choose|Restore)/ })).toBeNull();
  });

  test('offers the support address', async () => {
    const { adapters } = await openPlans({ billing });

    await pressButton('Plans cannot be bought in the app yet.');

    expect(adapters.links.openedUrls).toEqual(['mailto:help@example.com']);
  });
});
