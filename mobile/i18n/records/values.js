import { getRecord, WEEKDAYS } from '@apronlog/domain';

/** Joins the non-empty `parts` into one line. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
}

/** Translates an enum `code` under `keyPrefix`. A code from a newer release becomes "Other". */
export function formatCode(keyPrefix, code, { t }) {
  return code ? t([`${keyPrefix}.${code}`, 'records.values.other']) : null;
}

export function formatCodes(keyPrefix, codes, context) {
  return codes?.map((code) => formatCode(keyPrefix, code, context)).join(', ');
}

export function formatOptionalTemperature(valueC, { formatters }) {
  return typeof valueC === 'number' ? formatters.formatTemperature(valueC) : null;
}

export function formatWeekdays(weekdays, { formatters }) {
  return WEEKDAYS.filter((weekday) => weekdays?.includes(weekday))
    .map((weekday) => formatters.formatWeekday(weekday))
    .join(', ');
}

export function getStaffName(staffId, { t, recordSet }) {
  return getRecord(recordSet, 'staff', staffId)?.name ?? t('common.unknownPerson');
}

/** Joins `text`, without its final full stop, and the name of `staffId` into one line. */
export function appendStaffName(text, staffId, context) {
  return joinParts(text?.replace(/\.$/, ''), getStaffName(staffId, context));
}

/** Returns the name of a configuration record, even an archived one. */
export function getItemName(table, recordId, { t, formatters, recordSet }) {
  const item = getRecord(recordSet, table, recordId);
  if (!item) return t(`records.types.${table}`);
  return formatters.formatText(item, table === 'safeMethods' ? 'title' : 'name');
}
