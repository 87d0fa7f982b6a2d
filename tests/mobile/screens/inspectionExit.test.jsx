import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { OWNER_PIN } from '../../support/testKitchen.js';
import {
  createUnrequestedLink,
  launchAppFromLink,
  openLink,
  requestLink,
  STAFF_PIN,
  submitCredentials,
} from '../support/accountActions.js';
import { openInspection } from '../support/inspectionActions.js';
import { OWNER_LOGIN } from '../support/renderApp.jsx';
import {
  advanceTime,
  flushUpdates,
  pressAndroidBack,
  pressButton,
  pressKeys,
} from '../support/userActions.js';

const WRONG_PIN = '0000';
const NEW_PIN = '2468';

function queryInspectionHeading() {
  return screen.queryByRole('heading', { name: 'Inspection Mode' });
}

async function tapNotification({ adapters }) {
  act(() => adapters.notifier.emitTap({ type: 'temperature' }));
  await flushUpdates();
}

async function launchAppFromNotification({ adapters, launchApp }) {
  screen.unmount();
  adapters.notifier.emitTap({ type: 'temperature' });
  await launchApp();
}

async function openExitScreen() {
  const app = await openInspection();
  await pressButton('Exit');
  return app;
}

test.each([
  ['the back button', pressAndroidBack],
  ['a notification', tapNotification],
  ['a launch from a notification', launchAppFromNotification],
  ['a deep link', (app) => openLink(app, 'apronlog://Settings')],
  ['a sign-in link', (app) => openLink(app, createUnrequestedLink(app, OWNER_LOGIN.email))],
  [
    'a launch from a sign-in link',
    (app) => launchAppFromLink(app, createUnrequestedLink(app, OWNER_LOGIN.email)),
  ],
  ['a restart', (app) => app.launchApp()],
  ['11 idle minutes', () => advanceTime(11 * 60_000)],
])('stays open after %s', async (_, triggerEvent) => {
  const app = await openInspection();

  await triggerEvent(app);

  expect(queryInspectionHeading()).toBeOnTheScreen();
});

test('does not close the app on the back button', async () => {
  await openInspection();
  const exitApp = jest.spyOn(BackHandler, 'exitApp');

  await pressAndroidBack();

  expect(exitApp).not.toHaveBeenCalled();
});

// The swipe is a native gesture, which pops a screen only if there is another under it.
test('has no screen under it for a back swipe', async () => {
  await openInspection();

  expect(screen.UNSAFE_getAllByType(ScreenStackItem)).toHaveLength(1);
});

test.each([
  ['the owner', OWNER_PIN],
  ['another staff member', STAFF_PIN],
])('exits to Home with the PIN of %s', async (_, pin) => {
  await openExitScreen();

  await pressKeys(pin);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('stays closed after an exit and a restart', async () => {
  const { launchApp } = await openExitScreen();
  await pressKeys(OWNER_PIN);

  await launchApp();

  expect(queryInspectionHeading()).toBeNull();
});

test('returns to the records from the keypad', async () => {
  await openExitScreen();

  await pressButton('Back');

  expect(queryInspectionHeading()).toBeOnTheScreen();
});

test('refuses a wrong PIN', async () => {
  await openExitScreen();

  await pressKeys(WRONG_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('refuses the right PIN after 5 wrong ones', async () => {
  await openExitScreen();
  await pressKeys(WRONG_PIN.repeat(5));

  await pressKeys(OWNER_PIN);

  expect(screen.getByText('Too many wrong tries. Wait 60 seconds.')).toBeOnTheScreen();
});

describe('a forgotten PIN', () => {
  async function resetOwnerPin() {
    await pressButton('Forgotten your PIN?');
    await submitCredentials(OWNER_LOGIN);
    await pressKeys(NEW_PIN + NEW_PIN);
  }

  test('does not exit on being reset', async () => {
    await openExitScreen();

    await resetOwnerPin();

    expect(screen.getByRole('heading', { name: 'Exit Inspection Mode' })).toBeOnTheScreen();
  });

  test('is replaced by a PIN that exits', async () => {
    await openExitScreen();
    await resetOwnerPin();

    await pressKeys(NEW_PIN);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test("can be reset through the owner's link", async () => {
    const app = await openExitScreen();
    await pressButton('Forgotten your PIN?');

    await openLink(app, await requestLink(app, OWNER_LOGIN.email));

    expect(await screen.findByRole('heading', { name: 'New PIN' })).toBeOnTheScreen();
  });
});
