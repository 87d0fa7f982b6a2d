import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, createRecordSet, getAnalytics, getInspectionSummary } from '@apronlog/domain';
import fc from 'fast-check';
import { buildDemoKitchen } from '../../dev/demo/buildDemoKitchen.js';
import { connectMemoryDevice } from './support/memoryDevice.js';

const TODAY = '2027-06-30';
const NOW = `${TODAY}T15:00:00.000Z`;
const DAY_COUNT = 120;
const IDS = {
  kitchenId: '00000000-0000-4000-8000-000000000001',
  ownerUserId: '00000000-0000-4000-8000-000000000002',
};

const periodArbitrary = fc.tuple(fc.nat(DAY_COUNT), fc.nat(28)).map(([daysAgo, dayCount]) => ({
  fromDate: addDays(TODAY, -daysAgo - dayCount),
  toDate: addDays(TODAY, -daysAgo),
  now: NOW,
}));

for (const getSummary of [getInspectionSummary, getAnalytics]) {
  test(`${getSummary.name} is the same after loadPeriod as with every day loaded`, async (testContext) => {
    testContext.mock.timers.enable({ apis: ['Date'], now: Date.parse(NOW) });
    const writes = buildDemoKitchen({ ...IDS, now: NOW, dayCount: DAY_COUNT }).writes.map(
      (write, index) => ({ ...JSON.parse(JSON.stringify(write)), sequence: index + 1 }),
    );
    const fullSet = createRecordSet(writes);
    const device = await connectMemoryDevice({ ...IDS, writes });

    const property = fc.asyncProperty(periodArbitrary, async (period) => {
      await device.restartApp();

      const recordSet = await device.services.recordStore.loadPeriod(period);

      assert.deepEqual(getSummary(recordSet, period), getSummary(fullSet, period));
    });

    await fc.assert(property, { seed: 1, numRuns: 10, unbiased: true });
  });
}
