import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  CONFIGURATION_TABLES,
  createRecordSet,
  evaluateBatch,
  getCleaningTaskStatuses,
  getOpenFlags,
  getRecords,
  getReviewSchedule,
  getTrainingStatus,
  LOG_TIMESTAMP_FIELDS,
  MAX_BATCH_WRITE_COUNT,
  parseBatch,
  shouldSuggestEngineer,
  splitIntoChunks,
} from '@apronlog/domain';
import { parseFile } from '../../backend/src/services/fileService.js';
import { buildDemoKitchen } from '../../dev/demo/buildDemoKitchen.js';

const ACCOUNT = {
  kitchenId: '0b0c6f52-6a3e-4d0b-9a55-1f6f4d1c2a01',
  ownerUserId: '7d1e2c34-58b9-4f6a-8c21-9e0a3b4c5d02',
};

const CASES = [
  { name: 'in the evening, with the full history', now: '2027-01-07T21:15:00.000Z' },
  { name: 'as the business day starts', now: '2027-01-08T04:00:00.000Z', dayCount: 2 },
  { name: 'at opening time', now: '2027-07-05T11:00:00.000Z', dayCount: 20 },
  { name: 'after midnight', now: '2027-01-09T00:40:00.000Z', dayCount: 35 },
  { name: 'as the clocks go forward', now: '2027-03-28T01:00:00.000Z', dayCount: 10 },
];

function listRejectedResults(writes) {
  const storedWrites = [];
  return splitIntoChunks(writes, MAX_BATCH_WRITE_COUNT).flatMap((chunk) => {
    const { results, newWrites } = evaluateBatch(parseBatch(chunk), { ...ACCOUNT, storedWrites });
    storedWrites.push(...newWrites);
    return results.filter(({ error }) => error);
  });
}

for (const { name, now, dayCount } of CASES) {
  describe(`the demo kitchen built ${name}`, () => {
    const { writes } = buildDemoKitchen({ ...ACCOUNT, now, dayCount });

    it('has only writes that the server accepts', () => {
      assert.deepEqual(listRejectedResults(writes), []);
    });

    it('has no write in the future', () => {
      const futureWrites = writes.filter(({ createdAt }) => createdAt > now);
      assert.deepEqual(futureWrites, []);
    });

    it('has one open flag, which awaits a re-check', () => {
      const states = getOpenFlags(createRecordSet(writes), now).map(({ state }) => state);
      assert.deepEqual(states, ['awaiting_recheck']);
    });
  });
}

describe('buildDemoKitchen', () => {
  const businessDate = '2027-06-16';
  const now = `${businessDate}T14:00:00.000Z`;
  const { writes, files } = buildDemoKitchen({ ...ACCOUNT, now });
  const recordSet = createRecordSet(writes);

  it('writes a record to every table', () => {
    const expectedTables = new Set([...CONFIGURATION_TABLES, ...Object.keys(LOG_TIMESTAMP_FIELDS)]);
    assert.deepEqual(new Set(writes.map(({ table }) => table)), expectedTables);
  });

  it('returns an acceptable file for every document', async () => {
    const parsedFiles = await Promise.all(files.map(({ bytes }) => parseFile(bytes)));
    const expectedKeys = getRecords(recordSet, 'documents').map(({ fileKey }) => fileKey);
    assert.deepEqual(parsedFiles.map(({ fileKey }) => fileKey).sort(), expectedKeys.sort());
  });

  it('leaves one weekly task overdue', () => {
    const overdueFrequencies = getCleaningTaskStatuses(recordSet, businessDate)
      .filter(({ status }) => status === 'overdue')
      .map(({ task }) => task.frequency);
    assert.deepEqual(overdueFrequencies, ['weekly']);
  });

  it('has one fridge that needs an engineer', () => {
    const names = getRecords(recordSet, 'equipment')
      .filter(({ id }) => shouldSuggestEngineer(recordSet, id, businessDate))
      .map(({ name }) => name);
    assert.deepEqual(names, ['Salad fridge']);
  });

  it('has the next 4-weekly review due in two days', () => {
    assert.equal(getReviewSchedule(recordSet, now).daysUntilDue, 2);
  });

  it('has training in every status', () => {
    const statuses = getRecords(recordSet, 'trainingRecords').map((record) =>
      getTrainingStatus(record, businessDate),
    );
    assert.deepEqual(
      new Set(statuses),
      new Set(['valid', 'expiring_soon', 'expired', 'no_expiry']),
    );
  });

  it('returns an equal result for equal arguments', () => {
    const options = { ...ACCOUNT, now, dayCount: 5 };
    assert.deepEqual(buildDemoKitchen(options), buildDemoKitchen(options));
  });

  it('refuses a dayCount below 2', () => {
    assert.throws(() => buildDemoKitchen({ ...ACCOUNT, now, dayCount: 1 }), /dayCount must be/);
  });
});
