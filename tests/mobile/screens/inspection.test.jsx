import { screen } from '@testing-library/react-native';
import { createKitchenWithReading, getJanuaryTime } from '../../domain/support/fixtures.js';
import { createInspectedKitchen, EXPECTED_FIGURES } from '../../support/inspectedKitchen.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { STAFF_PIN } from '../support/accountActions.js';
import { createKitchenWithDocument } from '../support/documentActions.js';
import { getCardQueries, openInspection } from '../support/inspectionActions.js';
import { renderApp } from '../support/renderApp.jsx';
import { renderAppWithQueue } from '../support/syncFixtures.js';
import { openMoreItem, pressButton, pressRole, resumeAppAt } from '../support/userActions.js';

const { temperatures, flags, signoffs, cleaning, diary, training, readConfirmations } =
  EXPECTED_FIGURES;

describe('figures', () => {
  test.each([
    `${temperatures.compliancePercentage}% ${temperatures.inRangeCount} of ${temperatures.readingCount} readings in range`,
    `${temperatures.completionPercentage}% ${temperatures.completedCheckCount} of ${temperatures.dueCheckCount} checks completed`,
  ])('shows %s', async (expectedLabel) => {
    await openInspection();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    [
      'Temperatures',
      [
        `${temperatures.missedCheckCount} missed check`,
        `${temperatures.notInUseCount} marked not in use`,
      ],
    ],
    [
      'Flags and actions',
      [
        `${flags.openCount} open`,
        `${flags.resolvedCount} resolved`,
        `${flags.withdrawnCount} withdrawn`,
      ],
    ],
    [
      'Opening and closing checks',
      [
        `${signoffs.completionPercentage}%`,
        `${signoffs.signedCount} of ${signoffs.dueCount} signed off`,
      ],
    ],
    [
      'Cleaning',
      [
        `${cleaning.completionPercentage}%`,
        `${cleaning.onTimeCount + cleaning.lateCount} of ${cleaning.dueCount} done`,
        `${cleaning.onTimeCount} on time`,
        `${cleaning.lateCount} late`,
        `${cleaning.notDoneCount} not done`,
      ],
    ],
    [
      'Diary',
      [
        `${diary.completionPercentage}%`,
        `${diary.signedDayCount} of ${diary.openDayCount} days signed`,
      ],
    ],
    ['Training', [`${training.recordCount} records`, `${training.expiredCount} expired`]],
    [
      'Who has read the safe methods',
      [
        `${readConfirmations.completionPercentage}%`,
        `${readConfirmations.confirmedCount} of ${readConfirmations.dueCount} confirmed`,
        'Not confirmed: Sam',
      ],
    ],
  ])('shows the expected figures for %s', async (title, expectedTexts) => {
    await openInspection();

    const card = getCardQueries(title);
    expect(expectedTexts.filter((text) => card.queryByText(text))).toEqual(expectedTexts);
  });

  test.each([
    ['the limits', 'Limits: fridges below 5°C, freezers below −18°C, hot-holds above 63°C.'],
    ['the period', 'Last 28 days: 11 Dec 2026 – 7 Jan 2027'],
    ['a Setup date within the period', 'Records in this app start on 4 Jan 2027'],
  ])('states %s', async (_, expectedText) => {
    await openInspection();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['counts a reading from 27 days ago', '2027-01-31', '100% 1 of 1 reading in range'],
    ['leaves out a reading from 28 days ago', '2027-02-01', '– No readings'],
  ])('%s', async (_, date, expectedLabel) => {
    const { kitchen } = createKitchenWithReading(3);

    await openInspection({ kitchen, now: `${date}T10:00:00.000Z` });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('counts a reading that another device adds', async () => {
    const { kitchen, fridge } = createInspectedKitchen();
    await openInspection({ kitchen });

    kitchen.addReading(fridge, 2, { now: getJanuaryTime(7, '10:45') });
    await resumeAppAt(getJanuaryTime(7, '10:46'));

    expect(screen.getByLabelText('71% 5 of 7 readings in range')).toBeOnTheScreen();
  });
});

describe('with nothing logged', () => {
  test('says so', async () => {
    await openInspection({ kitchen: createTestKitchen() });

    expect(screen.getByText('No records in the last 28 days')).toBeOnTheScreen();
  });

  test('gives temperatures no percentage', async () => {
    await openInspection({ kitchen: createTestKitchen() });

    expect(screen.getByRole('button', { name: 'Temperatures' })).not.toHaveTextContent(/%/);
  });

  test('still counts the gaps', async () => {
    await openInspection({ kitchen: createTestKitchen() });

    expect(screen.getByText('6 days not signed')).toBeOnTheScreen();
  });
});

test.each([
  ['for a staff member', { pin: STAFF_PIN }],
  ['on an expired plan', { plan: 'expired' }],
])('opens %s', async (_, options) => {
  await openInspection(options);

  expect(screen.getByText('4 of 6 readings in range')).toBeOnTheScreen();
});

describe('offline', () => {
  test('counts the unsynced records', async () => {
    await renderAppWithQueue({ readingCount: 3 });

    await openMoreItem('Inspection Mode');

    expect(screen.getByText('3 not synced')).toBeOnTheScreen();
  });

  test('marks each unsynced record', async () => {
    await renderAppWithQueue({ readingCount: 3 });
    await openMoreItem('Inspection Mode');

    await pressButton('Temperatures');

    expect(screen.getAllByText('Not synced')).toHaveLength(3);
  });

  test('keeps the time of the last successful sync', async () => {
    const { server } = await openInspection();
    server.faults.isOffline = true;

    await resumeAppAt(getJanuaryTime(8, '09:00'));

    expect(screen.getByText('Last synced: Yesterday 10:41')).toBeOnTheScreen();
  });
});

describe('language', () => {
  test('is English in a Turkish kitchen', async () => {
    await renderApp({ kitchen: createTestKitchen({ locale: 'tr' }) });

    await pressRole('tab', 'Diğer');
    await pressButton('Denetim Modu');

    expect(screen.getByText('No records in the last 28 days')).toBeOnTheScreen();
  });

  test('switches to Turkish', async () => {
    await openInspection();

    await pressRole('tab', 'Türkçe');

    expect(screen.getByLabelText('%66 4/6 ölçüm uygun')).toBeOnTheScreen();
  });

  test('applies to a message', async () => {
    await openInspection({ kitchen: createKitchenWithDocument() });
    await pressRole('tab', 'Türkçe');
    await pressButton('Belgeler');

    await pressButton('Visit report');

    expect(screen.getByText(/^Bu dosya hâlâ eklendiği cihazda/)).toBeOnTheScreen();
  });

  test('applies to a sheet of the PIN reset', async () => {
    await openInspection();
    await pressRole('tab', 'Türkçe');
    await pressButton('Çık');
    await pressButton('PIN kodunuzu mu unuttunuz?');

    await pressButton(/bağlantı/);

    expect(screen.getByRole('button', { name: 'Kapat' })).toBeOnTheScreen();
  });
});
