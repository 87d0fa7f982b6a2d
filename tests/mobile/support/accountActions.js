import { act, screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { createDevice, OWNER_LOGIN, renderApp } from './renderApp.jsx';
import { flushUpdates, openMoreItem, pressButton, typeText } from './userActions.js';

export const OTHER_LOGIN = { email: 'deniz@example.com', password: 'battery staple' };
export const STAFF_PIN = '5678';

export function createKitchenWithStaff(fields) {
  const kitchen = createTestKitchen();
  kitchen.addStaff({ name: 'Sam', pin: STAFF_PIN, ...fields });
  return kitchen;
}

/** Adds an account whose kitchen, `name`, has completed Setup. */
export function addKitchenAccount(server, login, name) {
  const { ownerUserId: userId, kitchenId, writes } = createTestKitchen({ name });
  return server.addAccount({ ...login, userId, kitchenId, writes });
}

/** Launches the app at Welcome. The server has Harbour Grill's account. */
export async function renderSignedOutApp() {
  const device = createDevice();
  const account = addKitchenAccount(device.server, OWNER_LOGIN, 'Harbour Grill');
  await device.launchApp();
  return { ...device, account };
}

export async function openSettings(options) {
  const app = await renderApp(options);
  await openMoreItem('Settings');
  return app;
}

export async function submitCredentials({ email, password }, submitLabel = 'Sign in') {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton(submitLabel);
}

export async function signInFromWelcome(login) {
  await pressButton('Sign in');
  await submitCredentials(login);
}

function buildLinkUrl({ token }) {
  return `apronlog://sign-in?token=${token}`;
}

/** Requests a link from a sign-in form, and returns the URL that its mail opens. */
export async function requestLink({ server }, email, buttonName = 'Email me a sign-in link') {
  await pressButton(buttonName);
  await typeText('Email', email);
  await pressButton('Send link');
  return buildLinkUrl(server.magicLinks.at(-1));
}

/** Returns the URL of a link that this device did not request. */
export function createUnrequestedLink({ server }, email) {
  server.magicLinks.push({ email, token: 'f00dcafe0123456789', isUsed: false });
  return buildLinkUrl(server.magicLinks.at(-1));
}

export async function openLink({ adapters }, url) {
  act(() => adapters.links.emitUrl(url));
  await flushUpdates();
}

export async function launchAppFromLink({ adapters, launchApp }, url) {
  adapters.links.initialUrl = url;
  await launchApp();
}

export async function readStoredSession({ adapters }) {
  return JSON.parse(await adapters.secureStore.getItem('session'));
}

/** Saves one configuration write, and returns to the More tab. */
export async function saveSupplier(name) {
  await openMoreItem('Suppliers and contacts');
  await pressButton('Add a supplier');
  await typeText('Business name', name);
  await pressButton('Save');
  await pressButton('Back');
}

export function queryPinLock() {
  return screen.queryByText('Enter your PIN');
}
