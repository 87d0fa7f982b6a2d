import { screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../support/testKitchen.js';
import { createKitchenWithStaff, STAFF_PIN } from '../support/accountActions.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  createKitchenWithConflict,
  REJECTION,
  renderAppWithQueue,
} from '../support/syncFixtures.js';
import { pressButton, resumeAppAt } from '../support/userActions.js';

describe('SyncBadge', () => {
  test('is absent when everything is synced', async () => {
    await renderApp();

    expect(screen.queryByText(/not synced/)).toBeNull();
  });

  test('opens Sync from the count of pending writes', async () => {
    await renderAppWithQueue({ readingCount: 3 });

    await pressButton('3 not synced');

    expect(screen.getByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
  });

  test('labels failed writes as failed', async () => {
    await renderAppWithQueue({ readingCount: 2, error: REJECTION });

    expect(screen.getByRole('button', { name: '2 failed to sync' })).toBeOnTheScreen();
  });
});

describe('SyncNotices', () => {
  function renderAppWithSharedPin(pin) {
    const kitchen = createKitchenWithStaff();
    kitchen.addStaff({ name: 'Ayşe', pin: '1111' });
    kitchen.addStaff({ name: 'Tom', pin: '1111' });
    return renderApp({ kitchen, pin });
  }

  describe.each([
    [
      '1 record could not be sent',
      (pin) => renderAppWithQueue({ readingCount: 1, error: REJECTION, pin }),
    ],
    [
      '1 record was changed on two devices',
      (pin) => renderApp({ kitchen: createKitchenWithConflict(), pin }),
    ],
    ['Some staff have the same PIN', renderAppWithSharedPin],
  ])('"%s"', (title, renderAppWithProblem) => {
    test('opens Sync for a manager', async () => {
      await renderAppWithProblem(OWNER_PIN);

      await pressButton(title);

      expect(screen.getByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
    });

    test('is hidden from a staff member', async () => {
      await renderAppWithProblem(STAFF_PIN);

      expect(screen.queryByText(title)).toBeNull();
    });
  });

  test('warns a staff member of clock skew', async () => {
    const { server, account } = await renderApp({
      kitchen: createKitchenWithStaff(),
      pin: STAFF_PIN,
    });
    const { entitlement } = account;
    const serverTime = '2027-01-07T10:41:00.000Z';
    const data = { writes: [], cursor: '3', hasMore: false, entitlement, serverTime };
    server.faults.getResponse = () => ({ status: 200, data });

    await resumeAppAt('2027-01-07T10:47:00.000Z');

    expect(screen.getByText("This device's clock is wrong")).toBeOnTheScreen();
  });
});

describe('PlanNotice', () => {
  const IN_SEVEN_DAYS = '2027-01-14T10:00:00.000Z';

  test("opens Plan for a manager in the trial's last 7 days", async () => {
    await renderApp({ trialEndsAt: IN_SEVEN_DAYS });

    await pressButton('Free trial: 7 days left');

    expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
  });

  test('is absent with 8 days left', async () => {
    await renderApp({ trialEndsAt: '2027-01-15T10:00:00.000Z' });

    expect(screen.queryByText(/Free trial/)).toBeNull();
  });

  test("hides the trial's end from a staff member", async () => {
    await renderApp({
      kitchen: createKitchenWithStaff(),
      pin: STAFF_PIN,
      trialEndsAt: IN_SEVEN_DAYS,
    });

    expect(screen.queryByText(/Free trial/)).toBeNull();
  });

  test('tells a staff member that an expired plan is read-only', async () => {
    await renderApp({ kitchen: createKitchenWithStaff(), pin: STAFF_PIN, plan: 'expired' });

    expect(screen.getByText('No plan: read-only')).toBeOnTheScreen();
  });
});
