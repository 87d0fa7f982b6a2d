import { addMinutes, buildCreateWrite } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import {
  addReview,
  createKitchenWithReading,
  createScheduledKitchen,
  getJanuaryTime,
} from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { createKitchenWithDocument, FILE_BYTES } from '../support/documentActions.js';
import { getCardQueries, openInspection, openSection } from '../support/inspectionActions.js';
import {
  addReadConfirmation,
  createKitchenWithMethods,
  openSafeMethod,
} from '../support/safeMethodActions.js';
import { openMoreItem, pressButton, typeText } from '../support/userActions.js';

const CORRECTION_TEXT = 'Temperature: was 9.0°C, changed to 4.0°C';
const MARCH_TIME = '2027-03-15T10:00:00.000Z';

test.each([
  ['Temperatures', 'Salad fridge · 7.2°C'],
  ['Temperatures', 'Too warm · Sam'],
  ['Temperatures', 'Chest freezer · Not in use'],
  ['Temperatures', 'Missed check'],
  ['Temperatures', CORRECTION_TEXT],
  ['Temperatures', 'Correction · Yesterday 11:00 · Elif'],
  ['Temperatures', 'Reason: Typing mistake'],
  ['Flags and actions', 'Engineer comes at noon'],
  ['Flags and actions', 'Re-check 3.0°C · in range'],
  ['Flags and actions', '5 Jan 09:30 · Sam'],
  ['Flags and actions', CORRECTION_TEXT],
  ['Opening and closing checks', '0 done · 1 N/A · Elif'],
  ['Opening and closing checks', 'Not signed off'],
  ['Diary', 'Our safe methods were followed and supervised · Elif'],
  ['Other logs', 'Bay Fish · 3.0°C'],
  ['Training', 'Valid until 1 Dec 2026'],
  ['Documents', 'Nothing recorded'],
])('expands %s to "%s"', async (title, expectedText) => {
  await openSection(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Cleaning', 'Not done on the day it was due'],
  ['Diary', 'Diary not signed'],
])('lists both gaps of %s', async (title, expectedText) => {
  await openSection(title);

  expect(screen.getAllByText(expectedText)).toHaveLength(2);
});

test.each([
  ['Temperatures', 'By equipment', 'Lowest 3.0°C, highest 7.2°C'],
  ['Opening and closing checks', '0 done · 1 N/A · Elif', 'N/A: No collection today'],
  ['Cleaning', 'Schedule, by task', '3 of 4 done'],
  ['Who has read the safe methods', 'Handwashing', '4 Jan 08:00'],
  ['Safe methods', 'Handwashing', 'Use soap.'],
])('in %s, expands "%s" to "%s"', async (title, rowName, expectedText) => {
  await openSection(title);

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['Temperatures', 'Close all sections'])('collapses on pressing %s', async (name) => {
  await openSection('Temperatures');

  await pressButton(name);

  expect(screen.queryByText('Salad fridge · 7.2°C')).toBeNull();
});

test('shows both values of an edit', async () => {
  const { kitchen, reading } = createKitchenWithReading(3);
  kitchen.updateRecord(reading, { valueC: 2 }, { now: getJanuaryTime(4, '09:05') });

  await openSection('Temperatures', { kitchen });

  expect(screen.getByText('Temperature: was 3.0°C, changed to 2.0°C')).toBeOnTheScreen();
});

test('lists a reading that was entered in error', async () => {
  const { kitchen, reading } = createKitchenWithReading(3);
  kitchen.correctRecord(reading, { voided: true }, { now: getJanuaryTime(4, '12:00') });

  await openSection('Temperatures', { kitchen });

  expect(screen.getByText('Entered in error')).toBeOnTheScreen();
});

test('mounts only the visible rows of 2000 readings', async () => {
  const { kitchen, fridge } = createScheduledKitchen({ checkTimes: [] });
  const fields = { equipmentId: fridge.id, valueC: 3, inRange: true, source: 'manual' };
  kitchen.appendWrites(
    Array.from({ length: 2000 }, (_, index) => {
      const context = kitchen.createContext({ now: addMinutes(getJanuaryTime(2, '09:00'), index) });
      return buildCreateWrite(context, 'temperatureReadings', fields);
    }),
  );

  await openSection('Temperatures', { kitchen });

  expect(screen.getAllByText('Salad fridge · 3.0°C').length).toBeLessThan(100);
});

test('lists an open flag from before the period', async () => {
  const { kitchen } = createKitchenWithReading(9);

  await openSection('1 older flag still open', { kitchen, now: MARCH_TIME });

  expect(screen.getByRole('heading', { name: 'Salad fridge 9.0°C' })).toBeOnTheScreen();
});

test('lists both staff as not confirmed after the manager edits a method', async () => {
  const kitchen = createKitchenWithMethods();
  addReadConfirmation(kitchen, 'freezing', kitchen.addStaff({ name: 'Sam', pin: '5678' }));
  addReadConfirmation(kitchen, 'freezing', kitchen.addStaff({ name: 'Deniz', pin: '2468' }));
  await openSafeMethod('Freezing', { kitchen });
  await pressButton('Edit method');
  await typeText('If things go wrong', 'Call Elif.');

  await pressButton('Save');
  for (let index = 0; index < 3; index += 1) await pressButton('Back');
  await openMoreItem('Inspection Mode');
  await pressButton('Who has read the safe methods');

  expect(getCardQueries('Freezing').getByText('Not confirmed: Deniz, Elif, Sam')).toBeOnTheScreen();
});

test('shows a staff member without training', async () => {
  await openSection('Training', { kitchen: createTestKitchen() });

  expect(screen.getByText('No training recorded')).toBeOnTheScreen();
});

describe('the latest review', () => {
  test('expands to its period', async () => {
    const kitchen = createTestKitchen();
    addReview(kitchen, { now: getJanuaryTime(5, '15:00') });

    await openSection('Signed by Elif, 5 Jan 2027 15:00', { kitchen });

    expect(screen.getByRole('heading', { name: '1 Jan – 4 Jan 2027' })).toBeOnTheScreen();
  });

  test('is marked when the next one is overdue', async () => {
    await openInspection({ kitchen: createTestKitchen(), now: getJanuaryTime(31, '10:00') });

    expect(screen.getByText('Next review · 2 days overdue')).toBeOnTheScreen();
  });
});

describe('a day marked closed', () => {
  function createKitchenWithClosedDay() {
    const kitchen = createTestKitchen();
    const fields = { date: '2027-01-04', open: false, reason: 'Power cut' };
    kitchen.createRecord('openDateOverrides', fields, { now: getJanuaryTime(5, '08:15') });
    return kitchen;
  }

  test.each([
    ['who marked it', 'Power cut · Elif'],
    ['when it was marked', '5 Jan 08:15'],
  ])('shows %s', async (_, expectedText) => {
    await openSection('1 day marked closed', { kitchen: createKitchenWithClosedDay() });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not counted once it is reopened', async () => {
    const kitchen = createKitchenWithClosedDay();
    const options = { now: getJanuaryTime(5, '08:20') };
    kitchen.createRecord('openDateOverrides', { date: '2027-01-04', open: true }, options);

    await openInspection({ kitchen });

    expect(screen.queryByText('1 day marked closed')).toBeNull();
  });
});

test.each([
  ['Dishes and allergens', 'dishes', { name: 'Hummus', allergens: ['sesame'] }, 'Sesame'],
  ['Suppliers and contacts', 'contacts', { type: 'supplier', name: 'Bay Fish' }, 'Bay Fish'],
  [
    'HACCP',
    'controlPoints',
    {
      step: 'Storage',
      hazard: 'Bacteria grow',
      limit: 'Below 5°C',
      linkedLog: 'fridge',
      action: 'Move the food',
    },
    'Bacteria grow',
  ],
])('expands %s to its records', async (title, table, fields, expectedText) => {
  const kitchen = createTestKitchen();
  kitchen.createRecord(table, fields);

  await openSection(title, { kitchen });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('counts a dish that one device deleted while another edited it', async () => {
  const kitchen = createTestKitchen();
  const dish = kitchen.createRecord('dishes', { name: 'Hummus', allergens: [] });
  kitchen.updateRecord(dish, { allergens: ['sesame'] });
  kitchen.updateRecord(dish, { archived: true });

  await openInspection({ kitchen });

  expect(getCardQueries('Dishes and allergens').getByText('1 dish')).toBeOnTheScreen();
});

test('opens a photo of a document', async () => {
  const mime = 'image/jpeg';
  const app = await openSection('Documents', { kitchen: createKitchenWithDocument({ mime }) });
  app.account.files.set(app.getServerPayloads('documents')[0].fileKey, { bytes: FILE_BYTES, mime });

  await pressButton('Visit report');

  expect(await screen.findByRole('img', { name: 'Visit report' })).toBeOnTheScreen();
});
