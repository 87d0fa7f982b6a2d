import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createMonitoredKitchen,
  openReading,
  pressButtonAfterDelay,
  saveReading,
  startChecks,
} from '../support/temperatures.js';
import {
  flushUpdates,
  pressAndroidBack,
  pressButton,
  pressKeys,
  pressRole,
  typeText,
} from '../support/userActions.js';

const THIS_MORNING = { now: '2027-01-07T10:05:00.000Z' };

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

async function completePass() {
  await startChecks();
  for (const keys of ['3', '20', '70']) await saveReading(keys);
}

async function saveAction() {
  await pressRole('radio', 'Moved food');
  await typeText('Details', 'Moved the salad');
  await pressButton('Save action');
}

async function saveReadingWithWaitingFlag() {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.addAction(kitchen.addReading(fridge, 7.2, THIS_MORNING));
  const app = await openReading('Salad fridge', { kitchen });
  await saveReading('3');
  return app;
}

test('costs each reading its digits plus one tap', async () => {
  const { getServerPayloads } = await startChecks();
  const pressSpy = jest.spyOn(fireEvent, 'press');
  const typedValues = ['3.5', '19.2', '72'];

  for (const keys of typedValues) await saveReading(keys);

  expect({
    tapCount: pressSpy.mock.calls.length,
    valuesC: getServerPayloads('temperatureReadings').map(({ valueC }) => valueC),
  }).toEqual({
    tapCount: typedValues.join('').length + typedValues.length,
    valuesC: [3.5, -19.2, 72],
  });
  pressSpy.mockRestore();
});

test('leaves out an item that is already checked', async () => {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.addReading(fridge, 3, THIS_MORNING);

  await startChecks({ kitchen });

  expect(getHeading('1 of 2')).toBeOnTheScreen();
});

test('keeps its list when another device checks an item', async () => {
  const { kitchen, freezer } = createMonitoredKitchen();
  const { adapters } = await startChecks({ kitchen });
  kitchen.addReading(freezer, -20, THIS_MORNING);
  act(() => adapters.network.emitReconnect());

  await saveReading('3');

  expect(getHeading('Chest freezer')).toBeOnTheScreen();
});

test('saves a fridge reading of 5.0 as out of range before its action', async () => {
  const { getServerPayloads } = await startChecks();

  await saveReading('5.0');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 5, inRange: false }]);
});

test('keeps the sheet of a fridge at 5.0 open until an action is saved', async () => {
  await startChecks();
  await saveReading('5.0');

  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  await pressAndroidBack();
  await pressButton('Save action');

  expect(getHeading('Salad fridge is too warm')).toBeOnTheScreen();
});

test('continues with the next item after an action', async () => {
  await startChecks();
  await saveReading('5.0');

  await saveAction();

  expect(getHeading('Chest freezer')).toBeOnTheScreen();
});

test('returns to the list after the action of a single reading', async () => {
  await openReading('Salad fridge');
  await saveReading('9');

  await saveAction();

  expect(screen.getByText('Waiting for re-check')).toBeOnTheScreen();
});

test('saves a freezer reading of −19.2 in range with no sheet', async () => {
  await openReading('Chest freezer');

  await saveReading('19.2');

  expect(screen.getByRole('button', { name: /^Chest freezer/ })).toHaveTextContent(
    /−19\.2°C.*Done/,
  );
});

test('saves once when two taps arrive together', async () => {
  const { getServerPayloads } = await startChecks();
  await pressKeys('3');
  const saveButton = screen.getByRole('button', { name: 'Save and next' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(getServerPayloads('temperatureReadings')).toHaveLength(1);
});

test('shows no error when the second tap lands on the next item', async () => {
  await startChecks();
  await saveReading('3');

  await pressButton('Save and next');

  expect(screen.queryByText('Enter a temperature.')).toBeNull();
});

test('keeps the summary open when the second tap lands on Done', async () => {
  await completePass();

  await pressButton('Done');

  expect(getHeading('All checks done')).toBeOnTheScreen();
});

test('skips one item on a double tap', async () => {
  await startChecks();

  await pressButtonAfterDelay('Skip for now');
  await pressButton('Skip for now');

  expect(getHeading('2 of 3')).toBeOnTheScreen();
});

test.each(['Skip for now', 'Close'])('asks before "%s" discards a typed value', async (name) => {
  await startChecks();
  await pressKeys('3');

  await pressButtonAfterDelay(name);

  expect(getHeading('Leave without saving?')).toBeOnTheScreen();
});

test('picks up a skipped item from the summary', async () => {
  await startChecks();
  await pressButtonAfterDelay('Skip for now');
  for (const keys of ['20', '70']) await saveReading(keys);

  await pressButton('Check the skipped item');
  await saveReading('3');

  expect(getHeading('All checks done')).toBeOnTheScreen();
});

test('opens a record from the summary', async () => {
  await completePass();

  await pressButton(/^Chest freezer/);

  expect(screen.getByText('Typed in')).toBeOnTheScreen();
});

test('saves "Not in use" with its reason', async () => {
  const { getServerPayloads } = await startChecks();

  await pressButton('Not in use');
  await pressButton('Defrosting');

  expect(getServerPayloads('skippedChecks')).toMatchObject([{ reason: 'defrosting' }]);
});

test('saves a note with its own reading only', async () => {
  const { getServerPayloads } = await startChecks();
  await pressButton('Add a note');
  await typeText('Note', ' Just restocked ');
  await pressButton('Done');

  for (const keys of ['3', '20']) await saveReading(keys);

  expect(getServerPayloads('temperatureReadings')).toMatchObject([
    { note: 'Just restocked' },
    { note: null },
  ]);
});

test('counts an in-range reading as the re-check of a waiting flag', async () => {
  const { getServerPayloads } = await saveReadingWithWaitingFlag();

  await pressButton('Yes, count it');

  expect(getServerPayloads('correctiveActions').at(-1)).toMatchObject({
    recheckValueC: 3,
    recheckReadingId: getServerPayloads('temperatureReadings').at(-1).id,
    resolved: true,
  });
});

test('leaves the flag waiting when the re-check offer is declined', async () => {
  await saveReadingWithWaitingFlag();

  await pressButton('Not now');

  expect(screen.getByText('Waiting for re-check')).toBeOnTheScreen();
});

test('offers another try when the re-check fails to save', async () => {
  const { adapters, getServerPayloads } = await saveReadingWithWaitingFlag();
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await pressButton('Yes, count it');

  await pressButton('Try again');

  expect(getServerPayloads('correctiveActions')).toMatchObject([
    { resolved: false },
    { resolved: true },
  ]);
});
