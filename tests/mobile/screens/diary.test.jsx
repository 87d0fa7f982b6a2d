import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import { addDiaryEntry, openDiary } from '../support/diaryActions.js';
import { renderApp, TEST_NOW } from '../support/renderApp.jsx';
import {
  addCompletion,
  addTask,
  createKitchenWithChecks,
  createKitchenWithTask,
  listTexts,
} from '../support/routineActions.js';
import {
  flushUpdates,
  pickDateTime,
  pressButton,
  pressKeys,
  pressRole,
  resumeAppAt,
} from '../support/userActions.js';

const YESTERDAY_MORNING = '2027-01-06T09:10:00.000Z';

async function openYesterday(kitchen) {
  await openDiary({ kitchen });
  await pressButton(/^Wednesday 6 January/);
}

describe('the week strip', () => {
  test.each([
    'Monday 4 January, Closed',
    'Tuesday 5 January, Not signed',
    'Wednesday 6 January, Signed',
    'Thursday 7 January, Not signed yet',
    'Friday 8 January, Still to come',
  ])('labels a day "%s"', async (name) => {
    const kitchen = createTestKitchen({ openWeekdays: [2, 3, 4, 5] });
    addDiaryEntry(kitchen, 'signature', { now: YESTERDAY_MORNING });

    await openDiary({ kitchen });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('stops at the day of Setup when moving to the previous week', async () => {
    await openDiary();

    await pressButton('Previous week');

    expect(screen.getByRole('button', { name: /^Friday 1 January/ })).toBeSelected();
  });

  test('disables the days before Setup', async () => {
    await openDiary();

    await pressButton('Previous week');

    expect(screen.getByRole('button', { name: 'Thursday 31 December' })).toBeDisabled();
  });

  test('stops at today when moving to the next week', async () => {
    await openDiary();
    await pressButton('Previous week');

    await pressButton('Next week');

    expect(screen.getByRole('button', { name: /^Thursday 7 January/ })).toBeSelected();
  });

  test('offers no week after the current one', async () => {
    await openDiary();

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('returns to today with one tap', async () => {
    await openYesterday();

    await pressButton('Go to today');

    expect(screen.getByRole('heading', { name: 'Thursday 7 January' })).toBeOnTheScreen();
  });

  test('selects the new day after the roll-over', async () => {
    await openYesterday();

    await resumeAppAt('2027-01-08T04:00:00.000Z');
    await pressKeys(OWNER_PIN);

    expect(screen.getByRole('button', { name: /^Friday 8 January/ })).toBeSelected();
  });

  test('stays on the business day after midnight', async () => {
    await openDiary({ now: '2027-01-08T00:40:00.000Z' });

    expect(screen.getByRole('button', { name: /^Thursday 7 January/ })).toBeSelected();
  });
});

describe('the calendar', () => {
  const createdAt = '2026-05-01T09:00:00.000Z';

  function createKitchenWithOldNote() {
    const kitchen = createTestKitchen({ createdAt });
    const details = { description: 'Power cut' };
    addDiaryEntry(kitchen, 'note', { details, now: '2026-09-15T12:00:00.000Z' });
    return kitchen;
  }

  test('loads a picked day that is not in memory', async () => {
    await openDiary({ kitchen: createKitchenWithOldNote() });

    await pickDateTime('Choose a date', '2026-09-15');

    expect(screen.getByText(/Power cut/)).toBeOnTheScreen();
  });

  describe('while older days are loading', () => {
    async function openWithPendingRead() {
      const { adapters } = await renderApp({ kitchen: createKitchenWithOldNote() });
      jest.spyOn(adapters.storage, 'multiGet').mockReturnValue(new Promise(() => {}));
      await pressRole('tab', 'Diary');
    }

    test("shows today's page", async () => {
      await openWithPendingRead();

      expect(screen.getByRole('heading', { name: 'Thursday 7 January' })).toBeOnTheScreen();
    });

    test("shows last week's page with its cleaning total pending", async () => {
      await openWithPendingRead();

      await pressButton('Previous week');

      expect(listTexts(/^(Thursday 31 December|Loading)$/)).toEqual([
        'Thursday 31 December',
        'Loading',
      ]);
    });

    test('hides the page of a day that is not in memory', async () => {
      await openWithPendingRead();

      await pickDateTime('Choose a date', '2026-09-15');

      expect(screen.queryByRole('heading', { name: 'Tuesday 15 September' })).toBeNull();
    });
  });

  test('stops at the archive limit', async () => {
    await openDiary({ kitchen: createTestKitchen({ createdAt }) });

    await pickDateTime('Choose a date', '2026-06-01');

    expect(screen.getByRole('heading', { name: 'Tuesday 7 July' })).toBeOnTheScreen();
  });
});

describe('the page of a day', () => {
  function createKitchenWithSignoff() {
    const kitchen = createTestKitchen();
    const item = { phase: 'opening', label: 'Hot water', sortIndex: 0 };
    const { id: itemId, label, phase } = kitchen.createRecord('checkItems', item);
    const itemResults = [{ itemId, label, done: true }];
    kitchen.createRecord('checkSignoffs', { phase, itemResults }, { now: YESTERDAY_MORNING });
    return kitchen;
  }

  test("opens today's checks", async () => {
    await openDiary({ kitchen: createKitchenWithChecks() });

    await pressButton('Opening checks');

    expect(screen.getByRole('checkbox', { name: 'Hot water' })).toBeOnTheScreen();
  });

  test('opens the record of a past sign-off', async () => {
    await openYesterday(createKitchenWithSignoff());

    await pressButton('Signed by Elif at 09:10');

    expect(screen.getByRole('heading', { name: 'Daily checks' })).toBeOnTheScreen();
  });

  test('does not open checks that were missed on a past day', async () => {
    await openYesterday(createKitchenWithChecks());

    expect(screen.queryByRole('button', { name: 'Opening checks' })).toBeNull();
  });

  test('totals the temperature checks', async () => {
    const kitchen = createTestKitchen();
    const fridge = kitchen.addEquipment();
    ['09:00', '18:00'].forEach((timeOfDay) =>
      kitchen.createRecord('reminders', {
        target: 'temperature',
        timeOfDay,
        weekdays: [3],
        equipmentKinds: ['fridge'],
      }),
    );
    kitchen.addReading(fridge, 7.2, { now: YESTERDAY_MORNING });

    await openYesterday(kitchen);

    expect(screen.getByText('1 of 2 checked · 1 missed · 1 out of range')).toBeOnTheScreen();
  });

  test('totals the cleaning', async () => {
    const { kitchen, task } = createKitchenWithTask({ firstDueDate: '2027-01-06' });
    addTask(kitchen, { name: 'Sinks', firstDueDate: '2027-01-06' });
    addCompletion(kitchen, task, YESTERDAY_MORNING);

    await openYesterday(kitchen);

    expect(screen.getByText('1 of 2 done · 1 not done')).toBeOnTheScreen();
  });

  test('lists a flag with its action', async () => {
    const kitchen = createTestKitchen();
    kitchen.addAction(kitchen.addReading(kitchen.addEquipment(), 7.2, { now: YESTERDAY_MORNING }));

    await openYesterday(kitchen);

    expect(screen.getByRole('button', { name: 'Salad fridge 7.2°C' })).toHaveTextContent(
      /Moved the food · Elif/,
    );
  });

  test("shows another device's entry after a pull to sync", async () => {
    const { kitchen } = await openDiary();
    addDiaryEntry(kitchen, 'note', { details: { description: 'New oven' }, now: TEST_NOW });

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await flushUpdates();

    expect(screen.getByText(/New oven/)).toBeOnTheScreen();
  });

  test('offers no entry or signature on a future day', async () => {
    await openDiary();

    await pressButton(/^Friday 8 January/);

    expect(screen.queryByRole('button', { name: /^(Add|Sign) / })).toBeNull();
  });
});

describe('a closed day', () => {
  test('says who marked it and why', async () => {
    const kitchen = createTestKitchen();
    kitchen.createRecord('openDateOverrides', { date: '2027-01-06', open: false, reason: 'Refit' });

    await openYesterday(kitchen);

    expect(screen.getByText('Refit · Marked by Elif, 1 Jan 2027 09:00')).toBeOnTheScreen();
  });

  test('says when it is not an opening weekday', async () => {
    await openYesterday(createTestKitchen({ openWeekdays: [4] }));

    expect(screen.getByText('This is not one of your opening days.')).toBeOnTheScreen();
  });

  test('cannot be signed', async () => {
    await openYesterday(createTestKitchen({ openWeekdays: [4] }));

    expect(screen.queryByRole('button', { name: 'Sign the diary' })).toBeNull();
  });

  test('can be signed after Trading today', async () => {
    await openDiary({ kitchen: createTestKitchen({ openWeekdays: [1] }) });

    await pressButton('Trading today');

    expect(screen.getByRole('button', { name: "Sign today's diary" })).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-02', 'Due 29 Jan'],
  ['2027-01-26', 'Due Friday · 1 repeated problem'],
  ['2027-01-29', 'Due today · 1 repeated problem'],
  ['2027-01-31', '2 days overdue · 1 repeated problem'],
])('describes the first review on %s as "%s"', async (date, expectedText) => {
  await openDiary({ now: `${date}T10:00:00.000Z` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
