import {
  compareValues,
  getAllDayRecords,
  getAllPeriodRecords,
  getAllRecords,
  getDayChecks,
  groupBy,
  TEMPERATURE_LIMITS,
} from '@apronlog/domain';
import { formatTemperatureValue } from '../../i18n/formatters.js';
import { formatCode, formatOptionalTemperature } from '../../i18n/records/values.js';
import { buildDateRows, buildInitialsKey, formatItemName, splitEvenly } from './grids.js';
import { buildFigureColumns } from './recordTables.js';
import { buildFootnoteTable, formatOptionalPercentage, formatShortStamp } from './recordText.js';

const TABLES = ['temperatureReadings', 'skippedChecks'];
const MAX_EQUIPMENT_COLUMN_COUNT = 7;
const FIGURE_KEYS = ['inRange', 'compliance', 'lowest', 'highest', 'checksDone', 'notInUse'];

function formatEquipmentLimit({ kind }, { t, formatters }) {
  const { direction, limitC } = TEMPERATURE_LIMITS[kind];
  return t(`reports.temperatures.${direction}`, { limit: formatters.formatLimit(limitC) });
}

function buildEquipmentTable(context) {
  const { t, summary } = context;
  return {
    title: t('reports.temperatures.byEquipment'),
    note: t('reports.temperatures.limitsNote'),
    columns: [
      { label: t('records.fields.equipment'), weight: 1.55 },
      { label: t('records.fields.limit'), weight: 1.05 },
      ...buildFigureColumns(FIGURE_KEYS, context),
    ],
    rows: summary.temperatures.byEquipment.map((figures) => [
      formatItemName(figures.equipment, context),
      formatEquipmentLimit(figures.equipment, context),
      `${figures.inRangeCount} / ${figures.readingCount}`,
      formatOptionalPercentage(figures.compliancePercentage, context),
      formatOptionalTemperature(figures.lowestC, context),
      formatOptionalTemperature(figures.highestC, context),
      `${figures.completedCheckCount} / ${figures.dueCheckCount}`,
      String(figures.notInUseCount),
    ]),
  };
}

function describeGridRecord(record, context) {
  const text = formatShortStamp(record, context);
  const style = record.voided ? 'smallVoided' : 'small';
  if (record.meta.table === 'skippedChecks') {
    return { prefix: formatCode('common.skipReasons', record.reason, context), text, style };
  }
  const value = formatTemperatureValue(record.valueC, context.formatters.language);
  if (record.inRange || record.voided) return { prefix: value, text, style };
  return { prefix: `▲ ${value}`, text, style: 'smallAlert' };
}

/** Maps each equipment id to that day's `{ paragraph }` entries, in time order. */
function getDayEntries(date, context) {
  const { t, formatters, recordSet, now } = context;
  const recordEntries = TABLES.flatMap((table) => getAllDayRecords(recordSet, table, date)).map(
    (record) => ({
      equipmentId: record.equipmentId,
      timestamp: record.meta.timestamp,
      paragraph: describeGridRecord(record, context),
    }),
  );
  const missedEntries = getDayChecks(recordSet, date, now)
    .filter(({ status }) => status === 'missed')
    .map(({ equipmentId, dueAt }) => ({
      equipmentId,
      timestamp: dueAt,
      paragraph: {
        text: t('reports.temperatures.missed', { time: formatters.formatTime(dueAt) }),
        style: 'smallAlert',
      },
    }));
  const entries = [...recordEntries, ...missedEntries].sort((first, second) =>
    compareValues(first.timestamp, second.timestamp),
  );
  return groupBy(entries, ({ equipmentId }) => equipmentId);
}

function buildDayRows({ date, entriesByEquipmentId }, equipmentItems, context) {
  const cells = equipmentItems.map(({ id }) =>
    entriesByEquipmentId.get(id)?.map(({ paragraph }) => paragraph),
  );
  return buildDateRows({ date, style: 'small', cells, hasRecords: cells.some(Boolean) }, context);
}

function buildGrid(equipmentItems, days, context) {
  const { t } = context;
  const equipmentColumns = equipmentItems.map((equipment) => ({
    label: [
      { text: formatItemName(equipment, context), style: 'smallStrong' },
      { text: formatEquipmentLimit(equipment, context), style: 'smallMuted' },
    ],
  }));
  return {
    variant: 'grid',
    title: t('reports.temperatures.grid'),
    note: t('reports.temperatures.key'),
    columns: [
      { label: t('records.fields.date'), weight: equipmentItems.length / 9 },
      ...equipmentColumns,
    ],
    rows: days.flatMap((day) => buildDayRows(day, equipmentItems, context)),
  };
}

/** Unlike the summary, this includes an archived item whose only records are voided. */
function listGridEquipment(records, { recordSet, summary }) {
  const equipmentIds = new Set([
    ...summary.temperatures.byEquipment.map(({ equipment }) => equipment.id),
    ...records.map(({ equipmentId }) => equipmentId),
  ]);
  return getAllRecords(recordSet, 'equipment').filter(({ id }) => equipmentIds.has(id));
}

export function buildTemperatureTables(context) {
  const { recordSet, period } = context;
  const records = getAllPeriodRecords(recordSet, TABLES, period);
  const days = context.dates.map((date) => ({
    date,
    entriesByEquipmentId: getDayEntries(date, context),
  }));
  const equipmentChunks = splitEvenly(
    listGridEquipment(records, context),
    MAX_EQUIPMENT_COLUMN_COUNT,
  );
  return [
    buildEquipmentTable(context),
    ...equipmentChunks.map((equipmentItems) => buildGrid(equipmentItems, days, context)),
    buildInitialsKey(records, context),
    buildFootnoteTable(records, context),
  ];
}
