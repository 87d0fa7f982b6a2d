import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import {
  getCoolingInProgress,
  getDayFlags,
  getLatestRecords,
  getLoadedDates,
  getOpenFlags,
} from '@apronlog/domain';
import { getIds } from '../backend/support/apiClient.js';
import { createTestKitchen } from '../support/testKitchen.js';
import { createStatusFault, dropRequest, injectRequestFault } from './support/faults.js';
import { connectMemoryDevice } from './support/memoryDevice.js';
import { TASK_FIELDS } from './support/saveActions.js';

const TODAY = '2027-06-30';
const NOW = `${TODAY}T12:00:00.000Z`;

mock.timers.enable({ apis: ['Date'], now: Date.parse(NOW) });

function getDayOptions(date) {
  return { now: `${date}T10:00:00.000Z` };
}

/** The fridge's latest reading is today's, so that it is no reason to load an older day. */
function createKitchen() {
  const kitchen = createTestKitchen();
  const fridge = kitchen.addEquipment();
  const task = kitchen.createRecord('cleaningTasks', TASK_FIELDS);
  kitchen.addReading(fridge, 3, getDayOptions(TODAY));
  return {
    kitchen,
    task,
    addReading: (date, valueC) => kitchen.addReading(fridge, valueC, getDayOptions(date)),
    addCompletion: (date) =>
      kitchen.createRecord('cleaningCompletions', { taskId: task.id }, getDayOptions(date)),
  };
}

function voidRecord({ services }, record) {
  return services.recordWriter.correctRecord(record, { voided: true }, { reason: 'Wrong item' });
}

function getLastCompletionDate({ recordSet }, task) {
  const query = { keyField: 'taskId', toDate: TODAY };
  return getLatestRecords(recordSet, 'cleaningCompletions', query).get(task.id)?.businessDate;
}

describe('start-up', () => {
  test('loads the last 35 days and no older one', async () => {
    const { kitchen, addReading } = createKitchen();
    addReading('2027-05-26', 3);
    addReading('2027-05-27', 3);

    const device = await connectMemoryDevice(kitchen);

    assert.deepEqual(getLoadedDates(device.recordSet), ['2027-05-27', TODAY]);
  });

  test('loads the day of an old open flag, but not of a resolved one', async () => {
    const { kitchen, addReading } = createKitchen();
    addReading('2027-02-01', 9);
    kitchen.addAction(addReading('2027-02-02', 9), { recheckValueC: 3, resolved: true });

    const device = await connectMemoryDevice(kitchen);

    assert.deepEqual(getLoadedDates(device.recordSet), ['2027-02-01', TODAY]);
  });

  test('loads an old cooling entry that was never finished', async () => {
    const { kitchen } = createKitchen();
    const options = getDayOptions('2027-02-01');
    const details = {
      item: 'Rice',
      startedAt: options.now,
      startValueC: 70,
      limitC: 8,
      limitMinutes: 90,
    };
    const entry = kitchen.createRecord(
      'logEntries',
      { type: 'cooling', details, flagged: false },
      options,
    );

    const device = await connectMemoryDevice(kitchen);

    assert.deepEqual(getIds(getCoolingInProgress(device.recordSet)), [entry.id]);
  });

  test("loads only a task's latest old completion", async () => {
    const { kitchen, addCompletion } = createKitchen();
    addCompletion('2027-02-01');
    addCompletion('2027-03-01');

    const device = await connectMemoryDevice(kitchen);

    assert.deepEqual(getLoadedDates(device.recordSet), ['2027-03-01', TODAY]);
  });
});

describe("a task's latest completion", () => {
  async function setUpCompletedTask() {
    const { kitchen, task, addCompletion } = createKitchen();
    addCompletion('2027-02-01');
    const completion = addCompletion('2027-03-01');
    return { kitchen, task, completion, device: await connectMemoryDevice(kitchen) };
  }

  test('falls back to an unloaded one when it is withdrawn offline', async () => {
    const { task, completion, device } = await setUpCompletedTask();

    await voidRecord(device, completion);

    assert.equal(getLastCompletionDate(device, task), '2027-02-01');
  });

  test('falls back after a restart while its withdrawal is pending', async () => {
    const { task, completion, device } = await setUpCompletedTask();
    await voidRecord(device, completion);

    await device.restartApp();

    assert.equal(getLastCompletionDate(device, task), '2027-02-01');
  });

  test('falls back when another device withdraws it', async () => {
    const { kitchen, task, completion, device } = await setUpCompletedTask();
    kitchen.correctRecord(completion, { voided: true }, { now: NOW });

    await device.completeSync();
    await device.restartApp();

    assert.equal(getLastCompletionDate(device, task), '2027-02-01');
  });

  test("returns when the server refuses the task's deletion", async () => {
    const { task, device } = await setUpCompletedTask();
    // A pull that runs while the deletion is pending drops the task's date from `preloadDates`.
    device.faults.interceptRequest = async (request, sendRequest) => {
      device.faults.interceptRequest = dropRequest;
      await device.services.recordWriter.updateRecord(task, { archived: true });
      return sendRequest();
    };
    await device.attemptSync();
    await device.restartApp();
    injectRequestFault(device, 'POST /sync', createStatusFault(400));

    await device.completeSync();

    assert.equal(getLastCompletionDate(device, task), '2027-03-01');
  });
});

describe('an old flag that a later routine reading resolved', () => {
  function createRecheckedKitchen() {
    const { kitchen, addReading } = createKitchen();
    const flaggedReading = addReading('2027-02-01', 9);
    kitchen.addAction(flaggedReading);
    const recheckReading = addReading('2027-02-05', 3);
    kitchen.addAction(flaggedReading, {
      recheckValueC: 3,
      recheckReadingId: recheckReading.id,
      resolved: true,
    });
    return { kitchen, flaggedReading, recheckReading };
  }

  test('shows the corrected value of that reading when only its own day is requested', async () => {
    const { kitchen, recheckReading } = createRecheckedKitchen();
    kitchen.correctRecord(recheckReading, { valueC: 4, inRange: true });
    const device = await connectMemoryDevice(kitchen);

    await device.services.recordStore.loadDays(['2027-02-01']);

    const [flag] = getDayFlags(device.recordSet, '2027-02-01', NOW);
    assert.equal(flag.actions.at(-1).recheckValueC, 4);
  });

  test('reopens when this device voids the reading', async () => {
    const { kitchen, flaggedReading, recheckReading } = createRecheckedKitchen();
    const device = await connectMemoryDevice(kitchen);

    await voidRecord(device, recheckReading);

    assert.deepEqual(getIds(getOpenFlags(device.recordSet, NOW)), [flaggedReading.id]);
  });

  const REMOTE_CHANGES = {
    'voids the reading': (kitchen, reading) => kitchen.correctRecord(reading, { voided: true }),
    'edits the reading out of range': (kitchen, reading) =>
      kitchen.updateRecord(reading, { valueC: 8, inRange: false }),
  };

  for (const [changeName, changeReading] of Object.entries(REMOTE_CHANGES)) {
    test(`reopens when another device ${changeName}`, async () => {
      const { kitchen, flaggedReading, recheckReading } = createRecheckedKitchen();
      const device = await connectMemoryDevice(kitchen);
      changeReading(kitchen, recheckReading);

      await device.completeSync();
      await device.restartApp();

      assert.equal(getOpenFlags(device.recordSet, NOW)[0]?.id, flaggedReading.id);
    });
  }
});
