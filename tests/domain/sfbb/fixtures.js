import {
  buildReadConfirmationFields,
  buildSafeMethodChanges,
  buildSignoffFields,
  getCheckItems,
  getStarterRecords,
  WEEKDAYS,
} from '@apronlog/domain';

/** Returns a timestamp in January 2027, when London time equals UTC. The 1st is a Friday. */
export function getJanuaryTime(dayOfMonth, timeOfDay = '12:00') {
  return `2027-01-${String(dayOfMonth).padStart(2, '0')}T${timeOfDay}:00.000Z`;
}

export function addStarterRecord(kitchen, expectedKey, options) {
  const { table, fields } = getStarterRecords().find(({ presetKey }) => presetKey === expectedKey);
  return kitchen.createRecord(table, fields, options);
}

export function saveMethod(kitchen, method, texts, language = 'en') {
  const { staffId, now } = kitchen.createContext();
  return kitchen.updateRecord(
    method,
    buildSafeMethodChanges(method, { texts, language, staffId, now }),
  );
}

export function confirmMethod(kitchen, method, options) {
  return kitchen.createRecord('readConfirmations', buildReadConfirmationFields(method), options);
}

export function addCheckItem(kitchen, phase, options) {
  return kitchen.createRecord('checkItems', { phase, label: 'Lights' }, options);
}

/** Signs `phase` with the same `result` for each of its items. */
export function signPhase(kitchen, phase, now, result = { done: true }) {
  const items = getCheckItems(kitchen.recordSet, phase);
  const draft = Object.fromEntries(items.map(({ id }) => [id, result]));
  return kitchen.createRecord('checkSignoffs', buildSignoffFields(phase, items, draft), { now });
}

export function addDiaryEntry(kitchen, type, details, now) {
  return kitchen.createRecord('diaryEntries', { type, details }, { now });
}

export function signDiary(kitchen, now, fields) {
  return kitchen.createRecord(
    'diaryEntries',
    { type: 'signature', details: {}, ...fields },
    { now },
  );
}

export function addReminder(kitchen, target, timeOfDay, weekdays = WEEKDAYS) {
  return kitchen.createRecord('reminders', { target, timeOfDay, weekdays });
}

export function addDailyTask(kitchen, firstDueDate = '2027-01-01') {
  const fields = { name: 'Floors', frequency: 'daily', intervalDays: 1, firstDueDate };
  return kitchen.createRecord('cleaningTasks', fields);
}

export function addDelivery(kitchen, { supplier = 'Acme Meats', valueC = 3 }, now) {
  const details = { supplier, items: 'Chicken', storageType: 'chilled', valueC, accepted: true };
  return kitchen.createRecord(
    'logEntries',
    { type: 'delivery', details, flagged: valueC > 8 },
    { now },
  );
}
