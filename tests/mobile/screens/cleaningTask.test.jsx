import { screen } from '@testing-library/react-native';
import {
  addCompletion,
  createKitchenWithTask,
  listTexts,
  openCleaning,
} from '../support/routineActions.js';
import { advanceTime, pressButton, typeText } from '../support/userActions.js';

async function openTask(options) {
  const app = await openCleaning(options);
  await pressButton('Details: Floors');
  return app;
}

function createCompletedTask(doneAt, taskFields, kitchenFields) {
  const { kitchen, task } = createKitchenWithTask(taskFields, kitchenFields);
  return { kitchen, completion: addCompletion(kitchen, task, doneAt) };
}

test.each([
  ['method', 'Sweep, then mop'],
  ['precautions', 'Put out the wet floor sign'],
])('shows the %s', async (field, text) => {
  await openTask(createKitchenWithTask({ [field]: text }));

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("opens the task's safe method", async () => {
  const { kitchen } = createKitchenWithTask({ safeMethodKey: 'cloths' });
  kitchen.createRecord('safeMethods', {
    presetKey: 'cloths',
    title: 'Cloths',
    body: 'Wash cloths hot',
    version: 1,
  });
  await openTask({ kitchen });

  await pressButton(/Cloths/);

  expect(screen.getByText('Wash cloths hot')).toBeOnTheScreen();
});

test('counts the next due date from an early completion', async () => {
  await openTask(createKitchenWithTask({ intervalDays: 7, firstDueDate: '2027-01-10' }));

  await pressButton('Mark as done early');

  expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
});

test('records a second completion on the same day', async () => {
  await openTask({ ...createCompletedTask('2027-01-07T08:00:00.000Z'), pin: '5678' });

  await pressButton('Mark as done again');

  expect(listTexts(/^Done by/).sort()).toEqual(['Done by Elif', 'Done by Sam']);
});

test('does not record a double tap as a second completion', async () => {
  const { getServerPayloads } = await openTask();

  await pressButton('Mark as done');
  await advanceTime(200);
  await pressButton('Mark as done again');

  expect(getServerPayloads('cleaningCompletions')).toHaveLength(1);
});

test('saves a completion with a trimmed note', async () => {
  const { getServerPayloads } = await openTask();
  await pressButton('Note');
  await typeText('Note', ' Mop head is worn ');

  await pressButton('Mark as done');

  expect(getServerPayloads('cleaningCompletions')).toMatchObject([{ note: 'Mop head is worn' }]);
});

test('refuses a note over the length limit', async () => {
  await openTask();
  await pressButton('Note');
  await typeText('Note', 'x'.repeat(1001));

  await pressButton('Mark as done');

  expect(screen.getByRole('alert')).toHaveTextContent('Too long. Use at most 1000 characters.');
});

test("adds a note to today's completion", async () => {
  await openTask(createCompletedTask('2027-01-07T10:35:00.000Z'));
  await pressButton('Note');
  await typeText(/^Note/, 'Mop head is worn');

  await pressButton(/^Save/);

  expect(listTexts(/^Done by/)).toEqual(['Done by Elif · Mop head is worn']);
});

test('lists missed dates among the completions, newest first', async () => {
  await openTask(createCompletedTask('2027-01-05T20:00:00.000Z', { firstDueDate: '2027-01-04' }));

  expect(listTexts(/^(Missed|Done by Elif)$/)).toEqual(['Missed', 'Done by Elif', 'Missed']);
});

test('marks a late completion', async () => {
  const taskFields = { intervalDays: 7, firstDueDate: '2027-01-03' };

  await openTask(createCompletedTask('2027-01-05T20:00:00.000Z', taskFields));

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

test("opens a completion's record", async () => {
  await openTask(createCompletedTask('2027-01-07T08:00:00.000Z'));

  await pressButton(/Done by Elif/);

  expect(screen.getByRole('button', { name: 'Mark as entered in error' })).toBeOnTheScreen();
});

test('loads earlier history from storage', async () => {
  const { kitchen, task, staffMember } = createKitchenWithTask(
    { intervalDays: 30 },
    { createdAt: '2026-11-01T09:00:00.000Z' },
  );
  addCompletion(kitchen, task, '2026-11-20T10:00:00.000Z', staffMember.id);
  addCompletion(kitchen, task, '2026-12-20T10:00:00.000Z');
  await openTask({ kitchen });

  await pressButton('Show earlier');

  expect(listTexts(/^(Missed|Done by)/)).toEqual(['Done by Elif', 'Done by Sam']);
});

test('offers no completion on an expired plan', async () => {
  await openTask({ plan: 'expired' });

  expect(screen.queryByRole('button', { name: /Mark as done|Note/ })).toBeNull();
});
