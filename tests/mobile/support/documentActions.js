import { computeFileKey } from '../../../dev/mobile/fakes/fileKeys.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { openMoreItem, pressButton } from './userActions.js';

export const FILE_BYTES = Uint8Array.of(1, 2, 3);
const FILE_KEY = computeFileKey(FILE_BYTES);

export function createKitchenWithDocument(fields) {
  const kitchen = createTestKitchen();
  kitchen.createRecord('documents', {
    directoryName: 'Pest control',
    name: 'Visit report',
    fileKey: FILE_KEY,
    mime: 'application/pdf',
    uploadedBy: kitchen.ownerUserId,
    uploadedAt: '2027-01-06T15:20:00.000Z',
    ...fields,
  });
  return kitchen;
}

export async function openPestControl(options) {
  const app = await renderApp(options);
  await openMoreItem('Documents');
  await pressButton(/^Pest control/);
  return app;
}

/** Opens a directory whose document was uploaded by another device. */
export async function openUploadedDirectory(mime = 'application/pdf') {
  const app = await openPestControl({ kitchen: createKitchenWithDocument({ mime }) });
  app.account.files.set(FILE_KEY, { bytes: FILE_BYTES, mime });
  return app;
}

export async function addDocument(sourceName) {
  await pressButton('Add a document');
  await pressButton(sourceName);
}
