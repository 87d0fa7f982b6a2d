import { fireEvent, screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  flushUpdates,
  openMoreItem,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

function createKitchenWithSupplier() {
  const kitchen = createTestKitchen();
  kitchen.createRecord('contacts', {
    type: 'supplier',
    name: 'Aegean Meats',
    phone: '+44 (0)20 7946 0123',
  });
  return kitchen;
}

async function openContacts(options) {
  const app = await renderApp(options);
  await openMoreItem('Suppliers and contacts');
  return app;
}

async function openSupplierForm() {
  const app = await openContacts();
  await pressButton('Add a supplier');
  await typeText('Business name', '  Aegean Meats ');
  return app;
}

test('saves a supplier with trimmed text', async () => {
  const { getServerPayloads } = await openSupplierForm();
  await pressRole('checkbox', 'Tue');

  await pressButton('Save');

  expect(getServerPayloads('contacts')).toMatchObject([
    { name: 'Aegean Meats', deliveryWeekdays: [2] },
  ]);
});

test('lists a supplier after it is saved', async () => {
  await openSupplierForm();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit Aegean Meats' })).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { getServerPayloads } = await openSupplierForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(getServerPayloads('contacts')).toHaveLength(1);
});

test('shows an error beside a phone number that cannot be dialed', async () => {
  await openSupplierForm();
  await typeText('Phone', 'ask Ali');

  await pressButton('Save');

  expect(screen.getByText('Enter one phone number, like 020 7946 0123.')).toBeOnTheScreen();
});

test('keeps the typed values and reports the cause when storage is full', async () => {
  const { adapters } = await openSupplierForm();
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(/Aegean Meats/);
});

test('asks before discarding typed values', async () => {
  await openSupplierForm();

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('dials a number without its formatting', async () => {
  const { adapters } = await openContacts({ kitchen: createKitchenWithSupplier() });

  await pressButton('Call Aegean Meats');

  expect(adapters.links.openedUrls).toEqual(['tel:+442079460123']);
});

test('archives a supplier after the deletion is confirmed', async () => {
  const { getServerPayloads } = await openContacts({ kitchen: createKitchenWithSupplier() });
  await pressButton('Edit Aegean Meats');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(getServerPayloads('contacts').at(-1).archived).toBe(true);
});

test('shows no edit control to a staff member', async () => {
  const kitchen = createKitchenWithSupplier();
  kitchen.addStaff({ pin: '5678' });

  await openContacts({ kitchen, pin: '5678' });

  expect(screen.queryByRole('button', { name: 'Edit Aegean Meats' })).toBeNull();
});
