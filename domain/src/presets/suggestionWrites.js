import { createOpenDatePredicate } from '../cleaning/schedules.js';
import { getCleaningTaskStatuses } from '../cleaning/taskStatuses.js';
import { getKitchen } from '../kitchen.js';
import { getRecord, getRecords } from '../records/queries.js';
import { buildCreateWrite, getNextSortIndex } from '../records/writeBuilders.js';
import { assignFirstDueDates } from './firstDueDates.js';
import { createEquipmentItems, createTaskItems, getEquipmentRow, getTaskRow } from './items.js';
import { getPresetRecordId } from './presetWrites.js';

/**
 * Builds the writes that add catalogue items after Setup. Equipment can be added repeatedly, an
 * appliance has no record, and a task that the kitchen has is skipped. An archived item is added
 * as a new record, so that it is not overdue for the time that it was deleted.
 */
export function buildSuggestionWrites(
  context,
  { recordSet, language, equipmentKeys = [], taskKeys = [] },
) {
  const kitchen = getKitchen(recordSet);

  function getTableUsage(table) {
    return {
      existingItems: getRecords(recordSet, table),
      isKeyUsed: (key) =>
        Boolean(getRecord(recordSet, table, getPresetRecordId(kitchen.id, table, key))),
    };
  }

  function buildAppendWrites(table, rows) {
    const firstSortIndex = getNextSortIndex(getRecords(recordSet, table));
    return rows.map(({ key, ...fields }, index) =>
      buildCreateWrite(context, table, {
        ...fields,
        id: getPresetRecordId(kitchen.id, table, key),
        sortIndex: firstSortIndex + index,
        archived: false,
      }),
    );
  }

  const equipmentItems = createEquipmentItems(equipmentKeys, getTableUsage('equipment'));
  const taskItems = createTaskItems(taskKeys, getTableUsage('cleaningTasks'));
  const equipment = equipmentItems.map((item) => getEquipmentRow(item, language));
  const tasks = taskItems.map((item) => getTaskRow(item, language));
  const scheduledTasks = assignFirstDueDates(tasks, {
    kitchen,
    now: context.now,
    isOpenDate: createOpenDatePredicate(recordSet),
    taskStatuses: getCleaningTaskStatuses(recordSet, context.businessDate),
  });
  return [
    ...buildAppendWrites('equipment', equipment),
    ...buildAppendWrites('cleaningTasks', scheduledTasks),
  ];
}
