import { addMinutes } from '@apronlog/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startCooling } from '../../domain/support/fixtures.js';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import {
  createFlaggedKitchen,
  createKitchenAwaitingRecheck,
  openFlagsNotice,
} from '../support/flagFixtures.js';
import { TEST_NOW } from '../support/renderApp.jsx';
import {
  enterTemperature,
  flushUpdates,
  pickDateTime,
  pressAndroidBack,
  pressButton,
  pressKeys,
  resumeAppAt,
  typeText,
} from '../support/userActions.js';

const IDLE_LOCK_TIME = addMinutes(TEST_NOW, 11);

function querySaveButton() {
  return screen.queryByRole('button', { name: 'Save action' });
}

async function pressBackdrop() {
  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await flushUpdates();
}

async function openFollowUpSheet() {
  await openFlagsNotice(createKitchenAwaitingRecheck());
  await pressButton('Add another action');
}

test('has no close button before the first action', async () => {
  await openFlagsNotice(createFlaggedKitchen());

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test.each([
  ['a press on the backdrop', pressBackdrop],
  ['Android back', pressAndroidBack],
])('stays open after %s before the first action', async (_, dismissSheet) => {
  await openFlagsNotice(createFlaggedKitchen());

  await dismissSheet();

  expect(querySaveButton()).toBeOnTheScreen();
});

test('closes from the backdrop once the flag has an action', async () => {
  await openFollowUpSheet();

  await pressBackdrop();

  expect(querySaveButton()).toBeNull();
});

test('asks before it discards typed text', async () => {
  await openFollowUpSheet();
  await typeText('Details', 'Called Ali');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('disables the back swipe of its screen', async () => {
    await openFollowUpSheet();

    const nativeScreens = screen.root.findAll(({ type }) => type === 'RNSScreen');

    expect(nativeScreens.at(-1)).toHaveProp('gestureEnabled', false);
  });
} else {
  test('closes only the keypad above it on Android back', async () => {
    await openFollowUpSheet();
    await pressButton('Re-check (optional)');

    await pressAndroidBack();

    expect(querySaveButton()).toBeOnTheScreen();
  });
}

test.each([
  [
    'resolves',
    ({ kitchen, reading }) => kitchen.addAction(reading, { recheckValueC: 3, resolved: true }),
  ],
  ['withdraws', ({ kitchen, reading }) => kitchen.correctRecord(reading, { voided: true })],
])('closes when another device %s the flag', async (_, closeFlag) => {
  const fixture = createFlaggedKitchen();
  await openFlagsNotice(fixture);

  closeFlag(fixture);
  await resumeAppAt(TEST_NOW);

  expect(querySaveButton()).toBeNull();
});

test('keeps the typed text when another device adds an action', async () => {
  const { kitchen, reading } = createFlaggedKitchen();
  await openFlagsNotice({ kitchen });
  await typeText('Details', 'Called Ali');

  kitchen.addAction(reading);
  await resumeAppAt(TEST_NOW);

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Called Ali');
});

test('keeps the typed text while its safe method is read', async () => {
  await openFlagsNotice(createFlaggedKitchen({ preset: 'takeaway' }));
  await typeText('Details', 'Called Ali');

  await pressButton(/Chilled storage/);
  await pressButton('Back');

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Called Ali');
});

test('is covered by the PIN lock', async () => {
  await openFlagsNotice(createFlaggedKitchen());

  await resumeAppAt(IDLE_LOCK_TIME);

  expect(querySaveButton()).toBeNull();
});

test('resumes for the same person after the PIN lock', async () => {
  await openFlagsNotice(createFlaggedKitchen());
  await typeText('Details', 'Called Ali');
  await resumeAppAt(IDLE_LOCK_TIME);

  await pressKeys(OWNER_PIN);

  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Called Ali');
});

test('leaves the flag on Home for the next person', async () => {
  const { kitchen } = createFlaggedKitchen();
  kitchen.addStaff({ pin: '5678' });
  await openFlagsNotice({ kitchen });
  await resumeAppAt(IDLE_LOCK_TIME);

  await pressKeys('5678');

  expect(screen.getByText('Salad fridge was 7.2°C. Say what you did.')).toBeOnTheScreen();
});

test('reopens from Home after a restart', async () => {
  const { launchApp } = await openFlagsNotice(createFlaggedKitchen());
  await launchApp();
  await pressKeys(OWNER_PIN);

  await pressButton(/1 open flag/);

  expect(querySaveButton()).toBeOnTheScreen();
});

test('opens for a flag that needs action before one that waits for a re-check', async () => {
  const { kitchen } = createKitchenAwaitingRecheck();
  kitchen.addReading(kitchen.addEquipment({ name: 'Milk fridge' }), 9);

  await openFlagsNotice({ kitchen });

  expect(screen.getByText('Milk fridge is too warm')).toBeOnTheScreen();
});

test('closes once a cooling that was left unfinished is logged as ended in time', async () => {
  const kitchen = createTestKitchen();
  startCooling(kitchen, '2027-01-07T08:00:00.000Z');
  await openFlagsNotice({ kitchen });
  await pressButton('Cooled in time? Log when it finished');
  await enterTemperature('End temperature', '6');
  await pickDateTime(/^End time/, '09:15');

  await pressButton('Save');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
