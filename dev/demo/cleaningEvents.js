import { addDays, getRecords } from '@apronlog/domain';
import { getRandomStamp } from './days.js';
import { createRecordEvent } from './events.js';

const OVERDUE_TASK = { presetKey: 'grease_trap', lastDoneDaysAgo: 9 };
const MORNING_TASK_KEYS = ['sauce_bottles', 'delivery_bags', 'probe', 'touch_points'];
const COMPLETION_PROBABILITIES = { daily: 0.985, weekly: 0.88, deep: 0.75 };

function getCompletionStamp(random, day, { frequency, presetKey }) {
  if (frequency !== 'daily') return getRandomStamp(random, day, '14:45', 120);
  if (MORNING_TASK_KEYS.includes(presetKey)) return getRandomStamp(random, day, '10:30', 40);
  return getRandomStamp(random, day, '22:45', 45);
}

function isCompletedOnDay(random, task, { date, daysAgo }, dueDate) {
  if (task.presetKey === OVERDUE_TASK.presetKey && daysAgo <= OVERDUE_TASK.lastDoneDaysAgo) {
    return daysAgo === OVERDUE_TASK.lastDoneDaysAgo;
  }
  if (date < dueDate) return false;
  // Completing every task due yesterday leaves `OVERDUE_TASK` as the only overdue one.
  return daysAgo === 1 || random.getBoolean(COMPLETION_PROBABILITIES[task.frequency]);
}

function listTaskEvents({ random, openDays }, task) {
  const events = [];
  let dueDate = task.firstDueDate;
  for (const day of openDays) {
    if (!isCompletedOnDay(random, task, day, dueDate)) continue;
    const stamp = getCompletionStamp(random, day, task);
    events.push(createRecordEvent(stamp, 'cleaningCompletions', { taskId: task.id }));
    dueDate = addDays(day.date, task.intervalDays);
  }
  return events;
}

export function listCleaningEvents(simulation) {
  const tasks = getRecords(simulation.setupRecordSet, 'cleaningTasks');
  return tasks.flatMap((task) => listTaskEvents(simulation, task));
}
