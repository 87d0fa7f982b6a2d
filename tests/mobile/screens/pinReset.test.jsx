import { screen } from '@testing-library/react-native';
import { OWNER_PIN } from '../../support/testKitchen.js';
import {
  addKitchenAccount,
  createKitchenWithStaff,
  launchAppFromLink,
  openLink,
  OTHER_LOGIN,
  queryPinLock,
  readStoredSession,
  requestLink,
  STAFF_PIN,
  submitCredentials,
} from '../support/accountActions.js';
import { OWNER_LOGIN, renderApp } from '../support/renderApp.jsx';
import { pressButton, pressKeys, resumeAppAt } from '../support/userActions.js';

const NEW_PIN = '2468';
const WRONG_ACCOUNT_MESSAGE = 'That account does not own this kitchen. Nothing has changed.';

async function openPinReset(options) {
  const app = await renderApp({ kitchen: createKitchenWithStaff(), pin: null, ...options });
  addKitchenAccount(app.server, OTHER_LOGIN, 'Deniz Café');
  await pressButton('Forgotten your PIN?');
  return app;
}

async function resetOwnerPin() {
  await submitCredentials(OWNER_LOGIN);
  await pressKeys(NEW_PIN + NEW_PIN);
}

test('tells staff to ask a manager', async () => {
  await openPinReset();

  expect(screen.getByText('Staff: ask a manager')).toBeOnTheScreen();
});

test('stays locked after a reset', async () => {
  await openPinReset();

  await resetOwnerPin();

  expect(queryPinLock()).toBeOnTheScreen();
});

test.each(['trial', 'expired'])('unlocks with the new PIN on the %s plan', async (plan) => {
  await openPinReset({ plan });
  await resetOwnerPin();

  await pressKeys(NEW_PIN);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('refuses the old PIN', async () => {
  await openPinReset();
  await resetOwnerPin();

  await pressKeys(OWNER_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('attributes the change to the owner, not to the last person who unlocked', async () => {
  const { kitchen, account } = await renderApp({
    kitchen: createKitchenWithStaff(),
    pin: STAFF_PIN,
  });
  await resumeAppAt('2027-01-07T10:52:00.000Z');
  await pressButton('Forgotten your PIN?');

  await resetOwnerPin();

  expect(account.writes.at(-1)).toMatchObject({
    staffId: kitchen.ownerUserId,
    payload: { name: 'Elif' },
  });
});

test("refuses another person's PIN", async () => {
  await openPinReset();
  await submitCredentials(OWNER_LOGIN);

  await pressKeys(STAFF_PIN);

  expect(screen.getByText('Someone else uses that PIN. Choose another.')).toBeOnTheScreen();
});

describe.each([
  ['a wrong password', { ...OWNER_LOGIN, password: 'wrong horse' }, /password is not right/],
  ['another account', OTHER_LOGIN, WRONG_ACCOUNT_MESSAGE],
])('with %s', (_, login, expectedMessage) => {
  test('explains the refusal', async () => {
    await openPinReset();

    await submitCredentials(login);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the session', async () => {
    const app = await openPinReset();
    const expectedSession = await readStoredSession(app);

    await submitCredentials(login);

    expect(await readStoredSession(app)).toEqual(expectedSession);
  });
});

test.each([
  ['while the app runs', openLink],
  ['on a cold start', launchAppFromLink],
])("asks for a new PIN after the owner's link %s", async (_, deliverLink) => {
  const app = await openPinReset();
  const url = await requestLink(app, OWNER_LOGIN.email);

  await deliverLink(app, url);

  expect(await screen.findByRole('heading', { name: 'New PIN' })).toBeOnTheScreen();
});

test('syncs the new PIN when the link revokes the earlier session', async () => {
  const app = await openPinReset();
  const url = await requestLink(app, OWNER_LOGIN.email);
  app.server.revokeSessions();
  await openLink(app, url);

  await pressKeys(NEW_PIN + NEW_PIN);

  expect(app.getServerPayloads('staff').map(({ name }) => name)).toEqual(['Elif', 'Sam', 'Elif']);
});

test("refuses another account's link", async () => {
  const app = await openPinReset();

  await openLink(app, await requestLink(app, OTHER_LOGIN.email));

  expect(await screen.findByText(WRONG_ACCOUNT_MESSAGE)).toBeOnTheScreen();
});

test('asks the owner to sign in again after 10 minutes', async () => {
  await openPinReset();
  await submitCredentials(OWNER_LOGIN);

  await resumeAppAt('2027-01-07T10:52:00.000Z');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});
