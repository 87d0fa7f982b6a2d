// What a user can save in a schedule. Each action takes `(context, recordSet, choice)` and returns
// writes, or none when it has no target. The integer `choice` selects the target and the values.

import {
  buildCorrectionWrite,
  buildCreateWrite,
  buildReorderWrites,
  buildUpdateWrite,
  canEditLog,
  getDayRecords,
  getLoadedDates,
  getOpenFlags,
  getRecords,
} from '@apronlog/domain';
import { getReadingFields } from './device.js';

export const TASK_FIELDS = {
  name: 'Canopy',
  frequency: 'deep',
  intervalDays: 90,
  firstDueDate: '2024-01-01',
};

/** Returns an array of at most one of `items`. */
function selectItems(items, choice) {
  return items.length > 0 ? [items[choice % items.length]] : [];
}

function selectLogs(recordSet, table, choice) {
  const records = getLoadedDates(recordSet).flatMap((date) =>
    getDayRecords(recordSet, table, date),
  );
  return selectItems(records.reverse(), choice);
}

function getFridgeFields(id, valueC) {
  return getReadingFields({ id, kind: 'fridge' }, valueC);
}

function buildChangeWrite(context, record, changes) {
  if (canEditLog(record, context)) return buildUpdateWrite(context, record, changes);
  return buildCorrectionWrite(context, record, changes, { reason: 'Typing mistake' });
}

function buildActionWrite(context, flag, fields) {
  return buildCreateWrite(context, 'correctiveActions', {
    logType: flag.logType,
    logId: flag.id,
    businessDate: flag.businessDate,
    actionType: 'other',
    description: 'Closed the door',
    ...fields,
  });
}

export const SAVE_ACTIONS = {
  addReading: (context, recordSet, choice) =>
    selectItems(getRecords(recordSet, 'equipment'), choice).map(({ id }) =>
      buildCreateWrite(context, 'temperatureReadings', getFridgeFields(id, choice)),
    ),
  changeReading: (context, recordSet, choice) =>
    selectLogs(recordSet, 'temperatureReadings', choice).map((reading) =>
      buildChangeWrite(context, reading, getFridgeFields(reading.equipmentId, choice)),
    ),
  voidReading: (context, recordSet, choice) =>
    selectLogs(recordSet, 'temperatureReadings', choice).map((reading) =>
      buildChangeWrite(context, reading, { voided: true }),
    ),
  addAction: (context, recordSet, choice) =>
    selectItems(getOpenFlags(recordSet, context.now), choice).map((flag) =>
      buildActionWrite(context, flag, { resolved: false }),
    ),
  addRecheck: (context, recordSet, choice) =>
    selectItems(getOpenFlags(recordSet, context.now), choice).flatMap((flag) => {
      const fields = getFridgeFields(flag.record.equipmentId, 2);
      const write = buildCreateWrite(context, 'temperatureReadings', fields);
      const recheck = { resolved: true, recheckValueC: 2, recheckReadingId: write.payload.id };
      return [write, buildActionWrite(context, flag, recheck)];
    }),
  addCompletion: (context, recordSet, choice) =>
    selectItems(getRecords(recordSet, 'cleaningTasks'), choice).map(({ id }) =>
      buildCreateWrite(context, 'cleaningCompletions', { taskId: id }),
    ),
  voidCompletion: (context, recordSet, choice) =>
    selectLogs(recordSet, 'cleaningCompletions', choice).map((completion) =>
      buildChangeWrite(context, completion, { voided: true }),
    ),
  addEquipment: (context, recordSet, choice) => [
    buildCreateWrite(context, 'equipment', { name: `Fridge ${choice}`, kind: 'fridge' }),
  ],
  updateEquipment: (context, recordSet, choice) =>
    selectItems(getRecords(recordSet, 'equipment'), choice).map((equipment) =>
      buildUpdateWrite(context, equipment, { name: `Chiller ${choice}`, archived: choice === 5 }),
    ),
  reorderEquipment: (context, recordSet) =>
    buildReorderWrites(context, getRecords(recordSet, 'equipment').toReversed()),
};
