import { MINUTE_MS } from '@apronlog/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  createMonitoredKitchen,
  openReading,
  openTemperatures,
  pressButtonAfterDelay,
  saveReading,
  startChecks,
} from '../support/temperatures.js';
import { advanceTime, flushUpdates, pressButton } from '../support/userActions.js';

const THIS_MORNING = { now: '2027-01-07T10:05:00.000Z' };

function getFridgeCard() {
  return screen.getByRole('button', { name: /^Salad fridge/ });
}

async function saveThreeReadingsOffline() {
  const app = await startChecks();
  app.server.faults.isOffline = true;
  for (const keys of ['3', '20', '70']) await saveReading(keys);
  await pressButtonAfterDelay('Done');
  return app;
}

test('shows the last reading with who took it and when', async () => {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.addReading(fridge, 3.4, { ...THIS_MORNING, staffId: kitchen.addStaff().id });

  await openTemperatures({ kitchen });

  expect(getFridgeCard()).toHaveTextContent(/Today 10:05 · Sam.*3\.4°C.*Done/);
});

test.each([
  ['overdue an hour after its time', '2027-01-07T10:59:30.000Z', /Overdue/],
  ['missed when the next window opens', '2027-01-07T15:59:30.000Z', /Due 18:00.*1 missed/],
  ['due again when the day rolls over', '2027-01-08T03:59:30.000Z', /Due 10:00$/],
])('marks a check as %s', async (_description, now, expectedText) => {
  await openTemperatures({ now });

  await advanceTime(MINUTE_MS);

  expect(getFridgeCard()).toHaveTextContent(expectedText);
});

test.each([
  ['due before 11:00 when the clocks go forward', '2027-03-28T09:59:00.000Z', /Due 10:00/],
  ['overdue at 11:00 when the clocks go forward', '2027-03-28T10:00:00.000Z', /Overdue/],
  ['due before 11:00 when the clocks go back', '2027-10-31T10:59:00.000Z', /Due 10:00/],
  ['overdue at 11:00 when the clocks go back', '2027-10-31T11:00:00.000Z', /Overdue/],
])('shows the 10:00 check as %s', async (_description, now, expectedText) => {
  await openTemperatures({ now });

  expect(getFridgeCard()).toHaveTextContent(expectedText);
});

test.each([
  ['00:40', '2027-01-08T00:40:00.000Z', '2027-01-07'],
  ['04:00 when the clocks go forward', '2027-03-28T03:00:00.000Z', '2027-03-28'],
  ['03:30 when the clocks go back', '2027-10-31T03:30:00.000Z', '2027-10-30'],
])('stores the business date of a reading at %s', async (_description, now, businessDate) => {
  const { getServerPayloads } = await openReading('Salad fridge', { now });

  await saveReading('3');

  expect(getServerPayloads('temperatureReadings')).toMatchObject([{ businessDate }]);
});

test("counts a reading at 00:40 as the previous evening's check", async () => {
  await openReading('Salad fridge', { now: '2027-01-08T00:40:00.000Z' });

  await saveReading('3');

  expect(getFridgeCard()).toHaveTextContent(/Today 00:40.*Done.*1 missed/);
});

test("shows times in the kitchen's time zone, not the device's", async () => {
  const { kitchen } = createMonitoredKitchen({ timeZone: 'Asia/Kathmandu' });
  await openReading('Salad fridge', { kitchen });

  await saveReading('3');

  expect(getFridgeCard()).toHaveTextContent(/Today 16:26 · Elif/);
});

test('shows why an item is not in use', async () => {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.createRecord('skippedChecks', { equipmentId: fridge.id, reason: 'empty' }, THIS_MORNING);

  await openTemperatures({ kitchen });

  expect(getFridgeCard()).toHaveTextContent(/Not in use · Empty/);
});

test('shows an open flag instead of Done', async () => {
  const { kitchen, fridge } = createMonitoredKitchen();
  kitchen.addReading(fridge, 7.2, THIS_MORNING);

  await openTemperatures({ kitchen });

  expect(getFridgeCard()).toHaveTextContent(/Too warm.*Needs action$/);
});

test('offers a pass over every item when none is due', async () => {
  const kitchen = createTestKitchen();
  kitchen.addEquipment();
  await openTemperatures({ kitchen });

  await pressButton('Check everything now');

  expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
});

test('starts the checks of a closed day after "Trading today"', async () => {
  await openTemperatures({ kitchen: createMonitoredKitchen({ openWeekdays: [1] }).kitchen });

  await pressButton('Trading today');

  expect(screen.getByText('3 checks to do')).toBeOnTheScreen();
});

test('offers a manager Add when there is no equipment', async () => {
  await openTemperatures({ kitchen: createTestKitchen() });

  expect(screen.getByRole('button', { name: 'Add equipment' })).toBeOnTheScreen();
});

test.each(['Flags', 'Equipment', 'Check times'])('leads a manager to %s', async (name) => {
  await openTemperatures();

  await pressButton(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('shows staff no configuration links', async () => {
  const { kitchen } = createMonitoredKitchen();
  kitchen.addStaff({ pin: '5678' });

  await openTemperatures({ kitchen, pin: '5678' });

  expect(screen.queryByRole('button', { name: /^(Equipment|Check times)$/ })).toBeNull();
});

test('explains that an expired plan is read-only', async () => {
  await openTemperatures({ plan: 'expired' });

  expect(screen.getByText(/^Records are read-only/)).toBeOnTheScreen();
});

test('omits the closed day notice while there is no equipment', async () => {
  await openTemperatures({ kitchen: createTestKitchen({ type: 'food_truck', openWeekdays: [] }) });

  expect(screen.queryByRole('button', { name: 'Trading today' })).toBeNull();
});

test('offers no reading on an expired plan', async () => {
  await openTemperatures({ plan: 'expired' });

  expect(screen.queryByRole('button', { name: /^(Add reading|Start checks)/ })).toBeNull();
});

test("fetches another device's reading on a pull to refresh", async () => {
  const { kitchen, fridge } = createMonitoredKitchen();
  await openTemperatures({ kitchen });
  kitchen.addReading(fridge, 2.5, THIS_MORNING);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await flushUpdates();

  expect(getFridgeCard()).toHaveTextContent(/2\.5°C/);
});

test('marks three readings saved offline as not synced', async () => {
  await saveThreeReadingsOffline();

  expect(screen.getAllByText('Not synced')).toHaveLength(3);
});

test('sends each offline reading once after reconnecting', async () => {
  const { adapters, server, getServerPayloads } = await saveThreeReadingsOffline();

  server.faults.isOffline = false;
  act(() => adapters.network.emitReconnect());
  await advanceTime(MINUTE_MS);

  expect(getServerPayloads('temperatureReadings').map(({ valueC }) => valueC)).toEqual([
    3, -20, 70,
  ]);
});
