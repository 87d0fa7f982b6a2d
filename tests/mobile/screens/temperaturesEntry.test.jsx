import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMonitoredKitchen,
  getTemperatureInput,
  openReading,
  openTemperatures,
  pressButtonAfterDelay,
  saveReading,
  startChecks,
  TEMPERATURE_LABEL,
} from '../support/temperatures.js';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressKeys,
  typeText,
} from '../support/userActions.js';

async function openFridgeWithHistory() {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.addReading(fridge, 3.4, { now: '2027-01-06T18:05:00.000Z' });
  await openReading('Salad fridge', { kitchen });
}

async function saveWithStorageFailure() {
  const app = await startChecks();
  await pressKeys('3.5');
  jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await pressButton('Save and next');
  return app;
}

test('shows the last reading', async () => {
  await openFridgeWithHistory();

  expect(screen.getByText('Last reading 3.4°C · Yesterday 18:05')).toBeOnTheScreen();
});

test('never prefills the last reading', async () => {
  await openFridgeWithHistory();

  expect(getTemperatureInput()).toHaveDisplayValue('');
});

test('starts a freezer with the minus sign on', async () => {
  await openReading('Chest freezer');

  expect(getTemperatureInput()).toHaveDisplayValue('−');
});

test('deletes the last digit', async () => {
  await openReading('Salad fridge');
  await pressKeys('35');

  await pressButton('Delete last digit');

  expect(getTemperatureInput()).toHaveDisplayValue('3');
});

test.each([
  ['Salad fridge', '4.9', 'In range'],
  ['Salad fridge', '5', 'Too warm'],
  ['Chest freezer', '17', 'Too warm'],
  ['Bain-marie', '62', 'Not hot enough'],
])('judges %s at %s as "%s" while typing', async (name, keys, expectedVerdict) => {
  await openReading(name);

  await pressKeys(keys);

  expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
});

test('gives no verdict on the first digit of an in-range value', async () => {
  await openReading('Chest freezer');

  await pressKeys('1');

  expect(screen.queryByText('Too warm')).toBeNull();
});

test('judges a possibly incomplete value once typing pauses', async () => {
  await openReading('Chest freezer');
  await pressKeys('18');

  await advanceTime(1500);

  expect(screen.getByText('Too warm')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter a temperature.'],
  ['cold', 'Enter a number in °C, like 3.5.'],
  ['3.55', 'Use only one digit after the point.'],
  ['121', 'Enter a temperature from −40 to 120°C.'],
])('refuses "%s" with its own message', async (text, expectedMessage) => {
  await openReading('Salad fridge');
  await typeText(TEMPERATURE_LABEL, text);

  await pressButtonAfterDelay('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['Salad fridge', ' 3,5 °C', 3.5],
  ['Salad fridge', '+4', 4],
  ['Salad fridge', '.5', 0.5],
  ['Chest freezer', '19.2', -19.2],
  ['Chest freezer', '-19.2', -19.2],
  ['Chest freezer', '−19,2°C', -19.2],
])('saves %s with "%s" pasted or typed, on Enter', async (name, text, valueC) => {
  const { getServerPayloads } = await openReading(name);
  await typeText(TEMPERATURE_LABEL, getTemperatureInput().props.value + text);

  fireEvent(getTemperatureInput(), 'submitEditing');
  await flushUpdates();

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC, inRange: true }]);
});

test('types a decimal comma in Turkish', async () => {
  const { kitchen } = createMonitoredKitchen({ locale: 'tr' });
  const { getServerPayloads } = await openTemperatures({ kitchen });
  await pressButton('Ölçümlere başla');

  await pressKeys('3,5');
  await pressButton('Kaydet ve devam et');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 3.5 }]);
});

test.each([
  ['Chest freezer', '-19', '19.0°C'],
  ['Salad fridge', '35', '35.0°C'],
  ['Bain-marie', '7', '7.0°C'],
])('questions an implausible value for %s', async (name, keys, expectedValue) => {
  await openReading(name);

  await saveReading(keys);

  expect(screen.getByText(`Is ${name} really ${expectedValue}?`)).toBeOnTheScreen();
});

test('saves only the retyped value after "Type it again"', async () => {
  const { getServerPayloads } = await openReading('Salad fridge');
  await saveReading('35');

  await pressButton('Type it again');
  await saveReading('3.5');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 3.5 }]);
});

test('saves an implausible value that is confirmed', async () => {
  const { getServerPayloads } = await openReading('Salad fridge');
  await saveReading('35');

  await pressButton('Yes, it really is 35.0°C');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 35, inRange: false }]);
});

test('shows a failed save', async () => {
  await saveWithStorageFailure();

  expect(screen.getByText(/could not use its storage/)).toBeOnTheScreen();
});

test('keeps the value of a failed save for the next try', async () => {
  const { getServerPayloads } = await saveWithStorageFailure();

  await pressButton('Save and next');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ valueC: 3.5 }]);
});

test('renders only the entry on a key press', async () => {
  await startChecks();
  const texts = ['1 of 3', 'Salad fridge', 'Must be below 5°C', '7', '°C'];
  // An element gets a new props object each time that its component renders.
  const previousProps = texts.map(
    (text) => screen.getAllByText(text, { hidden: true }).at(-1).props,
  );

  await pressKeys('3');

  const renderedTexts = texts.filter(
    (text, index) =>
      screen.getAllByText(text, { hidden: true }).at(-1).props !== previousProps[index],
  );
  expect(renderedTexts).toEqual(['°C']);
});
