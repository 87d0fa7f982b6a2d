import { screen, within } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import {
  addCompletion,
  createKitchenWithTask,
  listTexts,
  openCleaning,
} from '../support/routineActions.js';
import { pressButton } from '../support/userActions.js';

async function openWeek(options) {
  await openCleaning(options);
  await pressButton('Week at a glance');
}

function createKitchenWithWeek() {
  const { kitchen, task, staffMember } = createKitchenWithTask(
    { firstDueDate: '2027-01-01' },
    { openWeekdays: [1, 2, 3, 4, 5, 6] },
  );
  const otherStaffMember = kitchen.addStaff({ name: 'Sıla', pin: '2468' });
  addCompletion(kitchen, task, '2027-01-02T20:00:00.000Z');
  addCompletion(kitchen, task, '2027-01-04T20:00:00.000Z', staffMember.id);
  addCompletion(kitchen, task, '2027-01-06T20:00:00.000Z', otherStaffMember.id);
  return kitchen;
}

function getTaskRow() {
  return screen.getByRole('button', { name: /^Floors/ });
}

test('describes each day of a row to screen readers', async () => {
  await openWeek({ kitchen: createKitchenWithWeek() });

  expect(getTaskRow()).toHaveAccessibleName(
    'Floors. Monday: Done by Sam. Tuesday: Missed. Wednesday: Done by Sıla. ' +
      'Thursday: Due today. Friday: Coming up. Saturday: Coming up. Sunday: Closed',
  );
});

test('distinguishes two people with the same initial', async () => {
  await openWeek({ kitchen: createKitchenWithWeek() });

  const marks = within(getTaskRow()).getAllByText(/^S/);

  expect(marks.map(({ props }) => props.children)).toEqual(['Sa', 'Sı']);
});

test("names the week's people and marks in the legend", async () => {
  await openWeek({ kitchen: createKitchenWithWeek() });

  expect(listTexts(/^(Elif|Sam|Sıla|Missed|Closed)$/)).toEqual(['Sam', 'Sıla', 'Missed', 'Closed']);
});

test('shows the previous week from the day of Setup', async () => {
  await openWeek({ kitchen: createKitchenWithWeek() });

  await pressButton('Previous week');

  expect(getTaskRow()).toHaveAccessibleName(
    'Floors. Friday: Missed. Saturday: Done by Elif. Sunday: Closed',
  );
});

test('stops at the week of Setup', async () => {
  await openWeek();

  await pressButton('Previous week');

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('stops at the current week', async () => {
  await openWeek();

  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('opens a task from its row', async () => {
  await openWeek();

  await pressButton(/^Floors/);

  expect(screen.getByRole('heading', { name: 'Floors' })).toBeOnTheScreen();
});

test('explains a week without tasks', async () => {
  await openWeek({ kitchen: createTestKitchen() });

  expect(screen.getByText('No tasks this week')).toBeOnTheScreen();
});
