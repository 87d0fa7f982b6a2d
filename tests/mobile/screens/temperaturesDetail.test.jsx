import {
  addMinutes,
  buildCreateWrite,
  buildReadingFields,
  splitIntoChunks,
} from '@apronlog/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '@/constants/colors';
import {
  createMonitoredKitchen,
  openTemperatures,
  pressButtonAfterDelay,
  saveReading,
} from '../support/temperatures.js';
import { pressButton, pressRole } from '../support/userActions.js';

const YESTERDAY = { now: '2027-01-06T10:05:00.000Z' };
const THIS_MORNING = { now: '2027-01-07T10:05:00.000Z' };

/** `addRecords` gets the result of `createMonitoredKitchen`. */
async function openDetail(addRecords, { name = 'Salad fridge', createdAt } = {}) {
  const fixture = createMonitoredKitchen({ createdAt });
  addRecords?.(fixture);
  await openTemperatures({ kitchen: fixture.kitchen });
  await pressButton(new RegExp(`^${name}`));
}

function openFridgeDetail(valuesC) {
  return openDetail(({ kitchen, fridge }) =>
    valuesC.forEach((valueC) => kitchen.addReading(fridge, valueC, THIS_MORNING)),
  );
}

function layOutChart() {
  const chart = screen.getByLabelText(/^Temperature chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

test.each(['66% in range', '2.9°C lowest', '7.2°C highest'])('shows %s', async (label) => {
  await openFridgeDetail([2.9, 7.2, 4]);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('says so when the period has no readings', async () => {
  await openDetail();

  expect(screen.getByText('No readings in this period')).toBeOnTheScreen();
});

test.each([
  ['7 days', 1],
  ['28 days', 2],
  ['6 months', 3],
])('summarizes the chart of %s for a screen reader', async (period, expectedCount) => {
  const dates = ['2026-07-06', '2026-07-07', '2026-12-11', '2027-01-01'];
  await openDetail(
    ({ kitchen, fridge }) =>
      dates.forEach((date) => kitchen.addReading(fridge, 3, { now: `${date}T10:00:00.000Z` })),
    { createdAt: '2026-07-01T09:00:00.000Z' },
  );

  await pressRole('tab', period);

  expect(
    screen.getByLabelText(
      `Temperature chart, ${period}. Readings: ${expectedCount}. In range: ${expectedCount}. Must be below 5°C.`,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['Salad fridge', 'fridge', 7],
  ['Bain-marie', 'hotHold', 58],
])('plots a failure of %s inside the shaded zone', async (name, fixtureKey, valueC) => {
  await openDetail(
    (fixture) => fixture.kitchen.addReading(fixture[fixtureKey], valueC, THIS_MORNING),
    { name },
  );

  const chart = layOutChart();

  const zone = chart.findByType(Rect).props;
  const dot = chart.findAllByType(Path).find(({ props }) => props.fill === LIGHT_COLORS.error);
  const dotY = parseFloat(dot.props.d.split(' ')[1]);
  expect(Math.abs(dotY - (zone.y + zone.height / 2))).toBeLessThan(zone.height / 2);
});

test('draws 1,000 readings as one line and one path of failures', async () => {
  const createdAt = '2026-07-10T09:00:00.000Z';
  function addReadings({ kitchen, fridge }) {
    const writes = Array.from({ length: 1000 }, (_, index) =>
      buildCreateWrite(
        kitchen.createContext({ now: addMinutes(createdAt, index * 250) }),
        'temperatureReadings',
        buildReadingFields(fridge, { valueC: index % 100 === 0 ? 8 : index % 5 }),
      ),
    );
    splitIntoChunks(writes, 500).forEach(kitchen.appendWrites);
  }
  await openDetail(addReadings, { createdAt });

  await pressRole('tab', '6 months');

  expect(layOutChart().findAllByType(Path)).toHaveLength(2);
});

test('groups records and missed checks by day, newest first', async () => {
  await openDetail(
    ({ kitchen, fridge }) => {
      kitchen.createRecord('skippedChecks', { equipmentId: fridge.id, reason: 'empty' }, YESTERDAY);
      kitchen.addAction(kitchen.addReading(fridge, 7.2, THIS_MORNING));
    },
    { createdAt: '2027-01-06T09:00:00.000Z' },
  );

  const rows = screen.getAllByText(
    /^(Today|Yesterday|Moved food|Too warm.*|Missed check|Not in use)$/,
  );

  expect(rows.map(({ props }) => props.children)).toEqual([
    'Today',
    'Moved food',
    'Too warm · Elif',
    'Yesterday',
    'Missed check',
    'Not in use',
  ]);
});

test('dates an action that was taken a day after its reading', async () => {
  await openDetail(({ kitchen, fridge }) =>
    kitchen.addAction(kitchen.addReading(fridge, 7.2, YESTERDAY), {}, THIS_MORNING),
  );

  expect(screen.getByRole('button', { name: /Moved food/ })).toHaveTextContent(/Today 10:05/);
});

test('marks a corrected reading', async () => {
  await openDetail(({ kitchen, fridge }) =>
    kitchen.correctRecord(
      kitchen.addReading(fridge, 4, YESTERDAY),
      { valueC: 3, inRange: true },
      THIS_MORNING,
    ),
  );

  expect(screen.getByRole('button', { name: /3\.0°C/ })).toHaveTextContent(/Corrected/);
});

test('opens a record from the history', async () => {
  await openFridgeDetail([3]);

  await pressButton(/3\.0°C/);

  expect(screen.getByText('Typed in')).toBeOnTheScreen();
});

test.each([
  { target: 'a record', name: /3\.0°C/, closeLabel: 'Back' },
  { target: 'the keypad', name: 'Add reading', closeLabel: 'Close' },
])('opens $target once on a double tap', async ({ name, closeLabel }) => {
  await openFridgeDetail([3]);
  const button = screen.getByRole('button', { name });

  fireEvent.press(button);
  fireEvent.press(button);
  await pressButtonAfterDelay(closeLabel);

  expect(screen.getByRole('tab', { name: '7 days' })).toBeOnTheScreen();
});

test('suggests an engineer after three failures', async () => {
  await openFridgeDetail([6, 7, 8]);

  expect(screen.getByText('Think about calling an engineer')).toBeOnTheScreen();
});

test('suggests no engineer after two failures', async () => {
  await openFridgeDetail([6, 7, 3]);

  expect(screen.queryByText('Think about calling an engineer')).toBeNull();
});

test('shows a reading added from the detail', async () => {
  await openDetail();

  await pressButton('Add reading');
  await saveReading('2.5');

  expect(screen.getByLabelText('2.5°C lowest')).toBeOnTheScreen();
});

test('leads to the action of a flag that needs one', async () => {
  await openFridgeDetail([7.2]);

  await pressButton('Say what you did');

  expect(screen.getByRole('button', { name: 'Save action' })).toBeOnTheScreen();
});

test('leads to the re-check of a waiting flag', async () => {
  await openDetail(({ kitchen, fridge }) =>
    kitchen.addAction(kitchen.addReading(fridge, 7.2, THIS_MORNING)),
  );

  await pressButton('Re-check now');

  expect(screen.getByRole('button', { name: 'Save re-check' })).toBeOnTheScreen();
});
