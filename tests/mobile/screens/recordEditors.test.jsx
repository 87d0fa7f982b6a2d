import { buildBilingualFields } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { DIARY_ENTRY_EDITORS } from '@/components/records/editors/diaryEntryEditors';
import {
  addDelivery,
  addSkippedCheck,
  finishCooling,
  startCooling,
} from '../../domain/support/fixtures.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  createReadingKitchen,
  openChangeForm,
  replaceTemperature,
  WITHIN_EDIT_WINDOW,
} from '../support/recordActions.js';
import { pressButton, pressRole, typeText } from '../support/userActions.js';

function openDiaryForm(title, fields, kitchen = createTestKitchen()) {
  kitchen.createRecord('diaryEntries', fields, WITHIN_EDIT_WINDOW);
  return openChangeForm(title, { kitchen });
}

function openProbeCheckForm() {
  const details = { icedValueC: 0, boilingValueC: 100 };
  return openDiaryForm('Probe check', { type: 'probe_check', details });
}

async function openSafeMethodPicker() {
  const kitchen = createTestKitchen();
  const [cooking, reheating] = [
    { title: 'Cooking safely' },
    { title: 'Reheating' },
    { title: 'Acrylamide', notRelevant: true },
  ].map((fields) => kitchen.createRecord('safeMethods', { body: '', version: 1, ...fields }));
  const details = { methodId: cooking.id, food: 'Doner', description: 'Probed it' };
  const app = await openDiaryForm('Prove it', { type: 'prove_it', details }, kitchen);
  await pressButton('Safe method: Cooking safely');
  return { ...app, reheating };
}

function openActionForm(fields) {
  const { kitchen, reading } = createReadingKitchen({ valueC: 9 });
  kitchen.addAction(reading, fields, WITHIN_EDIT_WINDOW);
  return openChangeForm('Salad fridge · Moved food', { kitchen });
}

test('changes the reason of a not-in-use record', async () => {
  const kitchen = createTestKitchen();
  addSkippedCheck(kitchen, kitchen.addEquipment(), WITHIN_EDIT_WINDOW);
  const { getServerPayloads } = await openChangeForm('Salad fridge', { kitchen });
  await pressRole('radio', 'Switched off');

  await pressButton('Save');

  expect(getServerPayloads('skippedChecks').at(-1).reason).toBe('switched_off');
});

test('adds a note to a cleaning completion', async () => {
  const kitchen = createTestKitchen();
  const schedule = { frequency: 'daily', intervalDays: 1, firstDueDate: '2027-01-01' };
  const task = kitchen.createRecord('cleaningTasks', { name: 'Mop floors', ...schedule });
  kitchen.createRecord('cleaningCompletions', { taskId: task.id }, WITHIN_EDIT_WINDOW);
  const { getServerPayloads } = await openChangeForm('Mop floors', { kitchen });
  await typeText('Note (optional)', ' New mop ');

  await pressButton('Save');

  expect(getServerPayloads('cleaningCompletions').at(-1).note).toBe('New mop');
});

test('keeps both languages of an action whose text is not changed', async () => {
  const text = buildBilingualFields({ description: { en: 'Moved it', tr: 'Taşındı' } }, 'tr');
  const { getServerPayloads } = await openActionForm(text);
  await replaceTemperature('Re-check (optional)', '3');

  await pressButton('Save');

  expect(getServerPayloads('correctiveActions').at(-1)).toMatchObject({
    ...text,
    recheckValueC: 3,
    resolved: true,
  });
});

test('refuses an action of fewer than 5 characters', async () => {
  await openActionForm();
  await typeText('Details', ' done ');

  await pressButton('Save');

  expect(screen.getByText('Write at least 5 characters.')).toBeOnTheScreen();
});

test('asks for the next action when a changed re-check reopens the flag', async () => {
  await openActionForm({ recheckValueC: 3, resolved: true });
  await replaceTemperature(/^Re-check/, '8');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Salad fridge is still too warm' })).toBeOnTheScreen();
});

test('asks for an action when a changed delivery is too warm', async () => {
  const kitchen = createTestKitchen();
  addDelivery(kitchen, {}, WITHIN_EDIT_WINDOW);
  await openChangeForm('Bay Fish', { kitchen });
  await replaceTemperature(/^Temperature:/, '11');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Bay Fish delivery is too warm' })).toBeOnTheScreen();
});

test('asks for an action on the cooling entry when its changed end fails', async () => {
  const kitchen = createTestKitchen();
  const entry = startCooling(kitchen, '2027-01-07T09:30:00.000Z');
  finishCooling(kitchen, entry, { endedAt: WITHIN_EDIT_WINDOW.now, endValueC: 5 });
  await openChangeForm('Rice · End of cooling', { kitchen });
  await replaceTemperature(/^End temperature:/, '12');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Rice did not cool in time' })).toBeOnTheScreen();
});

test('keeps the unknown details of a changed diary note', async () => {
  const details = { description: 'Tap leaks', severity: 2 };
  const { getServerPayloads } = await openDiaryForm('Tap leaks', { type: 'note', details });
  await typeText('What did you do? (optional)', 'Called a plumber');

  await pressButton('Save');

  expect(getServerPayloads('diaryEntries').at(-1).details).toEqual({
    ...details,
    action: 'Called a plumber',
  });
});

test('requires a description for an extra check of type other', async () => {
  await openDiaryForm('Extra check', { type: 'extra_check', details: { checkType: 'pests' } });
  await pressRole('radio', 'Other');

  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test('changes the safe method of a Prove it entry', async () => {
  const { getServerPayloads, reheating } = await openSafeMethodPicker();
  await pressRole('radio', 'Reheating');

  await pressButton('Save');

  expect(getServerPayloads('diaryEntries').at(-1).details.methodId).toBe(reheating.id);
});

test('filters the safe methods by the search text', async () => {
  await openSafeMethodPicker();

  await typeText('Search safe methods', 'REHEAT');

  expect(screen.getByRole('radio')).toHaveTextContent('Reheating');
});

test('does not offer a safe method that is not relevant', async () => {
  await openSafeMethodPicker();

  expect(screen.queryByText('Acrylamide')).toBeNull();
});

test.each([
  ['101', 'The probe is accurate'],
  ['101.1', 'The probe is not accurate'],
])('judges a probe that reads %s in boiling water: %s', async (text, expectedVerdict) => {
  await openProbeCheckForm();

  await replaceTemperature(/^In boiling water/, text);

  expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
});

test('requires an action for an inaccurate probe', async () => {
  await openProbeCheckForm();
  await replaceTemperature(/^In iced water/, '3');

  await pressButton('Save');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test.each([
  ['note', ['description']],
  ['extra_check', ['checkType']],
  ['prove_it', ['methodId', 'food', 'description']],
  ['probe_check', ['iced', 'boiling']],
])('starts a new %s entry with %j missing', (type, expectedNames) => {
  const { getInitialValues, getErrors } = DIARY_ENTRY_EDITORS[type];
  const context = { language: 'en' };

  const errors = getErrors(getInitialValues(undefined, context), context);

  expect(Object.keys(errors).filter((name) => errors[name])).toEqual(expectedNames);
});
