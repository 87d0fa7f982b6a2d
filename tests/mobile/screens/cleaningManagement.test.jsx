import { buildBilingualFields } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import {
  addCompletion,
  addTask,
  createKitchenWithTask,
  listTexts,
  openCleaning,
} from '../support/routineActions.js';
import { pickDateTime, pressButton, pressRole, typeText } from '../support/userActions.js';

async function openNewTaskForm() {
  const app = await openCleaning();
  await pressButton('Add a task');
  await pressButton(/Write your own/);
  await typeText('What to clean', ' Water tank ');
  return app;
}

async function openEditForm(options) {
  const app = await openCleaning(options);
  await pressButton('Details: Floors');
  await pressButton('Edit task');
  return app;
}

function openCompletedTaskForm() {
  const { kitchen, task } = createKitchenWithTask();
  addCompletion(kitchen, task, '2027-01-06T20:00:00.000Z');
  return openEditForm({ kitchen });
}

test('lists a new task after it is saved', async () => {
  await openNewTaskForm();

  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: /Water tank/ })).toBeOnTheScreen();
});

test('saves the interval and first due date of a new task', async () => {
  const { getServerPayloads } = await openNewTaskForm();
  await typeText('Days between cleans', ' 365 ');
  await pickDateTime(/^First due/, '2027-02-01');

  await pressButton('Save');

  expect(getServerPayloads('cleaningTasks').at(-1)).toMatchObject({
    name: 'Water tank',
    intervalDays: 365,
    firstDueDate: '2027-02-01',
  });
});

test('sets the default interval of the selected frequency', async () => {
  await openNewTaskForm();

  await pressRole('radio', 'Deep clean');

  expect(screen.getByLabelText('Days between cleans')).toHaveDisplayValue('30');
});

test.each(['0', '366', '1,5', ''])('refuses the interval "%s"', async (intervalText) => {
  await openNewTaskForm();
  await typeText('Days between cleans', intervalText);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 365.');
});

test('refuses a blank name', async () => {
  await openNewTaskForm();
  await typeText('What to clean', '  ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
});

test('opens the suggested tasks', async () => {
  await openCleaning();
  await pressButton('Add a task');

  await pressButton(/Choose from suggestions/);

  expect(screen.getByText(/^Chopping boards/)).toBeOnTheScreen();
});

test('edits both languages of a bilingual name', async () => {
  const taskFields = buildBilingualFields({ name: { en: 'Floors', tr: 'Yerler' } });
  const { getServerPayloads } = await openEditForm(createKitchenWithTask(taskFields));
  await typeText('What to clean', 'Kitchen floor');
  await typeText('What to clean (Turkish)', 'Mutfak zemini');

  await pressButton('Save');

  expect(getServerPayloads('cleaningTasks').at(-1).translations).toEqual({
    en: { name: 'Kitchen floor' },
    tr: { name: 'Mutfak zemini' },
  });
});

test('counts a changed interval from the last completion', async () => {
  await openCompletedTaskForm();
  await typeText('Days between cleans', '5');

  await pressButton('Save');

  expect(screen.getByText('Mon 11 Jan')).toBeOnTheScreen();
});

test('hides the first due date of a task that has a completion', async () => {
  await openCompletedTaskForm();

  expect(screen.queryByRole('button', { name: /^First due/ })).toBeNull();
});

test('reorders the schedule', async () => {
  const { kitchen } = createKitchenWithTask();
  addTask(kitchen, { name: 'Sinks' });
  await openCleaning({ kitchen });
  await pressButton('Edit tasks');

  await pressButton('Move Sinks up');
  await pressButton('Back');

  expect(listTexts(/^(Floors|Sinks)$/)).toEqual(['Sinks', 'Floors']);
});

describe('a deleted task', () => {
  async function deleteTask() {
    await openCompletedTaskForm();
    await pressButton('Delete');
    await pressButton('Delete');
  }

  test('keeps its history', async () => {
    await deleteTask();

    expect(screen.getByText('Done by Elif')).toBeOnTheScreen();
  });

  test('leaves the schedule', async () => {
    await deleteTask();

    await pressButton('Back');

    expect(screen.getByText('No daily tasks yet')).toBeOnTheScreen();
  });
});
