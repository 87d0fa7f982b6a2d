import { WEEKDAYS } from '@apronlog/domain';
import { createTestKitchen } from '../../support/testKitchen.js';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };

/** Returns a timestamp in January 2027, when London is on UTC. The 4th is a Monday. */
export function getJanuaryTime(dayOfMonth, timeOfDay) {
  return `2027-01-${String(dayOfMonth).padStart(2, '0')}T${timeOfDay}:00.000Z`;
}

export function getIds(records) {
  return records.map(({ id }) => id);
}

export function addCheckTime(kitchen, fields, options) {
  const defaults = { target: 'temperature', weekdays: WEEKDAYS };
  return kitchen.createRecord('reminders', { ...defaults, ...fields }, options);
}

/** Creates a kitchen with one fridge that is checked daily at `checkTimes`. */
export function createScheduledKitchen({ checkTimes = ['09:00', '20:00'], ...fields } = {}) {
  const kitchen = createTestKitchen(fields);
  const fridge = kitchen.addEquipment();
  const reminders = checkTimes.map((timeOfDay) => addCheckTime(kitchen, { timeOfDay }));
  return { kitchen, fridge, reminders };
}

/** Creates a scheduled kitchen whose fridge read `valueC` at 09:00 on 4 January. */
export function createKitchenWithReading(valueC) {
  const { kitchen, fridge } = createScheduledKitchen();
  const reading = kitchen.addReading(fridge, valueC, { now: getJanuaryTime(4, '09:00') });
  return { kitchen, fridge, reading };
}

export function addSkippedCheck(kitchen, equipment, options) {
  const fields = { equipmentId: equipment.id, reason: 'defrosting' };
  return kitchen.createRecord('skippedChecks', fields, options);
}

export function addDelivery(kitchen, detailFields, options) {
  const defaults = {
    supplier: 'Bay Fish',
    items: 'Cod',
    storageType: 'chilled',
    valueC: 3,
    accepted: true,
  };
  const details = { ...defaults, ...detailFields };
  return kitchen.createRecord('logEntries', { type: 'delivery', details, flagged: false }, options);
}

/** Starts cooling at `startedAt`, with limits of 8°C and 90 minutes. */
export function startCooling(kitchen, startedAt) {
  const details = { item: 'Rice', startedAt, startValueC: 75, limitC: 8, limitMinutes: 90 };
  const fields = { type: 'cooling', details, flagged: false };
  return kitchen.createRecord('logEntries', fields, { now: startedAt });
}

export function finishCooling(kitchen, entry, { endedAt, endValueC, now = endedAt }) {
  const fields = { logId: entry.id, businessDate: entry.businessDate, endedAt, endValueC };
  return kitchen.createRecord('coolingCompletions', fields, { now });
}

export function addReview(kitchen, options) {
  const fields = { fromDate: '2027-01-01', toDate: '2027-01-04', answers: [] };
  return kitchen.createRecord('periodicReviews', fields, options);
}

/** Sets the process's time zone until `testContext` ends. */
export function setProcessTimeZone(testContext, timeZone) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = timeZone;
  testContext.after(() => {
    process.env.TZ = originalTimeZone;
  });
}
