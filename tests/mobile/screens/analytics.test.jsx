import { screen, within } from '@testing-library/react-native';
import { createScheduledKitchen } from '../../domain/support/fixtures.js';
import { createInspectedKitchen } from '../../support/inspectedKitchen.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from '../support/renderApp.jsx';
import { openMoreItem, pressButton, pressRole } from '../support/userActions.js';

async function openAnalytics({ kitchen = createInspectedKitchen().kitchen, plan } = {}) {
  await renderApp({ kitchen, plan });
  await openMoreItem('Analytics');
}

/** Has in-range readings from 8 months, 5 months, 2 months, 3 days and 1 day ago, and no schedule. */
function createKitchenWithHistory() {
  const kitchen = createTestKitchen({ createdAt: '2026-05-01T09:00:00.000Z' });
  const fridge = kitchen.addEquipment();
  for (const date of ['2026-05-07', '2026-08-07', '2026-11-07', '2027-01-04', '2027-01-06']) {
    kitchen.addReading(fridge, 3, { now: `${date}T10:00:00.000Z` });
  }
  return kitchen;
}

function listBarLabels(chartTitle) {
  return within(screen.getByLabelText(chartTitle))
    .getAllByRole('img')
    .map(({ props }) => props['aria-label']);
}

test.each(['trial', 'pro'])('shows the compliance of the period on the %s plan', async (plan) => {
  await openAnalytics({ plan });

  expect(screen.getByLabelText('66% 4 of 6 readings in range')).toBeOnTheScreen();
});

test.each(['lite', 'expired'])('explains that the %s plan has no analytics', async (plan) => {
  await openAnalytics({ kitchen: createTestKitchen(), plan });

  expect(screen.getByText('Analytics comes with Pro')).toBeOnTheScreen();
});

test('leads from Lite to the plans', async () => {
  await openAnalytics({ kitchen: createTestKitchen(), plan: 'lite' });

  await pressButton('See plans');

  expect(screen.getByRole('heading', { name: /^Plans?$/ })).toBeOnTheScreen();
});

test.each([
  ['Readings in range, by week', ['4 Jan – 7 Jan 2027: 66%']],
  ['Flags, by equipment', ['Salad fridge: 1', 'Chest freezer: 1']],
  ['Missed checks, by week', ['4 Jan – 7 Jan 2027: 1']],
])('charts "%s"', async (title, expectedLabels) => {
  await openAnalytics();

  expect(new Set(listBarLabels(title))).toEqual(new Set(expectedLabels));
});

test('puts the equipment with the most missed checks first', async () => {
  await openAnalytics();

  expect(listBarLabels('Missed checks, by equipment')).toEqual([
    'Chest freezer: 1',
    'Salad fridge: 0',
  ]);
});

test('gives a week without readings no percentage', async () => {
  await openAnalytics({ kitchen: createKitchenWithHistory() });

  expect(listBarLabels('Readings in range, by week').slice(-2)).toEqual([
    '28 Dec 2026 – 3 Jan 2027: No readings',
    '4 Jan – 7 Jan 2027: 100%',
  ]);
});

test.each([
  ['28 days', 2],
  ['3 months', 3],
  ['6 months', 4],
])('counts the readings of %s', async (periodLabel, expectedCount) => {
  await openAnalytics({ kitchen: createKitchenWithHistory() });

  await pressRole('tab', periodLabel);

  expect(
    screen.getByLabelText(`100% ${expectedCount} of ${expectedCount} readings in range`),
  ).toBeOnTheScreen();
});

test.each([
  ['No temperature flags in this period', createKitchenWithHistory],
  ['No missed checks in this period', createKitchenWithHistory],
  ['No readings in this period', () => createScheduledKitchen().kitchen],
])('says "%s" in place of an empty chart', async (expectedText, createKitchen) => {
  await openAnalytics({ kitchen: createKitchen() });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('leads an empty kitchen to Temperatures', async () => {
  await openAnalytics({ kitchen: createTestKitchen() });

  await pressButton('Go to Temperatures');

  expect(screen.getByRole('tab', { name: 'Temperatures' })).toBeSelected();
});
