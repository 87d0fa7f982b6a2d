import { MAX_FILE_BYTES } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  advanceTime,
  openMoreItem,
  pickDateTime,
  pressButton,
  typeText,
} from '../support/userActions.js';

/** Opens the page of Sam, who has one training record for each item of `trainingFields`. */
async function openTraining(trainingFields = [], staffFields = {}) {
  const kitchen = createTestKitchen();
  const staffId = kitchen.addStaff(staffFields).id;
  const defaults = { staffId, course: 'Food hygiene', completedOn: '2024-01-05', fileIds: [] };
  for (const fields of trainingFields)
    kitchen.createRecord('trainingRecords', { ...defaults, ...fields });
  const app = await renderApp({ kitchen });
  await openMoreItem('Staff');
  await pressButton(/^Sam/);
  return { ...app, staffId };
}

async function openTrainingForm() {
  const app = await openTraining();
  await pressButton('Add training');
  await typeText('Course', 'Allergens ');
  return app;
}

async function addCertificate(sourceName) {
  await pressButton('Add a certificate');
  await pressButton(sourceName);
}

test('saves a course with its dates', async () => {
  const { getServerPayloads, staffId } = await openTrainingForm();
  await pickDateTime(/^Date completed/, '2026-11-02');
  await pickDateTime(/^Expiry date/, '2029-11-02');

  await pressButton('Save');

  expect(getServerPayloads('trainingRecords')).toMatchObject([
    { staffId, course: 'Allergens', completedOn: '2026-11-02', expiresOn: '2029-11-02' },
  ]);
});

test('refuses an expiry before the completion date', async () => {
  await openTrainingForm();
  await pickDateTime(/^Expiry date/, '2027-01-06');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be before the date completed/);
});

test('refuses a completion date in the future', async () => {
  await openTrainingForm();
  await pickDateTime(/^Date completed/, '2027-01-08');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
});

test.each([
  ['2027-01-06', 'Expired'],
  ['2027-01-07', 'Expires soon'],
  ['2028-01-07', 'Valid'],
  [null, 'No expiry'],
])('shows an expiry of %s as "%s"', async (expiresOn, expectedLabel) => {
  await openTraining([{ expiresOn }]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('shows an expired course that was taken again as renewed', async () => {
  await openTraining([{ expiresOn: '2027-01-05' }, { completedOn: '2027-01-04' }]);

  expect(screen.getByText('Renewed')).toBeOnTheScreen();
});

test('marks a person with expired training in the staff list', async () => {
  await openTraining([{ expiresOn: '2027-01-05' }]);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Sam/ })).toHaveTextContent(/Training expired/);
});

test('keeps showing the training of a deactivated person', async () => {
  await openTraining([{ course: 'First aid' }], { active: false });

  expect(screen.getByText('First aid')).toBeOnTheScreen();
});

test('stores each certificate as a document that the training record names', async () => {
  const { getServerPayloads } = await openTrainingForm();
  await addCertificate('Take a photo');
  await addCertificate('Choose a file');

  await pressButton('Save');

  const [{ fileIds }] = getServerPayloads('trainingRecords');
  expect(getServerPayloads('documents')).toMatchObject([
    { id: fileIds[0], directoryName: 'Certificates', name: 'Sam – Allergens' },
    { id: fileIds[1], directoryName: 'Certificates', name: 'Sam – Allergens (2)' },
  ]);
});

test('uploads a certificate when the form is saved', async () => {
  const { account } = await openTrainingForm();
  await addCertificate('Choose a file');

  await pressButton('Save');

  expect(account.files.size).toBe(1);
});

test('keeps the same document when a training record is edited', async () => {
  const { getServerPayloads } = await openTrainingForm();
  await addCertificate('Choose a file');
  await pressButton('Save');
  await pressButton('Edit Allergens');

  await pressButton('Save');

  const documentIds = getServerPayloads('documents').map(({ id }) => id);
  expect(getServerPayloads('trainingRecords')[1].fileIds).toEqual(documentIds);
});

test('uploads nothing from a discarded form', async () => {
  const { account } = await openTrainingForm();
  await addCertificate('Take a photo');

  await pressButton('Back');
  await pressButton('Leave without saving');
  await advanceTime(60_000);

  expect(account.files.size).toBe(0);
});

test('refuses a certificate above 10 MB when it is picked', async () => {
  const { adapters } = await openTrainingForm();
  adapters.filePicker.nextFile = { bytes: new Uint8Array(MAX_FILE_BYTES + 1) };

  await addCertificate('Choose a file');

  expect(screen.getByText(/That file is over 10 MB/)).toBeOnTheScreen();
});

test('deletes a training record after asking', async () => {
  await openTraining([{ course: 'First aid' }]);
  await pressButton('Edit First aid');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No training recorded')).toBeOnTheScreen();
});
