import { getKitchen } from '../kitchen.js';
import { getRecords } from '../records/queries.js';
import { EQUIPMENT_KINDS } from '../temperature.js';
import { MINUTES_PER_DAY, parseTimeOfDay } from '../time/calendar.js';

function appliesToKind({ equipmentKinds = EQUIPMENT_KINDS }, equipmentKind) {
  return equipmentKinds.includes(equipmentKind);
}

/** Lists the reminders of `target`, and of `equipmentKind` if given, in business-day order. */
export function getReminders(recordSet, { target, equipmentKind }) {
  const { dayStartTime } = getKitchen(recordSet);
  function getSortKey({ timeOfDay }) {
    return parseTimeOfDay(timeOfDay) + (timeOfDay < dayStartTime ? MINUTES_PER_DAY : 0);
  }
  return getRecords(recordSet, 'reminders')
    .filter((reminder) => reminder.target === target)
    .filter((reminder) => !equipmentKind || appliesToKind(reminder, equipmentKind))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Returns `{ code }` or null under each field of a reminder. `id` is absent for a new one. */
export function getReminderErrors(recordSet, fields) {
  const { id, target, timeOfDay, weekdays, equipmentKinds = EQUIPMENT_KINDS } = fields;
  const isDuplicate = getReminders(recordSet, { target }).some(
    (other) =>
      other.id !== id &&
      other.timeOfDay === timeOfDay &&
      weekdays.some((weekday) => other.weekdays.includes(weekday)) &&
      equipmentKinds.some((kind) => appliesToKind(other, kind)),
  );
  const duplicateError = isDuplicate ? { code: 'duplicate_time' } : null;
  return {
    timeOfDay: timeOfDay ? duplicateError : { code: 'time_required' },
    weekdays: weekdays.length > 0 ? null : { code: 'weekday_required' },
    equipmentKinds: equipmentKinds.length > 0 ? null : { code: 'kind_required' },
  };
}
