import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addDocument,
  createKitchenWithDocument,
  FILE_BYTES,
  openPestControl,
  openUploadedDirectory,
} from '../support/documentActions.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressRole, typeText } from '../support/userActions.js';

test.each([
  ['Take a photo', 'Pest control 7 Jan 2027 10:41'],
  ['Choose a photo', 'Pest control 7 Jan 2027 10:41'],
  ['Choose a file', 'Certificate'],
])('names a document from "%s" as "%s"', async (sourceName, expectedName) => {
  await openPestControl();

  await addDocument(sourceName);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('stores the same directoryName when the app is in Turkish', async () => {
  const { getServerPayloads } = await renderApp({ kitchen: createTestKitchen({ locale: 'tr' }) });
  await pressRole('tab', 'Diğer');
  await pressButton('Belgeler');
  await pressButton(/^Haşere kontrolü/);

  await pressButton('Belge ekle');
  await pressButton('Dosya seç');

  expect(getServerPayloads('documents')).toMatchObject([{ directoryName: 'Pest control' }]);
});

test.each([
  [' GAS  safety', 'Gas safety'],
  ['pestcontrol', 'Pest control'],
  ['Insurance ', 'Insurance'],
])('stores the typed directory "%s" as "%s"', async (typedName, expectedName) => {
  const kitchen = createKitchenWithDocument({ directoryName: 'Gas safety' });
  const { getServerPayloads } = await renderApp({ kitchen });
  await openMoreItem('Documents');
  await pressButton('New folder');
  await typeText('Folder name', typedName);
  await pressButton('Continue');

  await addDocument('Choose a file');

  expect(getServerPayloads('documents')[1].directoryName).toBe(expectedName);
});

test('shows who added a document and when', async () => {
  await openUploadedDirectory();

  expect(screen.getByText('Elif · Yesterday 15:20')).toBeOnTheScreen();
});

test('downloads a PDF and opens it under its name', async () => {
  const { adapters } = await openUploadedDirectory();

  await pressButton(/^Visit report/);

  expect(adapters.fileStore.openedFiles).toMatchObject([
    { fileName: 'Visit report.pdf', bytes: FILE_BYTES },
  ]);
});

test('opens a file offline after it was opened once', async () => {
  const { adapters, server } = await openUploadedDirectory();
  await pressButton(/^Visit report/);
  server.faults.isOffline = true;

  await pressButton(/^Visit report/);

  expect(adapters.fileStore.openedFiles).toHaveLength(2);
});

test('opens a photo inside the app', async () => {
  await openUploadedDirectory('image/jpeg');

  await pressButton(/^Visit report/);

  expect(screen.getByRole('img', { name: 'Visit report' })).toBeOnTheScreen();
});

test('explains that a photo cannot be downloaded offline', async () => {
  const { server } = await openUploadedDirectory('image/jpeg');
  server.faults.isOffline = true;

  await pressButton(/^Visit report/);

  expect(screen.getByText(/Check your internet connection/)).toBeOnTheScreen();
});

test('explains that another device has not uploaded a file yet', async () => {
  await openPestControl({ kitchen: createKitchenWithDocument() });

  await pressButton(/^Visit report/);

  expect(screen.getByText(/still on the device that added it/)).toBeOnTheScreen();
});

test('renames a document', async () => {
  await openUploadedDirectory();
  await pressButton('Edit Visit report');
  await typeText('Name', 'January visit');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^January visit/ })).toBeOnTheScreen();
});

test('deletes a document after asking', async () => {
  await openUploadedDirectory();
  await pressButton('Edit Visit report');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('shows no configuration control to a staff member', async () => {
  const kitchen = createKitchenWithDocument();
  kitchen.addStaff({ pin: '5678' });

  await openPestControl({ kitchen, pin: '5678' });

  expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).toBeNull();
});
