import { groupBy } from '../collections.js';
import { getKitchen, KITCHEN_DEFAULTS } from '../kitchen.js';
import { getRecord } from '../records/queries.js';
import { getStarterRecords } from '../sfbb/starterRecords.js';
import { hashPin } from '../staff.js';
import { getWeekday } from '../time/calendar.js';
import { assignFirstDueDates } from './firstDueDates.js';
import { getEquipmentRow, getTaskRow } from './items.js';
import { getDefaultDayStartTime } from './openingHours.js';
import {
  buildDefaultReminderWrites,
  buildTableReplacementWrites,
  buildUpsertWrites,
} from './presetWrites.js';
import { getDraftItems } from './setupDraft.js';

function getKitchenFields({ recordSet, kitchenId, ownerUserId, language, draft }, now) {
  return {
    ...KITCHEN_DEFAULTS,
    id: kitchenId,
    name: draft.name.trim(),
    type: draft.type,
    ownerUserId,
    locale: language,
    createdAt: getKitchen(recordSet).createdAt ?? now,
    openWeekdays: draft.openWeekdays,
    openingTime: draft.openingTime,
    closingTime: draft.closingTime,
    dayStartTime: getDefaultDayStartTime(draft),
  };
}

function getOwnerFields({ kitchenId, ownerUserId, draft, pin }, now) {
  return {
    id: ownerUserId,
    name: draft.ownerName.trim(),
    role: 'manager',
    pinHash: hashPin(pin, kitchenId),
    active: true,
    createdAt: now,
  };
}

function getStarterRow({ presetKey, fields }) {
  return { ...fields, key: presetKey, presetKey };
}

/**
 * Builds the writes that store `setup.draft`, in the order in which they must be saved. `setup` is
 * `{ recordSet, kitchenId, ownerUserId, language, draft, pin }`. Records of an interrupted attempt
 * are updated or archived. The owner's staff record is last and marks Setup complete; once it
 * exists the result is empty, so that a stale draft never overwrites a kitchen in use.
 */
export function buildSetupWrites(context, setup) {
  const { recordSet, kitchenId, ownerUserId, language, draft } = setup;
  if (getRecord(recordSet, 'staff', ownerUserId)) return [];

  function buildTableWrites(table, rows) {
    return buildTableReplacementWrites(context, { recordSet, kitchenId, table, rows });
  }

  const { now } = context;
  const kitchen = getKitchenFields(setup, now);
  const isOpenDate = (date) => kitchen.openWeekdays.includes(getWeekday(date));
  const equipment = getDraftItems(draft, 'equipment').map((item) =>
    getEquipmentRow(item, language),
  );
  const tasks = getDraftItems(draft, 'tasks').map((item) => getTaskRow(item, language));
  const starterRecordsByTable = groupBy(getStarterRecords(), ({ table }) => table);
  return [
    ...buildUpsertWrites(context, recordSet, 'kitchens', kitchen),
    ...buildTableWrites('equipment', equipment),
    ...buildTableWrites('cleaningTasks', assignFirstDueDates(tasks, { kitchen, now, isOpenDate })),
    ...buildDefaultReminderWrites(context, { recordSet, kitchenId, hours: kitchen }),
    ...[...starterRecordsByTable].flatMap(([table, records]) =>
      buildTableWrites(table, records.map(getStarterRow)),
    ),
    ...buildUpsertWrites(context, recordSet, 'staff', getOwnerFields(setup, now)),
  ];
}
