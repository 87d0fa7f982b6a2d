import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { CHECK_LABELS, listTexts, openChecks, pressCheckboxes } from '../support/routineActions.js';
import { pressButton, pressRole, typeText } from '../support/userActions.js';

const LABEL_PATTERN = /^(Fridges working|Hot water|No pests|Gas on)$/;

async function openItemList() {
  const app = await openChecks();
  await pressButton('Edit the list');
  return app;
}

async function saveLabel(label) {
  await typeText('What to check', label);
  await pressButton('Save');
}

test('adds an item at the end of the list', async () => {
  await openItemList();
  await pressButton('Add a check');

  await saveLabel(' Gas on ');

  expect(listTexts(LABEL_PATTERN)).toEqual([...CHECK_LABELS, 'Gas on']);
});

test('adds the first item from the empty state', async () => {
  await openChecks({ kitchen: createTestKitchen(), phase: 'closing' });
  await pressButton('Add a check');

  await saveLabel('Gas off');

  expect(screen.getByRole('checkbox', { name: 'Gas off' })).toBeOnTheScreen();
});

test('refuses a blank label', async () => {
  await openItemList();
  await pressButton('Add a check');

  await saveLabel(' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
});

test('links an item to a log', async () => {
  const { getServerPayloads } = await openItemList();
  await pressButton('Fridges working');
  await pressRole('radio', 'Temperatures');

  await pressButton('Save');

  expect(getServerPayloads('checkItems').at(-1).linkedLog).toBe('temperature');
});

test('reorders items', async () => {
  await openItemList();

  await pressButton('Move No pests up');

  expect(listTexts(LABEL_PATTERN)).toEqual(['Fridges working', 'No pests', 'Hot water']);
});

test('deletes an item', async () => {
  await openItemList();
  await pressButton('Hot water');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(listTexts(LABEL_PATTERN)).toEqual(['Fridges working', 'No pests']);
});

test('keeps the signed wording after an item is edited', async () => {
  await openChecks();
  await pressCheckboxes(CHECK_LABELS);
  await pressButton('Sign off');
  await pressButton('Edit the list');
  await pressButton('Hot water');

  await saveLabel('Gas on');
  await pressButton('Back');

  expect(listTexts(LABEL_PATTERN)).toEqual(CHECK_LABELS);
});

test('shows staff no edit control', async () => {
  await openChecks({ pin: '5678' });

  expect(screen.queryByRole('button', { name: 'Edit the list' })).toBeNull();
});
