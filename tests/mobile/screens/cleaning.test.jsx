import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import * as checkboxRowModule from '@/components/rows/CheckboxRow';
import { LIGHT_COLORS } from '@/constants/colors';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { CleaningScreen } from '@/screens/cleaning/CleaningScreen';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCompletion,
  addTask,
  createKitchenWithTask,
  failNextStorageWrite,
  listTexts,
  openCleaning,
} from '../support/routineActions.js';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressRole,
  typeText,
} from '../support/userActions.js';

const NAME_PATTERN = /^(Floors|Sinks|Bins)$/;

function createKitchenWithThreeTasks(firstDueDate = '2027-01-07') {
  const kitchen = createTestKitchen();
  for (const name of ['Floors', 'Sinks', 'Bins']) addTask(kitchen, { name, firstDueDate });
  return kitchen;
}

function getFloorsCheckbox() {
  return screen.getByRole('checkbox', { name: /Floors/ });
}

describe('lists', () => {
  test('groups tasks as overdue, due today and coming up', async () => {
    const { kitchen } = createKitchenWithTask({ firstDueDate: '2027-01-09' });
    addTask(kitchen, { name: 'Sinks' });
    addTask(kitchen, { name: 'Bins', firstDueDate: '2027-01-05' });

    await openCleaning({ kitchen });

    expect(listTexts(/^(Overdue|Due today|Coming up|Floors|Sinks|Bins)$/).join(', ')).toBe(
      'Overdue, Bins, Due today, Sinks, Coming up, Floors',
    );
  });

  test('shows in red how late an overdue task is', async () => {
    await openCleaning(createKitchenWithTask({ firstDueDate: '2027-01-05' }));

    expect(screen.getByText('2 days overdue')).toHaveStyle({ color: LIGHT_COLORS.error });
  });

  test('sorts upcoming tasks by due date', async () => {
    const { kitchen } = createKitchenWithTask({ firstDueDate: '2027-01-12' });
    addTask(kitchen, { name: 'Sinks', firstDueDate: '2027-01-08' });

    await openCleaning({ kitchen });

    expect(listTexts(NAME_PATTERN)).toEqual(['Sinks', 'Floors']);
  });

  test('says that a due date on a closed day will move', async () => {
    await openCleaning(
      createKitchenWithTask({ firstDueDate: '2027-01-10' }, { openWeekdays: [4] }),
    );

    expect(screen.getByText('Sun 10 Jan, or next open day')).toBeOnTheScreen();
  });

  test('counts the remaining tasks on their tab', async () => {
    await openCleaning({ kitchen: createKitchenWithThreeTasks() });

    await pressRole('checkbox', /Floors/);

    expect(screen.getByRole('tab', { name: /Daily/ })).toHaveTextContent('Daily2');
  });

  test('switches lists with the tabs', async () => {
    await openCleaning(createKitchenWithTask({ frequency: 'weekly' }));

    await pressRole('tab', /Weekly/);

    expect(getFloorsCheckbox()).toBeOnTheScreen();
  });

  test('makes a task due when a closed day is marked as trading', async () => {
    await openCleaning(createKitchenWithTask({}, { openWeekdays: [1] }));

    await pressButton('Trading today');

    expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
  });

  test('tells the manager of a new food truck what to add', async () => {
    await openCleaning({ kitchen: createTestKitchen({ preset: 'food_truck' }) });

    expect(screen.getByText(/Add what you clean every day/)).toBeOnTheScreen();
  });

  test('shows staff no configuration controls', async () => {
    await openCleaning({ pin: '5678' });

    expect(screen.queryByRole('button', { name: /Add a task|Edit tasks/ })).toBeNull();
  });

  test("pulls another device's completion on refresh", async () => {
    const { kitchen, task, staffMember } = createKitchenWithTask();
    await openCleaning({ kitchen });
    addCompletion(kitchen, task, '2027-01-07T10:30:00.000Z', staffMember.id);
    const control = screen.UNSAFE_getByType(CleaningScreen).findByType(RefreshControl);

    act(() => {
      control.props.onRefresh();
    });
    await flushUpdates();

    expect(screen.getByText('Done at 10:30 by Sam')).toBeOnTheScreen();
  });
});

describe('completing', () => {
  test('stamps who and when with one tap', async () => {
    await openCleaning({ pin: '5678' });

    await pressRole('checkbox', /Floors/);

    expect(screen.getByText('Done at 10:41 by Sam')).toBeOnTheScreen();
  });

  test.each([
    ['an overdue', '2027-01-05'],
    ['a due', '2027-01-07'],
    ['an upcoming', '2027-01-12'],
  ])('keeps the row of %s task at its index', async (_, firstDueDate) => {
    await openCleaning({ kitchen: createKitchenWithThreeTasks(firstDueDate) });

    await pressRole('checkbox', /Sinks/);

    expect(listTexts(NAME_PATTERN)).toEqual(['Floors', 'Sinks', 'Bins']);
  });

  test('renders no other row', async () => {
    const renderSpy = jest.spyOn(checkboxRowModule, 'CheckboxRow');
    await openCleaning({ kitchen: createKitchenWithThreeTasks() });
    renderSpy.mockClear();

    await pressRole('checkbox', /Sinks/);

    expect(new Set(renderSpy.mock.calls.map(([{ title }]) => title))).toEqual(new Set(['Sinks']));
  });

  test('saves simultaneous taps on several rows', async () => {
    const { getServerPayloads } = await openCleaning({ kitchen: createKitchenWithThreeTasks() });

    screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
    await flushUpdates();

    expect(getServerPayloads('cleaningCompletions')).toHaveLength(3);
  });

  test('writes once when the second tap of a double tap follows the save', async () => {
    const { getServerPayloads } = await openCleaning();

    await pressRole('checkbox', /Floors/);
    await advanceTime(200);
    await pressRole('checkbox', /Floors/);

    expect(getServerPayloads('cleaningCompletions')).toHaveLength(1);
  });

  test('reports a failed save', async () => {
    failNextStorageWrite(await openCleaning());

    await pressRole('checkbox', /Floors/);

    expect(screen.getByText(/could not use its storage/)).toBeOnTheScreen();
  });

  test('is disabled on an expired plan', async () => {
    await openCleaning({ plan: 'expired' });

    expect(getFloorsCheckbox()).toBeDisabled();
  });
});

describe('voiding', () => {
  test('unchecks the task with Undo', async () => {
    await openCleaning();
    await pressRole('checkbox', /Floors/);

    await pressButton('Undo');

    expect(getFloorsCheckbox()).not.toBeChecked();
  });

  test("edits the author's own recent completion", async () => {
    const { getServerPayloads } = await openCleaning();
    await pressRole('checkbox', /Floors/);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressRole('checkbox', /Floors/);

    expect(getServerPayloads('cleaningCompletions').at(-1).voided).toBe(true);
  });

  test.each([
    ['by another person', '2027-01-07T10:40:00.000Z', '5678'],
    ['over 15 minutes old', '2027-01-07T10:25:00.000Z', '1234'],
  ])('corrects a completion %s with a reason', async (_, doneAt, pin) => {
    const { kitchen, task } = createKitchenWithTask();
    addCompletion(kitchen, task, doneAt);
    const { getServerPayloads } = await openCleaning({ kitchen, pin });

    await pressRole('checkbox', /Floors/);
    await typeText(/^Reason/, 'Wrong row');
    await pressButton('Save correction');

    expect(getServerPayloads('corrections')).toMatchObject([
      { changes: { voided: true }, reason: 'Wrong row' },
    ]);
  });
});

describe('a task completed on two devices', () => {
  async function completeOnTwoDevices() {
    const { kitchen, task, staffMember } = createKitchenWithTask();
    await openCleaning({ kitchen });
    addCompletion(kitchen, task, '2027-01-07T10:30:00.000Z', staffMember.id);
    await pressRole('checkbox', /Floors/);
  }

  test('keeps both records', async () => {
    await completeOnTwoDevices();

    expect(screen.getByText('Done 2 times, last at 10:41 by Elif')).toBeOnTheScreen();
  });

  test('counts once', async () => {
    await completeOnTwoDevices();

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  test('lists its completions to choose which one to void', async () => {
    await completeOnTwoDevices();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressRole('checkbox', /Floors/);

    expect(listTexts(/^Done by/)).toEqual(['Done by Elif', 'Done by Sam']);
  });
});
