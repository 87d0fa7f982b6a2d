import { screen } from '@testing-library/react-native';
import {
  createUnrequestedLink,
  launchAppFromLink,
  openLink,
  OTHER_LOGIN,
  readStoredSession,
  renderSignedOutApp,
  requestLink,
} from '../support/accountActions.js';
import { OWNER_LOGIN, renderApp } from '../support/renderApp.jsx';
import {
  flushUpdates,
  openMoreItem,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

const IGNORED_MESSAGE = 'This device is already signed in, so the link was not used.';
const INVALID_MESSAGE = 'That link has been used or has run out. Ask for a new one.';
const INVALID_URL = 'apronlog://sign-in?token=0123456789abcdef';

async function requestLinkFromWelcome(buttonName) {
  const app = await renderSignedOutApp();
  await pressButton('Sign in');
  return { app, url: await requestLink(app, ' Elif@example.com', buttonName) };
}

function listVisibleText() {
  return screen.getAllByText(/./).map((element) => element.props.children);
}

describe('while signed out', () => {
  test('names the address that the link was sent to', async () => {
    await requestLinkFromWelcome();

    expect(screen.getByText(/We sent a link to elif@example\.com\./)).toBeOnTheScreen();
  });

  test('requests the mail in the language of Welcome', async () => {
    const { server } = await renderSignedOutApp();
    await pressRole('tab', 'Türkçe');
    await pressButton('Giriş yap');
    await typeText('E-posta', OWNER_LOGIN.email);
    await pressButton('E-postayla giriş bağlantısı gönder');

    await pressButton('Bağlantıyı gönder');

    expect(server.magicLinks).toMatchObject([{ email: OWNER_LOGIN.email, language: 'tr' }]);
  });

  test.each([
    ['while the app runs', openLink],
    ['on a cold start', launchAppFromLink],
  ])('signs in with a link %s', async (_, deliverLink) => {
    const { app, url } = await requestLinkFromWelcome();

    await deliverLink(app, url);

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });

  test("signs in with a browser's URL", async () => {
    const { app } = await requestLinkFromWelcome();
    const { token } = app.server.magicLinks[0];

    await launchAppFromLink(app, `http://localhost:8081/sign-in?language=en&token=${token}`);

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });

  test.each([
    ['again while the app runs', openLink],
    ['as the initial URL of a reload', launchAppFromLink],
  ])('says nothing when a redeemed link arrives %s', async (_, deliverLink) => {
    const { app, url } = await requestLinkFromWelcome();
    await openLink(app, url);

    await deliverLink(app, url);

    await screen.findByText('Enter your PIN');
    expect(screen.queryByText(IGNORED_MESSAGE)).toBeNull();
  });

  test('explains an expired link', async () => {
    const app = await renderSignedOutApp();

    await launchAppFromLink(app, INVALID_URL);

    expect(await screen.findByText(INVALID_MESSAGE)).toBeOnTheScreen();
  });

  test('starts at Welcome when a reload repeats an expired link', async () => {
    const app = await renderSignedOutApp();
    await launchAppFromLink(app, INVALID_URL);
    await screen.findByText(INVALID_MESSAGE);

    await app.launchApp();

    expect(screen.getByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  });

  test('offers the sign-in form after an expired link', async () => {
    await openLink(await renderSignedOutApp(), INVALID_URL);

    await pressButton('Sign in another way');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('retries a link that was opened offline', async () => {
    const { app, url } = await requestLinkFromWelcome();
    app.server.faults.isOffline = true;
    await openLink(app, url);
    app.server.faults.isOffline = false;

    await pressButton('Try again');

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('forgotten password', () => {
  test.each([
    ['while the app runs', openLink],
    ['on a cold start', launchAppFromLink],
  ])('saves a new password after a link %s', async (_, deliverLink) => {
    const { app, url } = await requestLinkFromWelcome('Forgotten your password?');
    await deliverLink(app, url);
    await typeText('New password', ' a new secret ');

    await pressButton('Save password');

    expect(app.account.password).toBe(' a new secret ');
  });

  test.each(['Save password', 'Not now'])('reaches the PIN lock after %s', async (buttonName) => {
    const { app, url } = await requestLinkFromWelcome('Forgotten your password?');
    await openLink(app, url);
    await typeText('New password', 'a new secret');

    await pressButton(buttonName);

    expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  test("keeps the session when another account's link opens", async () => {
    const app = await renderApp();
    const expectedSession = await readStoredSession(app);

    await openLink(app, createUnrequestedLink(app, OTHER_LOGIN.email));

    expect(await readStoredSession(app)).toEqual(expectedSession);
  });

  test('leaves an unrequested link usable on another device', async () => {
    const app = await renderApp();

    await openLink(app, createUnrequestedLink(app, OWNER_LOGIN.email));

    expect(app.server.magicLinks).toMatchObject([{ isUsed: false }]);
  });

  test.each([
    ['unlocked', undefined],
    ['locked', null],
  ])('says that an unrequested link was not used while %s', async (_, pin) => {
    const app = await renderApp({ pin });

    await openLink(app, createUnrequestedLink(app, OTHER_LOGIN.email));

    expect(await screen.findByText(IGNORED_MESSAGE)).toBeOnTheScreen();
  });

  test('leaves Inspection Mode unchanged', async () => {
    const app = await renderApp();
    await openMoreItem('Inspection Mode');
    await flushUpdates();
    const expectedText = listVisibleText();

    await openLink(app, createUnrequestedLink(app, OWNER_LOGIN.email));

    expect(listVisibleText()).toEqual(expectedText);
  });
});
