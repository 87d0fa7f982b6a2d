import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { addDiaryEntry, openReview } from '../support/diaryActions.js';
import { createKitchenWithChecks, createKitchenWithTask } from '../support/routineActions.js';
import { enterTemperature, pressButton } from '../support/userActions.js';

const IN_PERIOD = { now: '2027-01-05T12:00:00.000Z' };

function addMethod(kitchen) {
  return kitchen.createRecord('safeMethods', { title: 'Reheating', body: '', version: 1 });
}

test("lists the period's open flags", async () => {
  const kitchen = createTestKitchen();
  kitchen.addReading(kitchen.addEquipment(), 7.2, IN_PERIOD);

  await openReview({ kitchen });

  expect(screen.getByRole('button', { name: 'Salad fridge 7.2°C' })).toBeOnTheScreen();
});

test('finds a repeated problem in days that were not in memory', async () => {
  const kitchen = createTestKitchen();
  const fridge = kitchen.addEquipment();
  for (const valueC of [6, 7, 8]) {
    const reading = kitchen.addReading(fridge, valueC, IN_PERIOD);
    kitchen.addAction(reading, { recheckValueC: 3, resolved: true });
  }
  const now = '2027-03-20T10:00:00.000Z';
  kitchen.addReading(fridge, 3, { now });

  await openReview({ kitchen, now });

  expect(screen.getByText('Salad fridge: out of range 3 times')).toBeOnTheScreen();
});

test('counts the safe methods that no manager has reviewed', async () => {
  await openReview({ kitchen: createTestKitchen({ preset: 'takeaway' }) });

  expect(
    screen.getByText('31 safe methods have not been reviewed by a manager.'),
  ).toBeOnTheScreen();
});

test.each([
  ['dishes', { name: 'Hummus', allergens: ['sesame'] }],
  ['equipment', { name: 'Drinks fridge', kind: 'fridge' }],
  ['contacts', { name: 'Aegean Meats', type: 'supplier' }],
])('names a record that was added to %s', async (table, fields) => {
  const kitchen = createTestKitchen();
  kitchen.createRecord(table, fields, IN_PERIOD);

  await openReview({ kitchen });

  expect(screen.getByText(`Added: ${fields.name}.`)).toBeOnTheScreen();
});

test('names a supplier that delivered and is not on the list', async () => {
  const kitchen = createTestKitchen();
  const details = { supplier: 'Bakehouse', items: 'Pitta', storageType: 'ambient', accepted: true };
  kitchen.createRecord('logEntries', { type: 'delivery', details, flagged: false }, IN_PERIOD);

  await openReview({ kitchen });

  expect(screen.getByText('Delivered to you but not on your list: Bakehouse.')).toBeOnTheScreen();
});

test('totals the cleaning', async () => {
  const { kitchen } = createKitchenWithTask({ firstDueDate: '2027-01-05' });

  await openReview({ kitchen });

  expect(screen.getByText('Cleaning tasks: 0 on time, 0 late and 2 not done.')).toBeOnTheScreen();
});

test('totals the sign-offs', async () => {
  await openReview({ kitchen: createKitchenWithChecks('closing') });

  expect(screen.getByText('0 of 6 opening and closing checks were signed.')).toBeOnTheScreen();
});

test('names new staff with their training and unread methods', async () => {
  const kitchen = createTestKitchen();
  addMethod(kitchen);
  kitchen.addStaff({}, IN_PERIOD);

  await openReview({ kitchen });

  expect(
    screen.getByText('Sam is new, with 0 training records and 1 safe method to read.'),
  ).toBeOnTheScreen();
});

test('names expired training', async () => {
  const kitchen = createTestKitchen();
  kitchen.createRecord('trainingRecords', {
    staffId: kitchen.ownerUserId,
    course: 'Allergens',
    completedOn: '2024-01-03',
    expiresOn: '2027-01-03',
    fileIds: [],
  });

  await openReview({ kitchen });

  expect(screen.getByText('Elif: Allergens expired on 3 Jan 2027.')).toBeOnTheScreen();
});

test.each([
  ['note', { description: 'Complaint about rice' }, '5 Jan · Complaint about rice'],
  ['extra_check', { checkType: 'pests' }, 'Extra checks were recorded in 1 of 1 week.'],
  [
    'probe_check',
    { icedValueC: 3, boilingValueC: 100 },
    'The last check was on 5 Jan 2027. The probe was not accurate.',
  ],
])('uses a diary entry of type %s as evidence', async (type, details, expectedText) => {
  const kitchen = createTestKitchen();
  addDiaryEntry(kitchen, type, { details, ...IN_PERIOD });

  await openReview({ kitchen });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('counts the Prove it records', async () => {
  const kitchen = createTestKitchen();
  const details = { methodId: addMethod(kitchen).id, food: 'Soup', description: 'Probed it' };
  addDiaryEntry(kitchen, 'prove_it', { details, ...IN_PERIOD });

  await openReview({ kitchen });

  expect(screen.getByText('1 Prove it record was made.')).toBeOnTheScreen();
});

test('shows a probe check that is made during the review', async () => {
  await openReview();
  await pressButton('Check a probe now');
  await enterTemperature(/^In iced water/, '0');
  await enterTemperature(/^In boiling water/, '100');

  await pressButton('Save');

  expect(screen.getByText(/7 Jan 2027. The probe was accurate/)).toBeOnTheScreen();
});

test.each([
  ['Open safe methods', 'Safe methods'],
  ['Open dishes and allergens', 'Dishes and allergens'],
  ['Open the equipment list', 'Equipment'],
  ['Open the supplier list', 'Suppliers and contacts'],
  ['Open the cleaning schedule', 'Edit tasks'],
  ['Open staff and training', 'Staff'],
  ['See who has read what', 'Who has read what'],
])('follows the link "%s"', async (linkName, expectedTitle) => {
  await openReview();

  await pressButton(linkName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
