import { createTestKitchen } from '../../support/testKitchen.js';

export const CLOSED_ON_WEDNESDAY = [1, 2, 4, 5, 6, 0];

export function getNoon(date) {
  return `${date}T12:00:00.000Z`;
}

/** Builds a kitchen with one task. Both are created on `startDate`, by default a Monday. */
export function createCleaningKitchen({
  startDate = '2027-02-01',
  intervalDays = 1,
  firstDueDate = startDate,
  ...kitchenFields
} = {}) {
  const kitchen = createTestKitchen({ createdAt: `${startDate}T09:00:00.000Z`, ...kitchenFields });
  const fields = { name: 'Floors', frequency: 'daily', intervalDays, firstDueDate };
  const task = kitchen.createRecord('cleaningTasks', fields);

  function completeTask(date, options) {
    const writeOptions = { now: getNoon(date), ...options };
    return kitchen.createRecord('cleaningCompletions', { taskId: task.id }, writeOptions);
  }

  function updateTask(date, changes) {
    return kitchen.updateRecord(kitchen.reloadRecord(task), changes, { now: getNoon(date) });
  }

  return { kitchen, task, completeTask, updateTask };
}
