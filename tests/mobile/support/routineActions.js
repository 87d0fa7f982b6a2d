import { DEFAULT_INTERVAL_DAYS } from '@apronlog/domain';
import { screen } from '@testing-library/react-native';
import { createTestKitchen } from '../../support/testKitchen.js';
import { renderApp } from './renderApp.jsx';
import { pressButton, pressRole } from './userActions.js';

export const CHECK_LABELS = ['Fridges working', 'Hot water', 'No pests'];

/** By default the task is first due on the test's current date. */
export function addTask(kitchen, { frequency = 'daily', ...fields } = {}) {
  return kitchen.createRecord('cleaningTasks', {
    name: 'Floors',
    frequency,
    intervalDays: DEFAULT_INTERVAL_DAYS[frequency],
    firstDueDate: '2027-01-07',
    ...fields,
  });
}

export function addCompletion(kitchen, task, now, staffId) {
  return kitchen.createRecord('cleaningCompletions', { taskId: task.id }, { now, staffId });
}

/** Returns a `kitchen` with one `task` and the `staffMember` Sam, whose PIN is 5678. */
export function createKitchenWithTask(taskFields, kitchenFields) {
  const kitchen = createTestKitchen(kitchenFields);
  return { kitchen, staffMember: kitchen.addStaff(), task: addTask(kitchen, taskFields) };
}

export async function openCleaning({ kitchen = createKitchenWithTask().kitchen, ...options } = {}) {
  const app = await renderApp({ kitchen, ...options });
  await pressRole('tab', 'Cleaning');
  return app;
}

/** Returns a kitchen with Sam and one item of `phase` for each of CHECK_LABELS. */
export function createKitchenWithChecks(phase = 'opening') {
  const kitchen = createTestKitchen();
  kitchen.addStaff();
  CHECK_LABELS.forEach((label, sortIndex) =>
    kitchen.createRecord('checkItems', { phase, label, sortIndex }),
  );
  return kitchen;
}

/** Presses the row of `phase` on Home. */
export function pressChecksRow(phase) {
  return pressButton(phase === 'opening' ? 'Opening checks' : 'Closing checks');
}

export async function openChecks({
  phase = 'opening',
  kitchen = createKitchenWithChecks(phase),
  ...options
} = {}) {
  const app = await renderApp({ kitchen, ...options });
  await pressChecksRow(phase);
  return app;
}

export async function pressCheckboxes(names) {
  for (const name of names) await pressRole('checkbox', name);
}

export function failNextStorageWrite({ adapters }) {
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}

/** Lists the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}
