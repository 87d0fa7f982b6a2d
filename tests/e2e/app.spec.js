import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';
import {
  EMAIL,
  PIN,
  pressButton,
  pressKeys,
  pressRole,
  setUpTakeaway,
  signIn,
  typeText,
  waitUntilSynced,
} from './support/userActions.js';

async function addFridgeReading(page, keys) {
  await pressRole(page, 'tab', 'Temperatures');
  await page
    .getByRole('button', { name: /^Add reading: .*fridge/i })
    .first()
    .click();
  await pressKeys(page, keys);
  await pressButton(page, 'Save');
}

test('shows an offline reading once on a second device, with its flag, name and time', async ({
  openDevice,
}) => {
  const firstDevice = await openDevice();
  await setUpTakeaway(firstDevice);
  await firstDevice.context().setOffline(true);
  await addFridgeReading(firstDevice, '7.2');
  await pressRole(firstDevice, 'radio', 'Moved food');
  await typeText(firstDevice, 'Details', 'Moved the salad');
  await pressButton(firstDevice, 'Save action');
  await expect(firstDevice.getByRole('dialog')).toBeHidden();
  await firstDevice.reload();
  await pressKeys(firstDevice, PIN);
  await expect(firstDevice.getByRole('button', { name: '2 not synced' })).toBeVisible();

  await firstDevice.context().setOffline(false);
  await waitUntilSynced(firstDevice);
  const secondDevice = await openDevice();
  await signIn(secondDevice);
  await pressKeys(secondDevice, PIN);

  await expect(secondDevice.getByRole('button', { name: /1 open flag.*7\.2°C/ })).toBeVisible();
  await pressRole(secondDevice, 'tab', 'More');
  await pressButton(secondDevice, 'Archive');
  await expect(
    secondDevice.getByRole('button', { name: /7\.2°C.*\d\d:\d\d.*Too warm.*Elif/i }),
  ).toHaveCount(1);
});

test('resets a forgotten password through the emailed link', async ({ openDevice, server }) => {
  await setUpTakeaway(await openDevice());
  const device = await openDevice();
  await pressButton(device, 'Sign in');
  await pressButton(device, 'Forgotten your password?');
  await typeText(device, 'Email', EMAIL);
  await pressButton(device, 'Send link');
  await expect(device.getByText('Check your email')).toBeVisible();
  const { token } = await server.mailServer.waitForMail(EMAIL, 'sign-in');

  await device.goto(`${server.url}/sign-in?token=${token}`);
  await typeText(device, 'New password', 'a new password');
  await pressButton(device, 'Save password');
  await expect(device.getByText('Enter your PIN')).toBeVisible();

  const otherDevice = await openDevice();
  await signIn(otherDevice, 'a new password');
  await expect(otherDevice.getByRole('heading', { name: 'Harbour Grill' })).toBeVisible();
});

test('opens a photo on a second device', async ({ openDevice }) => {
  async function openDirectory(page) {
    await pressRole(page, 'tab', 'More');
    await pressButton(page, 'Documents');
    await pressButton(page, /^Pest control/);
  }

  const firstDevice = await openDevice();
  await setUpTakeaway(firstDevice);
  await openDirectory(firstDevice);
  await pressButton(firstDevice, /^Add/);
  const fileChooser = firstDevice.waitForEvent('filechooser');
  const upload = firstDevice.waitForResponse('**/files');
  await pressButton(firstDevice, 'Choose a file');
  await (await fileChooser).setFiles('mobile/assets/images/logo.png');
  await upload;

  const secondDevice = await openDevice();
  await signIn(secondDevice);
  await pressKeys(secondDevice, PIN);
  await openDirectory(secondDevice);
  await pressButton(secondDevice, /^logo/);

  await expect(secondDevice.getByAltText('logo')).toHaveAttribute('src', /^blob:/);
});
