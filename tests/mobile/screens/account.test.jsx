import { screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../support/testKitchen.js';
import {
  createKitchenWithStaff,
  launchAppFromLink,
  openSettings,
  readStoredSession,
  requestLink,
  STAFF_PIN,
  submitCredentials,
} from '../support/accountActions.js';
import { OWNER_LOGIN } from '../support/renderApp.jsx';
import { pressButton, pressKeys, typeText } from '../support/userActions.js';

describe('Change password', () => {
  async function changePassword(password) {
    const app = await openSettings();
    await pressButton('Change password');
    await submitCredentials(OWNER_LOGIN);
    await typeText('New password', password);
    await pressButton('Save password');
    return app;
  }

  async function relaunchFromLink() {
    const app = await openSettings({ kitchen: createKitchenWithStaff() });
    await pressButton('Change password');
    await launchAppFromLink(app, await requestLink(app, OWNER_LOGIN.email));
    return app;
  }

  test('saves the password untrimmed', async () => {
    const { account } = await changePassword(' a new secret ');

    expect(account.password).toBe(' a new secret ');
  });

  test('keeps this device syncing', async () => {
    await changePassword('a new secret');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  test('revokes the previous refresh token when the owner signs in again', async () => {
    const app = await openSettings();
    await pressButton('Change password');

    await submitCredentials(OWNER_LOGIN);

    const { refreshToken } = await readStoredSession(app);
    expect([...app.server.sessionsByRefreshToken.keys()]).toEqual([refreshToken]);
  });

  test('refuses a short password', async () => {
    await changePassword('short');

    expect(screen.getByText('Write at least 8 characters.')).toBeOnTheScreen();
  });

  test("resumes from a link after a cold start and the owner's PIN", async () => {
    await relaunchFromLink();

    await pressKeys(OWNER_PIN);

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
  });

  test('does not redeem the link for another person', async () => {
    const { server } = await relaunchFromLink();

    await pressKeys(STAFF_PIN);

    expect(server.magicLinks).toMatchObject([{ isUsed: false }]);
  });
});

describe('Delete account', () => {
  async function openDeletionQuestion() {
    const app = await openSettings();
    await pressButton('Delete account');
    await pressButton('Sign in to delete');
    await submitCredentials(OWNER_LOGIN);
    await pressButton('Delete account');
    return app;
  }

  function listKitchenKeys({ adapters }) {
    return [...adapters.storage.items.keys()].filter((key) => key.startsWith('kitchen/'));
  }

  test('offers an export first', async () => {
    await openSettings();
    await pressButton('Delete account');

    await pressButton('Export your records first');

    expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  test('keeps the account when the question is declined', async () => {
    const { server } = await openDeletionQuestion();

    await pressButton('Cancel');

    expect(server.accountsByEmail.has(OWNER_LOGIN.email)).toBe(true);
  });

  test('deletes the account on the server', async () => {
    const { server } = await openDeletionQuestion();

    await pressButton('Delete everything');

    expect(server.accountsByEmail.has(OWNER_LOGIN.email)).toBe(false);
  });

  test('returns to Welcome', async () => {
    await openDeletionQuestion();

    await pressButton('Delete everything');

    expect(screen.getByText('Ready when the inspector walks in')).toBeOnTheScreen();
  });

  test("removes this kitchen's storage and no other's", async () => {
    const app = await openDeletionQuestion();
    await app.adapters.storage.setItem('kitchen/other/pending/1', '{}');

    await pressButton('Delete everything');

    expect(listKitchenKeys(app)).toEqual(['kitchen/other/pending/1']);
  });

  test("removes this kitchen's files", async () => {
    const { adapters, kitchen } = await openDeletionQuestion();
    await adapters.fileStore.saveFile({ kitchenId: kitchen.kitchenId, fileKey: 'a' }, [1]);

    await pressButton('Delete everything');

    expect(adapters.fileStore.storedFiles.size).toBe(0);
  });

  test('cancels scheduled notifications', async () => {
    const { adapters } = await openDeletionQuestion();
    await adapters.notifier.schedule({ id: 'closing' });

    await pressButton('Delete everything');

    expect(adapters.notifier.scheduled.size).toBe(0);
  });

  test('keeps the storage while the server is unreachable', async () => {
    const app = await openDeletionQuestion();
    const expectedKeys = listKitchenKeys(app);
    app.server.faults.isOffline = true;

    await pressButton('Delete everything');

    expect(listKitchenKeys(app)).toEqual(expectedKeys);
  });

  test('removes the storage on a second try after a storage failure', async () => {
    const app = await openDeletionQuestion();
    jest.spyOn(app.adapters.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await pressButton('Delete everything');
    await pressButton('Delete account');

    await pressButton('Delete everything');

    expect(listKitchenKeys(app)).toEqual([]);
  });
});
