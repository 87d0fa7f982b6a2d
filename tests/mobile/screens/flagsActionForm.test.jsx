import { fireEvent, screen } from '@testing-library/react-native';
import { addDelivery, finishCooling, startCooling } from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { createFlaggedKitchen, openFlagsNotice, READING_TIME } from '../support/flagFixtures.js';
import {
  enterTemperature,
  flushUpdates,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

const SUGGESTION = 'Moved the food to another fridge.';
const FREEZER = { name: 'Chest freezer', kind: 'freezer' };
const HOT_HOLD = { name: 'Bain-marie', kind: 'hot_hold' };
const COOLING_START_TIME = '2027-01-07T08:00:00.000Z';

async function fillActionForm(renderOptions = createFlaggedKitchen()) {
  const app = await openFlagsNotice(renderOptions);
  await pressRole('radio', 'Moved food');
  await typeText('Details', 'Moved the salad.');
  return app;
}

async function saveWithRecheck(keys) {
  await enterTemperature('Re-check (optional)', keys);
  await pressButton('Save action');
}

test.each([
  ['Salad fridge is too warm', {}],
  ['7.2°C. It must be below 5°C.', {}],
  ['5.0°C. It must be below 5°C. Exactly 5°C is not cold enough.', { valueC: 5 }],
  ['Bain-marie is not hot enough', { valueC: 55, equipmentFields: HOT_HOLD }],
  [/Exactly 63°C is not hot enough/, { valueC: 63, equipmentFields: HOT_HOLD }],
  [/still hard to another freezer/, { valueC: -12, equipmentFields: FREEZER }],
])('explains a failed reading with %s', async (expectedText, options) => {
  await openFlagsNotice(createFlaggedKitchen(options));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('explains a cooling that ended too late', async () => {
  const kitchen = createTestKitchen();
  const entry = startCooling(kitchen, COOLING_START_TIME);
  finishCooling(kitchen, entry, { endedAt: '2027-01-07T09:45:00.000Z', endValueC: 6 });

  await openFlagsNotice({ kitchen });

  expect(
    screen.getByText('6.0°C after 1 h 45 min. It must be below 8°C within 1 h 30 min.'),
  ).toBeOnTheScreen();
});

test.each([
  ['delivery', (kitchen) => addDelivery(kitchen, { valueC: 11 }, { now: READING_TIME })],
  ['cooling', (kitchen) => startCooling(kitchen, COOLING_START_TIME)],
])('resolves a %s flag with its action alone', async (logType, addFlaggedEntry) => {
  const kitchen = createTestKitchen();
  addFlaggedEntry(kitchen);
  const { getServerPayloads } = await fillActionForm({ kitchen });

  await pressButton('Save action');

  expect(getServerPayloads('correctiveActions')).toMatchObject([{ logType, resolved: true }]);
});

test('suggests the sentence for a rejected delivery at once', async () => {
  const kitchen = createTestKitchen();
  addDelivery(kitchen, { valueC: 11, accepted: false }, { now: READING_TIME });

  await openFlagsNotice({ kitchen });

  expect(screen.getByRole('checkbox', { name: /Rejected the delivery/ })).toBeOnTheScreen();
});

test('requires an action type', async () => {
  await openFlagsNotice(createFlaggedKitchen());

  await pressButton('Save action');

  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
});

test('requires 5 characters after trimming', async () => {
  await fillActionForm();
  await typeText('Details', '  done  ');

  await pressButton('Save action');

  expect(screen.getByText('Write at least 5 characters.')).toBeOnTheScreen();
});

test('adds a suggestion after the typed text', async () => {
  await fillActionForm();

  await pressRole('checkbox', SUGGESTION);

  expect(screen.getByLabelText('Details')).toHaveDisplayValue(`Moved the salad. ${SUGGESTION}`);
});

test('removes a suggestion on a second tap', async () => {
  await fillActionForm();
  await pressRole('checkbox', SUGGESTION);

  await pressRole('checkbox', SUGGESTION);

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Moved the salad.');
});

test('stores an unedited Turkish suggestion in English too', async () => {
  const { getServerPayloads } = await openFlagsNotice(createFlaggedKitchen({ locale: 'tr' }));
  await pressRole('radio', 'Gıda taşındı');
  await pressRole('checkbox', 'Yiyecekler başka bir buzdolabına taşındı.');

  await pressButton('İşlemi kaydet');

  expect(getServerPayloads('correctiveActions')[0].translations.en.description).toBe(SUGGESTION);
});

test('stores an edited suggestion only as it was typed', async () => {
  const { getServerPayloads } = await fillActionForm();
  await pressRole('checkbox', SUGGESTION);

  await pressButton('Save action');

  expect(getServerPayloads('correctiveActions')[0].translations).toBeNull();
});

test('asks for a re-check on Home after an action without one', async () => {
  await fillActionForm();

  await pressButton('Save action');

  expect(screen.getByText('Salad fridge was 7.2°C. Re-check it now.')).toBeOnTheScreen();
});

test('starts the re-check of a freezer negative', async () => {
  const { getServerPayloads } = await fillActionForm(
    createFlaggedKitchen({ valueC: -12, equipmentFields: FREEZER }),
  );

  await saveWithRecheck('19');

  expect(getServerPayloads('correctiveActions')).toMatchObject([
    { recheckValueC: -19, resolved: true },
  ]);
});

test('stores an out-of-range re-check without resolving the flag', async () => {
  const { getServerPayloads } = await fillActionForm();

  await saveWithRecheck('6.5');

  expect(getServerPayloads('correctiveActions')).toMatchObject([
    { recheckValueC: 6.5, resolved: false },
  ]);
});

test('starts an empty form after an out-of-range re-check', async () => {
  await fillActionForm();

  await saveWithRecheck('6.5');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('');
});

test('saves nothing while an implausible re-check is unconfirmed', async () => {
  const { getServerPayloads } = await fillActionForm();

  await saveWithRecheck('35');

  expect(getServerPayloads('correctiveActions')).toEqual([]);
});

test('saves an implausible re-check once it is confirmed', async () => {
  const { getServerPayloads } = await fillActionForm();
  await saveWithRecheck('35');

  await pressButton(/35\.0°C/);

  expect(getServerPayloads('correctiveActions')).toMatchObject([{ recheckValueC: 35 }]);
});

test('resolves the flag when no re-check is possible', async () => {
  const { getServerPayloads } = await fillActionForm();
  await pressRole('checkbox', 'No re-check is possible');

  await pressButton('Save action');

  expect(getServerPayloads('correctiveActions')).toMatchObject([
    {
      description: 'Moved the salad. No re-check is possible: it is empty or out of use.',
      recheckImpossible: true,
      resolved: true,
    },
  ]);
});

test('saves an action on an expired plan', async () => {
  const { getServerPayloads } = await fillActionForm({
    ...createFlaggedKitchen(),
    plan: 'expired',
  });

  await pressButton('Save action');

  expect(getServerPayloads('correctiveActions')).toHaveLength(1);
});

test('saves once on a double tap', async () => {
  const { getServerPayloads } = await fillActionForm();
  const saveButton = screen.getByRole('button', { name: 'Save action' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(getServerPayloads('correctiveActions')).toHaveLength(1);
});

test('keeps the text when the save fails', async () => {
  const { adapters } = await fillActionForm();
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Save action');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Moved the salad.');
});
