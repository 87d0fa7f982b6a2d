import { buildBilingualFields } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressRole, typeText } from '../support/userActions.js';

function createKitchenWithReadings(valuesC = []) {
  const kitchen = createTestKitchen();
  kitchen.createRecord('controlPoints', {
    ...buildBilingualFields({ step: { en: 'Chilled storage', tr: 'Soğukta saklama' } }),
    hazard: 'Bacteria grow',
    limit: 'Below 5°C',
    linkedLog: 'fridge',
    action: 'Move the food',
    sortIndex: 0,
  });
  const fridge = kitchen.addEquipment();
  const options = {
    now: '2027-01-07T09:15:00.000Z',
    staffId: kitchen.addStaff({ pin: '5678' }).id,
  };
  for (const valueC of valuesC) kitchen.addReading(fridge, valueC, options);
  return kitchen;
}

async function openHaccp(kitchen = createKitchenWithReadings(), options = {}) {
  const app = await renderApp({ kitchen, ...options });
  await openMoreItem('HACCP');
  return app;
}

test('shows "No records" for each of the six starter control points', async () => {
  await openHaccp(createTestKitchen({ preset: 'takeaway' }));

  expect(screen.getAllByText('No records in 4 weeks')).toHaveLength(6);
});

test.each([
  ['hazard', 'Bacteria grow'],
  ['limit', 'Below 5°C'],
  ['monitoring log', 'Fridge readings'],
  ['corrective action', 'Move the food'],
])('shows the %s of a control point', async (_, expectedText) => {
  await openHaccp();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the time and author of the latest record', async () => {
  await openHaccp(createKitchenWithReadings([3]));

  expect(screen.getByRole('button', { name: 'In range' })).toHaveTextContent(/Today 09:15 · Sam/);
});

test.each([
  { valuesC: [3], status: /In range/, expectedHeading: 'Temperature reading' },
  { valuesC: [7, 3], status: /1 open flag/, expectedHeading: 'Flag' },
  { valuesC: [7, 8], status: /2 open flags/, expectedHeading: 'Flags' },
])('opens $expectedHeading from status $status', async ({ valuesC, status, expectedHeading }) => {
  await openHaccp(createKitchenWithReadings(valuesC));

  await pressButton(status);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('adds a control point after the existing ones', async () => {
  const { getServerPayloads } = await openHaccp();
  await pressButton('Add a control point');
  await typeText('Step', 'Reheating');
  await typeText('Hazard', 'Bacteria survive');
  await typeText('Limit', '75°C for 30 seconds');
  await pressRole('radio', 'Prove it records');
  await typeText('Corrective action', 'Heat for longer');

  await pressButton('Save');

  expect(getServerPayloads('controlPoints')[1]).toMatchObject({
    step: 'Reheating',
    hazard: 'Bacteria survive',
    limit: '75°C for 30 seconds',
    linkedLog: 'prove_it',
    action: 'Heat for longer',
    sortIndex: 1,
  });
});

test('shows an error beside each of the five empty fields', async () => {
  await openHaccp(createTestKitchen());
  await pressButton('Add a control point');

  await pressButton('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(5);
});

test('edits a field in both languages', async () => {
  const { getServerPayloads } = await openHaccp();
  await pressButton('Edit Chilled storage');
  await typeText('Step', 'Fridges');
  await typeText('Step (Turkish)', 'Buzdolapları');

  await pressButton('Save');

  expect(getServerPayloads('controlPoints')[1].translations).toEqual({
    en: { step: 'Fridges' },
    tr: { step: 'Buzdolapları' },
  });
});

test('removes a deleted control point', async () => {
  await openHaccp();
  await pressButton('Edit Chilled storage');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No control points yet')).toBeOnTheScreen();
});

test.each([
  ['to a staff member', { pin: '5678' }],
  ['on an expired plan', { plan: 'expired' }],
])('shows no editing control %s', async (_, options) => {
  await openHaccp(createKitchenWithReadings(), options);

  expect(screen.queryByRole('button', { name: /^(Edit|Add) / })).toBeNull();
});
