import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { openLog, saveDiscardAction } from '../support/logActions.js';
import { enterTemperature, pressButton, pressRole, typeText } from '../support/userActions.js';

async function fillDeliveryForm(storageLabel, options) {
  const app = await openLog('Deliveries', options);
  await pressButton('Add a delivery');
  await typeText('Supplier', 'Bay Fish');
  await typeText('Items', 'Cod');
  await pressRole('radio', storageLabel);
  return app;
}

// The keypad of a frozen delivery starts with the minus sign on.
test.each([
  { storageLabel: 'Chilled', keys: '8', valueC: 8, accepted: true },
  { storageLabel: 'Chilled', keys: '8.1', valueC: 8.1, accepted: false },
  { storageLabel: 'Frozen', keys: '15', valueC: -15, accepted: true },
  { storageLabel: 'Frozen', keys: '14.9', valueC: -14.9, accepted: false },
])(
  'defaults accepted to $accepted for $storageLabel goods at $valueC',
  async ({ storageLabel, keys, valueC, accepted }) => {
    const { getServerPayloads } = await fillDeliveryForm(storageLabel);
    await enterTemperature('Temperature', keys);

    await pressButton('Save');

    expect(getServerPayloads('logEntries')).toMatchObject([
      { flagged: !accepted, details: { valueC, accepted } },
    ]);
  },
);

test('requires the temperature of chilled goods', async () => {
  await fillDeliveryForm('Chilled');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a temperature.');
});

test('saves ambient goods without a temperature', async () => {
  const { getServerPayloads } = await fillDeliveryForm('Ambient');

  await pressButton('Save');

  expect(getServerPayloads('logEntries')).toMatchObject([
    { details: { storageType: 'ambient', valueC: null, accepted: true } },
  ]);
});

test('flags a warm delivery that the user accepts', async () => {
  const { getServerPayloads } = await fillDeliveryForm('Chilled');
  await enterTemperature('Temperature', '9');
  await pressRole('radio', 'Accepted');

  await pressButton('Save');

  expect(getServerPayloads('logEntries')).toMatchObject([
    { flagged: true, details: { accepted: true } },
  ]);
});

test('resets an earlier acceptance when a warm temperature is entered', async () => {
  await fillDeliveryForm('Chilled');
  await pressRole('radio', 'Accepted');

  await enterTemperature('Temperature', '9');

  expect(screen.getByRole('radio', { name: 'Rejected' })).toBeChecked();
});

test('keeps an earlier rejection when a cold temperature is entered', async () => {
  await fillDeliveryForm('Chilled');
  await pressRole('radio', 'Rejected');

  await enterTemperature('Temperature', '3');

  expect(screen.getByRole('radio', { name: 'Rejected' })).toBeChecked();
});

describe('after a warm delivery is saved', () => {
  beforeEach(async () => {
    await fillDeliveryForm('Chilled');
    await enterTemperature('Temperature', '9');
    await pressButton('Save');
  });

  test('asks for a corrective action', () => {
    expect(screen.getByText('Bay Fish delivery is too warm')).toBeOnTheScreen();
  });

  test('returns to the list once the action is saved', async () => {
    await saveDiscardAction();

    expect(screen.getByRole('heading', { name: 'Deliveries' })).toBeOnTheScreen();
  });
});

test('fills in a suggested supplier', async () => {
  const kitchen = createTestKitchen();
  kitchen.createRecord('contacts', { type: 'supplier', name: 'İzmir Foods' });
  await fillDeliveryForm('Chilled', { kitchen });
  await typeText('Supplier', 'izm');

  await pressRole('radio', 'İzmir Foods');

  expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('İzmir Foods');
});
