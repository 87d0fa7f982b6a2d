import { getOpenDateOverride, isKitchenOpen, splitIntoChunks } from '@apronlog/domain';
import { getStaffName, joinParts } from '../../i18n/records/index.js';
import { buildTextBlock } from '../textBlocks.js';

/** Splits `items` into the fewest chunks of at most `maxSize`, with sizes as even as possible. */
export function splitEvenly(items, maxSize) {
  const chunkCount = Math.ceil(items.length / maxSize);
  return splitIntoChunks(items, Math.ceil(items.length / chunkCount));
}

/** Explains the initials of everyone who logged one of `records`. */
export function buildInitialsKey(records, context) {
  const staffIds = new Set(records.map(({ staffId }) => staffId));
  const entries = [...context.staffInitials]
    .filter(([staffId]) => staffIds.has(staffId))
    .map(([staffId, initials]) => `${initials} = ${getStaffName(staffId, context)}`);
  return (
    entries.length > 0 &&
    buildTextBlock({ prefix: context.t('reports.initials'), text: entries.join(' · ') })
  );
}

/** Returns the name of an equipment item or a cleaning task, with a label if it is archived. */
export function formatItemName(item, { t, formatters }) {
  return joinParts(
    formatters.formatText(item, 'name'),
    item.archived && t('records.statuses.deleted'),
  );
}

/** "Closed · Bank holiday · Marked by Elif, 3 Jan 2027 18:00" */
function describeClosedDay(date, context) {
  const { t, formatters, recordSet } = context;
  const override = getOpenDateOverride(recordSet, date);
  const origin = override
    ? t('reports.markedBy', {
        name: getStaffName(override.staffId, context),
        time: formatters.formatFullTimestamp(override.createdAt),
      })
    : t('reports.notOpeningDay');
  return {
    text: joinParts(t('records.values.closed'), override?.reason, origin),
    style: 'smallMuted',
  };
}

/** Returns the rows of `date`. A closed day says so, and shows `cells` only if it `hasRecords`. */
export function buildDateRows({ date, style, cells, hasRecords }, context) {
  const label = { text: context.formatters.formatDate(date, 'weekdayAndDate'), style };
  const recordRow = [label, ...cells];
  if (isKitchenOpen(context.recordSet, date)) return [recordRow];
  const closedRow = [label, describeClosedDay(date, context)];
  return hasRecords ? [closedRow, recordRow] : [closedRow];
}
