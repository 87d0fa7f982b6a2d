import { buildReadConfirmationFields, buildSignoffFields } from '@apronlog/domain';
import {
  addDelivery,
  addSkippedCheck,
  createScheduledKitchen,
  getJanuaryTime,
} from '../domain/support/fixtures.js';

/** Thursday morning of the week in which the kitchen was set up. */
export const INSPECTION_TIME = getJanuaryTime(7, '10:41');

/** Derived manually from the records below, for any period that covers 4 to 7 January. */
export const EXPECTED_FIGURES = {
  // 7.2 and -15 are out of range. Of 2 checks on each of 4 days, the freezer's on the 6th is missed.
  temperatures: {
    readingCount: 6,
    inRangeCount: 4,
    compliancePercentage: 66,
    dueCheckCount: 8,
    completedCheckCount: 7,
    missedCheckCount: 1,
    completionPercentage: 87,
    notInUseCount: 1,
  },
  flags: { openCount: 1, resolvedCount: 1, withdrawnCount: 1 },
  // 4 openings and 3 closings are due. The closing of the 5th is unsigned.
  signoffs: { dueCount: 7, signedCount: 6, completionPercentage: 85 },
  // The worktops are due on 4 days and skipped on the 5th. The seals are a day late.
  cleaning: {
    dueCount: 5,
    onTimeCount: 3,
    lateCount: 1,
    notDoneCount: 1,
    completionPercentage: 80,
  },
  // The 7th has not ended, and only the 4th is signed.
  diary: { openDayCount: 3, signedDayCount: 1, completionPercentage: 33 },
  training: { recordCount: 2, expiredCount: 1 },
  // Sam has not confirmed the one method.
  readConfirmations: { dueCount: 2, confirmedCount: 1, completionPercentage: 50 },
};

function createOptions(dayOfMonth, timeOfDay, staffMember) {
  return { now: getJanuaryTime(dayOfMonth, timeOfDay), staffId: staffMember?.id };
}

const SETUP_OPTIONS = createOptions(4, '07:00');

function addTemperatures(kitchen, { fridge, freezer, sam }) {
  kitchen.addReading(fridge, 3, createOptions(4, '09:00'));
  kitchen.addReading(freezer, -19, createOptions(4, '09:01'));

  const warmReading = kitchen.addReading(fridge, 7.2, createOptions(5, '09:00', sam));
  addSkippedCheck(kitchen, freezer, createOptions(5, '09:01', sam));
  const recheck = { recheckValueC: 3, resolved: true };
  kitchen.addAction(warmReading, recheck, createOptions(5, '09:30', sam));

  const mistypedReading = kitchen.addReading(fridge, 9, createOptions(6, '09:00', sam));
  kitchen.correctRecord(mistypedReading, { valueC: 4, inRange: true }, createOptions(6, '11:00'));

  kitchen.addReading(fridge, 3.5, createOptions(7, '09:00'));
  const openReading = kitchen.addReading(freezer, -15, createOptions(7, '09:01'));
  const call = { actionType: 'engineer_called', description: 'Engineer comes at noon' };
  kitchen.addAction(openReading, call, createOptions(7, '09:05'));
}

function addSignoffs(kitchen) {
  const [openingItem, closingItem] = [
    { phase: 'opening', label: 'Hot water is on' },
    { phase: 'closing', label: 'Bins are out' },
  ].map((fields) => kitchen.createRecord('checkItems', fields, SETUP_OPTIONS));

  function signItem(item, options, result = { done: true }) {
    const fields = buildSignoffFields(item.phase, [item], { [item.id]: result });
    kitchen.createRecord('checkSignoffs', fields, options);
  }

  for (const day of [4, 5, 6, 7]) signItem(openingItem, createOptions(day, '09:10'));
  signItem(closingItem, createOptions(4, '22:00'));
  signItem(closingItem, createOptions(6, '22:00'), { naReason: 'No collection today' });
}

function addCleaning(kitchen) {
  const [worktops, seals] = [
    { name: 'Worktops', frequency: 'daily', intervalDays: 1, firstDueDate: '2027-01-04' },
    { name: 'Fridge seals', frequency: 'weekly', intervalDays: 7, firstDueDate: '2027-01-04' },
  ].map((fields) => kitchen.createRecord('cleaningTasks', fields, SETUP_OPTIONS));

  function completeTask(task, day) {
    kitchen.createRecord('cleaningCompletions', { taskId: task.id }, createOptions(day, '10:00'));
  }

  for (const day of [4, 6, 7]) completeTask(worktops, day);
  completeTask(seals, 5);
}

function addTraining(kitchen, sam) {
  for (const fields of [
    { staffId: kitchen.ownerUserId, course: 'Level 3 Food Hygiene', expiresOn: '2028-06-01' },
    { staffId: sam.id, course: 'Level 2 Food Hygiene', expiresOn: '2026-12-01' },
  ]) {
    const payload = { ...fields, completedOn: '2025-06-01', fileIds: [] };
    kitchen.createRecord('trainingRecords', payload, SETUP_OPTIONS);
  }
}

function addSafeMethod(kitchen) {
  const fields = { title: 'Handwashing', section: 'cleaning', body: 'Use soap.', version: 1 };
  const method = kitchen.createRecord('safeMethods', fields, SETUP_OPTIONS);
  const confirmation = buildReadConfirmationFields(method);
  kitchen.createRecord('readConfirmations', confirmation, createOptions(4, '08:00'));
  return method;
}

/** Returns `{ kitchen, fridge, freezer, sam, method }`, whose figures are EXPECTED_FIGURES. */
export function createInspectedKitchen() {
  const { kitchen, fridge } = createScheduledKitchen({
    createdAt: SETUP_OPTIONS.now,
    checkTimes: ['09:00'],
  });
  const freezer = kitchen.addEquipment({ name: 'Chest freezer', kind: 'freezer' });
  const sam = kitchen.addStaff();

  addTemperatures(kitchen, { fridge, freezer, sam });
  addSignoffs(kitchen);
  addCleaning(kitchen);
  addTraining(kitchen, sam);
  const method = addSafeMethod(kitchen);
  const signature = { type: 'signature', details: {} };
  kitchen.createRecord('diaryEntries', signature, createOptions(4, '22:05'));
  addDelivery(kitchen, {}, createOptions(7, '10:15'));
  return { kitchen, fridge, freezer, sam, method };
}
