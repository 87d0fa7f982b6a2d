import { getAllRecords, getRecords } from './records/queries.js';
import { getPayloadBefore } from './records/versions.js';
import { getBusinessDate, getBusinessDayRange } from './time/businessDate.js';
import { getWeekday, WEEKDAYS } from './time/calendar.js';

export const KITCHEN_DEFAULTS = {
  locale: 'en',
  timeZone: 'Europe/London',
  dayStartTime: '04:00',
  openWeekdays: WEEKDAYS,
  openingTime: '09:00',
  closingTime: '22:00',
  coolingLimitC: 8,
  coolingLimitMinutes: 90,
};

/** Returns the kitchen record with defaults for its optional fields; only defaults before Setup. */
export function getKitchen(recordSet) {
  return { ...KITCHEN_DEFAULTS, ...getAllRecords(recordSet, 'kitchens')[0] };
}

/** Returns the kitchen's settings at the end of `businessDate`, or null before it existed. */
export function getKitchenOnDate(recordSet, businessDate) {
  const versions = getAllRecords(recordSet, 'kitchens')[0]?.meta.versions ?? [];
  const version = versions.findLast(
    ({ createdAt, payload }) =>
      getBusinessDate(createdAt, { ...KITCHEN_DEFAULTS, ...payload }) <= businessDate,
  );
  return version ? { ...KITCHEN_DEFAULTS, ...version.payload } : null;
}

/** Returns the business date on which the kitchen was set up, or null before Setup. */
export function getKitchenStartDate(recordSet) {
  const version = getAllRecords(recordSet, 'kitchens')[0]?.meta.originalVersion;
  if (!version) return null;
  return getBusinessDate(version.createdAt, { ...KITCHEN_DEFAULTS, ...version.payload });
}

/** Returns the unarchived payloads of a configuration `table` at the end of `businessDate`. */
export function getConfigurationOnDate(recordSet, table, businessDate) {
  const kitchen = getKitchenOnDate(recordSet, businessDate);
  if (!kitchen) return [];
  const { endsAt } = getBusinessDayRange(businessDate, kitchen);
  return getAllRecords(recordSet, table)
    .map((record) => getPayloadBefore(record, endsAt))
    .filter((payload) => payload && !payload.archived);
}

/** Returns the latest record that marks `businessDate` as open or closed, if there is one. */
export function getOpenDateOverride(recordSet, businessDate) {
  return getRecords(recordSet, 'openDateOverrides').findLast(({ date }) => date === businessDate);
}

/** False before the kitchen existed. Otherwise an override, or the weekdays in force, decide. */
export function isKitchenOpen(recordSet, businessDate) {
  const kitchen = getKitchenOnDate(recordSet, businessDate);
  if (!kitchen) return false;
  const override = getOpenDateOverride(recordSet, businessDate);
  return override?.open ?? kitchen.openWeekdays.includes(getWeekday(businessDate));
}
