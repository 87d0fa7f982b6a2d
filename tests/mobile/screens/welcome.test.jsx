import { screen } from '@testing-library/react-native';
import {
  readStoredSession,
  renderSignedOutApp,
  signInFromWelcome,
  submitCredentials,
} from '../support/accountActions.js';
import { createDevice, OWNER_LOGIN } from '../support/renderApp.jsx';
import { advanceTime, pressButton, pressRole } from '../support/userActions.js';

const NEW_LOGIN = { email: 'new@example.com', password: 'long enough' };

async function registerAccount(login) {
  const app = await renderSignedOutApp();
  await pressButton('Create an account');
  await submitCredentials(login, 'Create account');
  return app;
}

async function signInWithFaults(faults) {
  const app = await renderSignedOutApp();
  Object.assign(app.server.faults, faults);
  await signInFromWelcome(OWNER_LOGIN);
  return app;
}

test("starts in the device's language", async () => {
  const device = createDevice();
  device.adapters.getDeviceLanguages = () => ['de', 'tr'];

  await device.launchApp();

  expect(screen.getByRole('button', { name: 'Hesap oluştur' })).toBeOnTheScreen();
});

test('keeps a chosen language after a restart', async () => {
  const { launchApp } = await renderSignedOutApp();
  await pressRole('tab', 'Türkçe');

  await launchApp();

  expect(screen.getByRole('button', { name: 'Giriş yap' })).toBeOnTheScreen();
});

test('signs in to a new account', async () => {
  const app = await registerAccount(NEW_LOGIN);

  const { kitchenId } = app.server.accountsByEmail.get(NEW_LOGIN.email);
  expect(await readStoredSession(app)).toMatchObject({ kitchenId });
});

test('keeps the spaces around a new password', async () => {
  const { server } = await registerAccount({ ...NEW_LOGIN, password: ' two spaces ' });

  expect(server.accountsByEmail.get(NEW_LOGIN.email).password).toBe(' two spaces ');
});

test.each([
  [{ email: '' }, 'Fill this in.'],
  [{ email: 'new@example' }, 'Enter an email address, like name@example.com.'],
  [{ password: 'short' }, 'Write at least 8 characters.'],
  [{ password: 'x'.repeat(73) }, 'Too long. Use at most 72 characters.'],
  [{ email: OWNER_LOGIN.email }, 'There is already an account with this email. Sign in instead.'],
])('refuses to register with %j', async (fields, expectedMessage) => {
  await registerAccount({ ...NEW_LOGIN, ...fields });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('carries a taken email over to the sign-in form', async () => {
  await registerAccount({ ...NEW_LOGIN, email: OWNER_LOGIN.email });

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_LOGIN.email);
});

test.each(['elif@example.com', ' Elif@Example.com ', 'ELİF@EXAMPLE.COM'])(
  'signs in to the PIN lock with the email "%s"',
  async (email) => {
    await renderSignedOutApp();

    await signInFromWelcome({ ...OWNER_LOGIN, email });

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  },
);

test('refuses a password with an extra space', async () => {
  await renderSignedOutApp();

  await signInFromWelcome({ ...OWNER_LOGIN, password: `${OWNER_LOGIN.password} ` });

  expect(screen.getByText('That email or password is not right.')).toBeOnTheScreen();
});

test('hides the password at first', async () => {
  await renderSignedOutApp();

  await pressButton('Sign in');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('shows the password on request', async () => {
  await renderSignedOutApp();
  await pressButton('Sign in');

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('refuses a sign-in while the server is unreachable', async () => {
  await signInWithFaults({ isOffline: true });

  expect(screen.getByText(/Apronlog cannot be reached/)).toBeOnTheScreen();
});

test('shows a spinner until the timeout', async () => {
  await signInWithFaults({ delayMs: 60_000 });

  await advanceTime(9000);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('retries with the typed values after the 10 s timeout', async () => {
  const { server } = await signInWithFaults({ delayMs: 60_000 });
  await advanceTime(10_000);
  server.faults.delayMs = 0;

  await pressButton('Try again');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test("does not take a captive portal's page for a session", async () => {
  const app = await signInWithFaults({ getResponse: () => ({ status: 200, data: '<html>' }) });

  expect(await readStoredSession(app)).toBeNull();
});
