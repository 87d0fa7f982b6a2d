import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/responses.js';
import { OWNER_PIN } from '../../support/testKitchen.js';
import {
  addKitchenAccount,
  OTHER_LOGIN,
  readStoredSession,
  renderSignedOutApp,
  saveSupplier,
  signInFromWelcome,
} from '../support/accountActions.js';
import { OWNER_LOGIN, renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressKeys, resumeAppAt } from '../support/userActions.js';

async function renderAppWithPendingWrite() {
  const app = await renderApp();
  app.server.faults.isOffline = true;
  await saveSupplier('Aegean Meats');
  return app;
}

async function signInToPinLock(login) {
  await signInFromWelcome(login);
  await screen.findByText('Enter your PIN');
}

describe('first pull', () => {
  async function signInWithFailingPull() {
    const app = await renderSignedOutApp();
    app.server.faults.getResponse = (routeName) =>
      routeName === 'GET /sync' && createErrorResponse(500, 'internal_error');
    await signInFromWelcome(OWNER_LOGIN);
    await screen.findByText('Your records have not downloaded yet');
    return app;
  }

  test('counts the records of the pages pulled so far', async () => {
    const { server, account } = await renderSignedOutApp();
    const { writes, entitlement } = account;
    server.faults.getResponse = (routeName) => {
      if (routeName !== 'GET /sync') return null;
      server.faults.delayMs = 5000;
      return { status: 200, data: { writes, entitlement, cursor: '2', hasMore: true } };
    };

    await signInFromWelcome(OWNER_LOGIN);

    expect(await screen.findByText('2 records downloaded')).toBeOnTheScreen();
  });

  test('reaches the PIN lock on a retry after a failure', async () => {
    const { server } = await signInWithFailingPull();
    server.faults.getResponse = null;

    await pressButton('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('can sign out after a failure', async () => {
    const app = await signInWithFailingPull();

    await pressButton('Sign out');

    expect(await readStoredSession(app)).toBeNull();
  });
});

test('reaches the PIN lock offline with an expired access token', async () => {
  const { server, launchApp } = await renderApp();
  server.faults.isOffline = true;
  jest.setSystemTime(new Date('2027-01-09T08:00:00.000Z'));

  await launchApp();

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

describe('revoked session', () => {
  async function revokeSessionWithPendingWrite() {
    const app = await renderAppWithPendingWrite();
    app.server.revokeSessions();
    app.server.faults.isOffline = false;
    await resumeAppAt('2027-01-07T10:43:00.000Z');
    return app;
  }

  test('says at Welcome that unsynced records are safe', async () => {
    await revokeSessionWithPendingWrite();

    expect(screen.getByText(/Records that had not synced are safe/)).toBeOnTheScreen();
  });

  test('sends the pending write after the next sign-in', async () => {
    const { getServerPayloads } = await revokeSessionWithPendingWrite();

    await signInToPinLock(OWNER_LOGIN);

    expect(getServerPayloads('contacts')).toMatchObject([{ name: 'Aegean Meats' }]);
  });
});

describe('sign out', () => {
  async function openSignOutQuestion() {
    const app = await renderAppWithPendingWrite();
    await openMoreItem('Settings');
    await pressButton('Sign out');
    return app;
  }

  async function signOutAndReconnect() {
    const app = await openSignOutQuestion();
    await pressButton('Sign out');
    app.server.faults.isOffline = false;
    return app;
  }

  test('warns of unsynced records', async () => {
    await openSignOutQuestion();

    expect(screen.getByText(/1 record has not synced/)).toBeOnTheScreen();
  });

  test('keeps the session when the question is declined', async () => {
    const app = await openSignOutQuestion();

    await pressButton('Cancel');

    expect(await readStoredSession(app)).toMatchObject({ kitchenId: app.kitchen.kitchenId });
  });

  test('works offline', async () => {
    await openSignOutQuestion();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  });

  test('sends the pending write when the same owner signs in', async () => {
    const { getServerPayloads } = await signOutAndReconnect();

    await signInToPinLock(OWNER_LOGIN);

    expect(getServerPayloads('contacts')).toMatchObject([{ name: 'Aegean Meats' }]);
  });

  test('does not send the pending write to another account', async () => {
    const { server } = await signOutAndReconnect();
    const otherAccount = addKitchenAccount(server, OTHER_LOGIN, 'Deniz Café');

    await signInToPinLock(OTHER_LOGIN);

    expect(otherAccount.writes.map(({ table }) => table)).toEqual(['kitchens', 'staff']);
  });

  test('does not show the pending write to another account', async () => {
    const { server } = await signOutAndReconnect();
    addKitchenAccount(server, OTHER_LOGIN, 'Deniz Café');
    await signInToPinLock(OTHER_LOGIN);
    await pressKeys(OWNER_PIN);

    await openMoreItem('Suppliers and contacts');

    expect(screen.queryByText('Aegean Meats')).toBeNull();
  });
});
