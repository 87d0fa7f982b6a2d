import { ALLERGENS, buildSignoffFields, TEXT_LIMITS } from '@apronlog/domain';
import { buildAllergenMatrix } from '../../mobile/reports/allergenMatrix.js';
import { buildAuditPack } from '../../mobile/reports/auditPack/index.js';
import { addCheckTime, addDelivery, getJanuaryTime } from '../domain/support/fixtures.js';
import { INSPECTION_TIME } from '../support/inspectedKitchen.js';
import { createTestKitchen } from '../support/testKitchen.js';

function createSource(kitchen, fields) {
  const { recordSet, ownerUserId: staffId } = kitchen;
  return { recordSet, staffId, now: INSPECTION_TIME, ...fields };
}

/** Builds the audit pack of 1 to 7 January. */
export function buildWeekPack(
  kitchen,
  { sectionKeys, fromDate = '2027-01-01', ...sourceFields } = {},
) {
  return buildAuditPack(createSource(kitchen, sourceFields), {
    fromDate,
    toDate: '2027-01-07',
    sectionKeys,
  });
}

export function buildMatrix(kitchen, sourceFields) {
  return buildAllergenMatrix(createSource(kitchen, sourceFields));
}

/** Lists each table row of a report as its cells' text, with paragraphs joined by newlines. */
export function listRows({ html }) {
  return html
    .match(/<tr>.*?<\/tr>/g)
    .map((row) => row.match(/<t[dh][ >].*?<\/t[dh]>/g).map(getText));
}

export function getText(html) {
  return html
    .replace(/<\/(p|h2)>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .trim();
}

function addLongConfiguration(kitchen, { name, note, body }) {
  const task = { frequency: 'daily', intervalDays: 1, firstDueDate: '2027-01-01' };
  kitchen.createRecord('cleaningTasks', { ...task, name, method: note, precautions: note });
  const method = { body, correctiveGuidance: body, localProcedure: body };
  kitchen.createRecord('safeMethods', { ...method, title: name, version: 1 });
  const training = { staffId: kitchen.ownerUserId, completedOn: '2026-01-01', fileIds: [] };
  kitchen.createRecord('trainingRecords', { ...training, course: name });
  for (const allergen of ALLERGENS) {
    kitchen.createRecord('dishes', { name, allergens: [allergen], notes: note });
  }
}

function addLongLogs(kitchen, equipment, { name, line, note, body }) {
  const reading = kitchen.addReading(equipment, 9, { now: getJanuaryTime(5, '09:00') });
  kitchen.correctRecord(reading, { note }, { reason: note });
  kitchen.addAction(reading, { description: note });
  addDelivery(kitchen, { supplier: name, items: note });
  const item = kitchen.createRecord('checkItems', { phase: 'opening', label: line });
  kitchen.createRecord(
    'checkSignoffs',
    buildSignoffFields('opening', [item], { [item.id]: { naReason: line } }),
  );
  kitchen.createRecord('diaryEntries', {
    type: 'note',
    details: { description: note, action: note },
  });
  kitchen.createRecord('diaryEntries', { type: 'signature', details: {} });
  kitchen.createRecord('openDateOverrides', { date: '2027-01-06', open: false, reason: line });
  const review = { fromDate: '2027-01-01', toDate: '2027-01-04', answers: [] };
  kitchen.createRecord('periodicReviews', { ...review, problems: body, actions: body });
}

/** Creates a kitchen with 25 equipment items, in which each text repeats `sample` to its limit. */
export function createLongTextKitchen(sample) {
  const texts = Object.fromEntries(
    Object.entries(TEXT_LIMITS).map(([key, maxLength]) => [
      key,
      sample.repeat(Math.floor(maxLength / sample.length)),
    ]),
  );
  const { name } = texts;
  const kitchen = createTestKitchen({ name });
  kitchen.updateRecord(kitchen.owner, { name });
  addCheckTime(kitchen, { timeOfDay: '09:00' });
  const [equipment] = Array.from({ length: 25 }, () => kitchen.addEquipment({ name }));
  addLongConfiguration(kitchen, texts);
  addLongLogs(kitchen, equipment, texts);
  return kitchen;
}
