import { getAllPeriodRecords, getDayChecks, listDates, TEMPERATURE_LIMITS } from '@apronlog/domain';
import { listTemperatureStatistics } from '@/components/charts/temperatureStatistics';
import { getItemName, joinParts } from '@/i18n/records/values';
import {
  createCaptionNode,
  createCardNode,
  createGapNode,
  createRecordNode,
  groupNodesByDay,
  prependHeading,
} from '@/screens/inspection/nodes';
import { createCountBadge } from '@/screens/inspection/sections/badges';

function describeFigures(figures, context) {
  return {
    statistics: listTemperatureStatistics(figures, context),
    badges: [
      createCountBadge(context.t, 'missedChecks', figures.missedCheckCount),
      createCountBadge(context.t, 'notInUse', figures.notInUseCount, 'neutral'),
    ],
  };
}

function createMissedCheckNode({ equipmentId, businessDate, dueAt }, context) {
  return createGapNode({
    key: equipmentId,
    businessDate,
    timestamp: dueAt,
    title: getItemName('equipment', equipmentId, context),
    time: context.formatters.formatTime(dueAt),
    description: context.t('temperatures.detail.missedCheck'),
  });
}

/** Lists the records and missed checks of `equipment`, or of every item without it. */
function listCheckNodes(context, equipment) {
  const { recordSet, period } = context;
  const isListed = ({ equipmentId }) => !equipment || equipmentId === equipment.id;
  const records = getAllPeriodRecords(recordSet, ['temperatureReadings', 'skippedChecks'], period);
  const missedChecks = listDates(period.fromDate, period.toDate)
    .flatMap((date) => getDayChecks(recordSet, date, period.now))
    .filter(({ status }) => status === 'missed');
  const nodes = [
    ...records.filter(isListed).map(createRecordNode),
    ...missedChecks.filter(isListed).map((check) => createMissedCheckNode(check, context)),
  ];
  return groupNodesByDay(nodes, context);
}

function createEquipmentNode(figures, context) {
  const { t, formatters } = context;
  const { equipment, readingCount, lowestC, highestC } = figures;
  const { direction, limitC } = TEMPERATURE_LIMITS[equipment.kind];
  const props = {
    ...describeFigures(figures, context),
    title: formatters.formatText(equipment, 'name'),
    subtitle: joinParts(
      t(`records.values.${direction}`, { limit: formatters.formatLimit(limitC) }),
      equipment.archived && t('records.statuses.deleted'),
    ),
    lines: [
      readingCount > 0 &&
        t('inspection.temperatures.range', {
          lowest: formatters.formatTemperature(lowestC),
          highest: formatters.formatTemperature(highestC),
        }),
    ],
  };
  return createCardNode(equipment.id, props, () => listCheckNodes(context, equipment));
}

export function createTemperatureSection({ temperatures }, context) {
  const { t, formatters } = context;
  const formatKindLimit = (kind) => formatters.formatLimit(TEMPERATURE_LIMITS[kind].limitC);
  const props = {
    ...describeFigures(temperatures, context),
    icon: 'thermometer',
    title: t('common.tabs.temperatures'),
    lines: [
      t('inspection.temperatures.limits', {
        fridge: formatKindLimit('fridge'),
        freezer: formatKindLimit('freezer'),
        hotHold: formatKindLimit('hot_hold'),
      }),
    ],
  };
  return createCardNode('temperatures', props, () => [
    createCaptionNode(t('inspection.temperatures.note')),
    createCardNode('equipment', { title: t('inspection.temperatures.byEquipment') }, () =>
      temperatures.byEquipment.map((figures) => createEquipmentNode(figures, context)),
    ),
    ...listCheckNodes(context),
  ]);
}

const FLAG_LIST_NAMES = ['openFlags', 'earlierOpenFlags', 'resolvedFlags', 'withdrawnFlags'];

export function createFlagSection({ flags }, { t }) {
  const props = {
    icon: 'flag',
    title: t('inspection.flags.title'),
    subtitle: t('inspection.flags.raised', { count: flags.flags.length }),
    badges: [
      createCountBadge(t, 'openFlags', flags.openCount, 'error'),
      createCountBadge(t, 'resolvedFlags', flags.resolvedCount, 'success'),
      createCountBadge(t, 'withdrawnFlags', flags.withdrawnCount, 'neutral'),
      createCountBadge(t, 'earlierOpenFlags', flags.earlierOpenCount, 'error'),
    ],
  };
  return createCardNode('flags', props, () =>
    FLAG_LIST_NAMES.flatMap((listName) =>
      prependHeading(
        t(`inspection.flags.${listName}`),
        flags[listName].map((flag) => ({ key: flag.id, type: 'flag', props: { flag } })).reverse(),
      ),
    ),
  );
}
