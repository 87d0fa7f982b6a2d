import {
  buildCorrectionWrite,
  CONFIGURATION_TABLES,
  createRecordSet,
  findRecord,
  getRecordReference,
  LANGUAGES,
  LOG_TIMESTAMP_FIELDS,
  REVIEW_QUESTION_KEYS,
} from '@apronlog/domain';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import {
  appendStaffName,
  describeRecord,
  getRecordContent,
  listChangedFields,
  listRecordFields,
  listRecordMarkers,
} from '@/i18n/records';
import {
  addDelivery,
  addSkippedCheck,
  createKitchenWithReading,
  finishCooling,
  startCooling,
} from '../domain/support/fixtures.js';
import { createTestKitchen } from '../support/testKitchen.js';

const NOW = '2027-01-07T10:41:00.000Z';
// An id or hash, an ISO date, an enum code, a translation key or a missing value.
const TECHNICAL_TEXT =
  /[0-9a-f]{8}|\d{4}-\d{2}-\d{2}|[a-z]_[a-z]|(records|common)\.\w|{{|undefined|null|NaN|\[object/;

function createContext(recordSet, language = 'en') {
  const { t } = createI18n(language);
  const dates = { businessDate: '2027-01-07', calendarDate: '2027-01-07' };
  const formatters = createFormatters({ t, language, timeZone: 'Europe/London', ...dates });
  return { t, formatters, recordSet };
}

function createKitchenWithEveryType() {
  const kitchen = createTestKitchen({ preset: 'takeaway' });
  const { equipment, cleaningTasks, safeMethods, checkItems } = kitchen.recordSet.undated;
  const staffId = kitchen.ownerUserId;
  const methodId = safeMethods[0].id;
  const date = '2027-01-07';
  finishCooling(kitchen, startCooling(kitchen, NOW), { endedAt: NOW, endValueC: 5 });
  addDelivery(kitchen);
  kitchen.correctRecord(addSkippedCheck(kitchen, equipment[0]), { reason: 'switched_off' });
  kitchen.addAction(kitchen.addReading(equipment[0], 9), { recheckValueC: 0 });

  const file = { fileKey: 'a'.repeat(64), mime: 'application/pdf', uploadedAt: NOW };
  const itemResults = [{ itemId: checkItems[0].id, done: false, naReason: 'Not used' }];
  const answers = REVIEW_QUESTION_KEYS.map((key) => ({
    questionKey: key,
    answer: 'not_applicable',
  }));
  for (const [table, fields] of Object.entries({
    dishes: { name: 'Baklava', allergens: ['tree_nuts'] },
    trainingRecords: { staffId, course: 'Level 2', completedOn: date, fileIds: [] },
    documents: { directoryName: 'Certificates', name: 'Level 2', uploadedBy: staffId, ...file },
    contacts: { type: 'supplier', name: 'Bay Fish', deliveryWeekdays: [0] },
    cleaningCompletions: { taskId: cleaningTasks[0].id },
    checkSignoffs: { phase: 'opening', itemResults },
    readConfirmations: { methodId, version: 1 },
    periodicReviews: { fromDate: date, toDate: date, answers },
    openDateOverrides: { date, open: false },
  })) {
    kitchen.createRecord(table, fields);
  }
  for (const [table, type, details] of [
    ['logEntries', 'prep', { item: 'Salad' }],
    ['logEntries', 'waste', { item: 'Rice', quantity: '2 kg', reason: 'Burnt' }],
    ['diaryEntries', 'note', { description: 'Tap leaks' }],
    ['diaryEntries', 'extra_check', { checkType: 'deep_clean' }],
    ['diaryEntries', 'prove_it', { methodId, food: 'Doner', description: 'Probed it' }],
    ['diaryEntries', 'probe_check', { icedValueC: 0, boilingValueC: 100 }],
    ['diaryEntries', 'signature', {}],
  ]) {
    kitchen.createRecord(table, { type, details, flagged: false });
  }
  return kitchen;
}

describe.each(LANGUAGES)('in language %s', (language) => {
  const { writes, recordSet } = createKitchenWithEveryType();
  const context = createContext(recordSet, language);

  function listDisplayedTexts(write) {
    const { typeName, title, summary } = describeRecord(write, context);
    const fields = listRecordFields(write, context);
    return [typeName, title, summary, ...fields.flatMap(({ label, value }) => [label, value])];
  }

  test.each([...CONFIGURATION_TABLES, ...Object.keys(LOG_TIMESTAMP_FIELDS)])(
    'describes %s without technical text',
    (table) => {
      const texts = writes.filter((write) => write.table === table).flatMap(listDisplayedTexts);

      expect(texts.length).toBeGreaterThan(3);
      expect(texts.filter((text) => TECHNICAL_TEXT.test(text))).toEqual([]);
    },
  );
});

describe('describeRecord', () => {
  test.each([
    { table: 'pestVisits', payload: { name: 5 } },
    { table: 'logEntries', payload: { type: 'reheating', details: {} } },
  ])('gives a neutral title to an unknown type in $table', (write) => {
    const { recordSet } = createTestKitchen();

    expect(describeRecord(write, createContext(recordSet)).title).toBe('Record');
  });

  test('calls a failed hot-hold reading not hot enough', () => {
    const kitchen = createTestKitchen();
    const reading = kitchen.addReading(kitchen.addEquipment({ kind: 'hot_hold' }), 63);

    const { summary } = describeRecord(getRecordContent(reading), createContext(kitchen.recordSet));

    expect(summary).toBe('Not hot enough');
  });

  test.each([
    { description: 'Tap\nleaks', title: 'Tap leaks', summary: 'Fixed' },
    {
      description: 'x'.repeat(101),
      title: 'Problem or change',
      summary: `${'x'.repeat(101)} · Fixed`,
    },
  ])('titles a note of $description.length characters $title', ({ description, ...expected }) => {
    const payload = { type: 'note', details: { description, action: 'Fixed' } };
    const context = createContext(createTestKitchen().recordSet);

    expect(describeRecord({ table: 'diaryEntries', payload }, context)).toMatchObject(expected);
  });

  test('lists the allergens of every version of a conflicting dish', () => {
    const kitchen = createTestKitchen();
    const original = kitchen.createRecord('dishes', { name: 'Soup', allergens: [] });
    kitchen.updateRecord(original, { allergens: ['milk'] });
    const dish = kitchen.updateRecord(original, { allergens: ['celery'] });

    const { summary } = describeRecord(getRecordContent(dish), createContext(kitchen.recordSet));

    expect(summary).toBe('Celery, Milk');
  });
});

test('labels the value of a Prove it record as its core temperature', () => {
  const payload = { type: 'prove_it', details: { food: 'Doner', valueC: 78 } };
  const context = createContext(createTestKitchen().recordSet);

  const fields = listRecordFields({ table: 'diaryEntries', payload }, context);

  expect(fields.at(-1)).toMatchObject({ label: 'Core temperature', value: '78.0°C' });
});

test('drops the full stop of a sentence that a staff name follows', () => {
  const { owner, recordSet } = createTestKitchen();

  const text = appendStaffName('Door open. Moved the food.', owner.id, createContext(recordSet));

  expect(text).toBe('Door open. Moved the food · Elif');
});

describe('listChangedFields', () => {
  const { kitchen, reading, fridge } = createKitchenWithReading(3);

  test.each([
    {
      record: reading,
      changes: { note: 'Door open' },
      label: 'Note',
      before: '(none)',
      after: 'Door open',
    },
    {
      record: reading,
      changes: { voided: true },
      label: 'Status',
      before: 'Valid',
      after: 'Entered in error',
    },
    {
      record: fridge,
      changes: { archived: true },
      label: 'Status',
      before: 'In use',
      after: 'Deleted',
    },
    {
      record: kitchen.owner,
      changes: { pinHash: 'another hash' },
      label: 'PIN',
      before: 'Hidden',
      after: 'Changed',
    },
  ])('reports $label from $before to $after', ({ record, changes, ...expectedChange }) => {
    const change = { table: record.meta.table, before: record, after: { ...record, ...changes } };

    const fields = listChangedFields(change, createContext(kitchen.recordSet));

    expect(fields).toMatchObject([expectedChange]);
  });
});

describe('listRecordMarkers', () => {
  function listLabels(writes, record) {
    const recordSet = createRecordSet(writes);
    const currentRecord = findRecord(recordSet, getRecordReference(record));
    return listRecordMarkers(currentRecord, createContext(recordSet)).map(({ label }) => label);
  }

  test.each([
    ['updateRecord', { valueC: 2 }, 'Edited'],
    ['correctRecord', { note: 'Door open' }, 'Corrected'],
    ['correctRecord', { voided: true }, 'Entered in error'],
  ])('marks a reading after %s with %j as %s', (methodName, changes, expectedLabel) => {
    const { kitchen, reading } = createKitchenWithReading(3);

    kitchen[methodName](reading, changes);

    expect(listLabels(kitchen.writes, reading)).toEqual([expectedLabel]);
  });

  test('marks a record with a pending correction as not synced', () => {
    const { kitchen, reading } = createKitchenWithReading(3);

    const write = buildCorrectionWrite(kitchen.createContext(), reading, { note: 'Door open' }, {});

    expect(listLabels([...kitchen.writes, write], reading)).toContain('Not synced');
  });

  test('marks a record stamped more than 5 minutes after the server received it', () => {
    const { kitchen, reading } = createKitchenWithReading(3);

    const write = { ...kitchen.writes.at(-1), receivedAt: '2027-01-04T08:54:00.000Z' };

    expect(listLabels([write], reading)).toEqual(['Device clock was ahead']);
  });

  test('marks a diary entry made after its day', () => {
    const kitchen = createTestKitchen();
    const fields = { type: 'signature', details: {}, businessDate: '2027-01-06' };

    const entry = kitchen.createRecord('diaryEntries', fields, { now: NOW });

    expect(listLabels(kitchen.writes, entry)).toEqual(['Added late']);
  });
});
