import { addMinutes, MAX_FILE_BYTES } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import { addDocument, openPestControl } from '../support/documentActions.js';
import { TEST_NOW } from '../support/renderApp.jsx';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressKeys,
  resumeAppAt,
} from '../support/userActions.js';

test('saves nothing when the picker is cancelled', async () => {
  const { adapters, getServerPayloads } = await openPestControl();
  adapters.filePicker.nextFile = null;

  await addDocument('Take a photo');

  expect(getServerPayloads('documents')).toEqual([]);
});

test('shows a file added offline as not synced', async () => {
  const { server } = await openPestControl();
  server.faults.isOffline = true;

  await addDocument('Choose a file');

  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

test('uploads a file added offline once, after a restart', async () => {
  const { server, account, launchApp } = await openPestControl();
  const storeFile = jest.spyOn(account.files, 'set');
  server.faults.isOffline = true;
  await addDocument('Choose a file');

  server.faults.isOffline = false;
  await launchApp();
  await advanceTime(120_000);

  expect(storeFile).toHaveBeenCalledTimes(1);
});

test('does not upload a file that was deleted while offline', async () => {
  const { server, account, launchApp } = await openPestControl();
  server.faults.isOffline = true;
  await addDocument('Choose a file');
  await pressButton('Edit Certificate');
  await pressButton('Delete');
  await pressButton('Delete');

  server.faults.isOffline = false;
  await launchApp();

  expect(account.files.size).toBe(0);
});

test('still uploads a file that a remaining document shares with a deleted one', async () => {
  const { adapters, server, account, launchApp } = await openPestControl();
  server.faults.isOffline = true;
  await addDocument('Choose a file');
  adapters.filePicker.nextFile = { name: 'Copy.pdf' };
  await addDocument('Choose a file');
  await pressButton('Edit Copy');
  await pressButton('Delete');
  await pressButton('Delete');

  server.faults.isOffline = false;
  await launchApp();

  expect(account.files.size).toBe(1);
});

test('shows why the server refused a file', async () => {
  const { server } = await openPestControl();
  server.faults.getResponse = (routeName) =>
    routeName === 'POST /files' && { status: 413, data: { error: { code: 'quota_exceeded' } } };

  await addDocument('Choose a file');

  expect(screen.getByText(/space for files is full/)).toBeOnTheScreen();
});

test('refuses a file above 10 MB before uploading it', async () => {
  const { adapters, account } = await openPestControl();
  adapters.filePicker.nextFile = { bytes: new Uint8Array(MAX_FILE_BYTES + 1) };

  await addDocument('Choose a file');

  expect(screen.getByText('That file is over 10 MB. Choose a smaller one.')).toBeOnTheScreen();
  expect(account.files.size).toBe(0);
});

test.each([
  ['camera_permission_denied', 'Take a photo'],
  ['photos_permission_denied', 'Choose a photo'],
])('offers the file picker after %s', async (errorCode, sourceName) => {
  const { adapters, getServerPayloads } = await openPestControl();
  adapters.filePicker.nextErrorCode = errorCode;
  await addDocument(sourceName);

  await pressButton('Choose a file instead');

  expect(getServerPayloads('documents')).toMatchObject([{ mime: 'application/pdf' }]);
});

test.each([
  ['nobody', ''],
  ['the same person', OWNER_PIN],
  ['another person', '5678'],
])('saves a photo when the app locks behind the picker and %s unlocks it', async (_, pin) => {
  const kitchen = createTestKitchen();
  kitchen.addStaff({ pin: '5678' });
  const { adapters, getServerPayloads } = await openPestControl({ kitchen });
  const pickedFile = await adapters.filePicker.pickFile('camera');
  let resolvePick;
  adapters.filePicker.pickFile = () => new Promise((resolve) => (resolvePick = resolve));
  await addDocument('Take a photo');
  await resumeAppAt(addMinutes(TEST_NOW, 11));
  await pressKeys(pin);

  resolvePick(pickedFile);
  await flushUpdates();

  expect(getServerPayloads('documents')).toMatchObject([{ uploadedBy: kitchen.ownerUserId }]);
});
