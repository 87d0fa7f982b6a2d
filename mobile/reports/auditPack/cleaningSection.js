import { getAllPeriodRecords, getCleaningTimelines } from '@apronlog/domain';
import { buildInitialsKey, formatItemName, splitEvenly } from './grids.js';
import { buildFigureColumns } from './recordTables.js';
import {
  buildFootnoteTable,
  formatDateRange,
  formatOptionalPercentage,
  formatShortStamp,
} from './recordText.js';

const MAX_DATE_COLUMN_COUNT = 12;
const FIGURE_KEYS = ['due', 'onTime', 'late', 'notDone', 'completion'];

function buildScheduleTable(context) {
  const { t, formatters, summary } = context;
  return {
    title: t('reports.cleaning.schedule'),
    columns: [
      { label: t('records.fields.task'), weight: 3 },
      { label: t('records.fields.interval'), weight: 2 },
      { label: t('records.fields.method'), weight: 7 },
      { label: t('records.fields.precautions'), weight: 4.5 },
    ],
    rows: summary.cleaning.tasks.map(({ task }) => [
      { text: formatItemName(task, context), style: 'strong' },
      t('records.values.interval', { count: task.intervalDays }),
      formatters.formatText(task, 'method'),
      formatters.formatText(task, 'precautions'),
    ]),
  };
}

function buildOutcomeTable(context) {
  const { t, summary } = context;
  return {
    title: t('reports.cleaning.byTask'),
    columns: [
      { label: t('records.fields.task'), weight: 2.4 },
      ...buildFigureColumns(FIGURE_KEYS, context),
    ],
    rows: summary.cleaning.tasks.map((figures) => [
      formatItemName(figures.task, context),
      String(figures.dueCount),
      String(figures.onTimeCount),
      String(figures.lateCount),
      { text: String(figures.notDoneCount), style: figures.notDoneCount > 0 ? 'alert' : 'body' },
      formatOptionalPercentage(figures.completionPercentage, context),
    ]),
  };
}

function describeTaskDay({ state, completions, daysLate }, context) {
  const { t } = context;
  if (state === 'not_due') return null;
  if (state !== 'done') {
    return {
      text: t(`reports.cleaning.states.${state}`),
      style: state === 'missed' ? 'smallAlert' : 'smallMuted',
    };
  }
  return [
    completions.map((completion) => ({
      text: formatShortStamp(completion, context),
      style: 'small',
    })),
    daysLate > 0 && { text: t('reports.columns.late'), style: 'smallStrong' },
  ];
}

/** `dateIndexes` are indexes into `context.dates` and into the `days` of each timeline. */
function buildGrid(timelines, dateIndexes, context) {
  const { t, formatters } = context;
  const dates = dateIndexes.map((index) => context.dates[index]);
  const dateColumns = dates.map((date) => ({
    label: formatters.formatDate(date, 'weekdayAndDate').replace(' ', '\n'),
    align: 'center',
  }));
  return {
    variant: 'grid',
    title: t('reports.cleaning.grid', { period: formatDateRange(dates[0], dates.at(-1), context) }),
    columns: [{ label: t('records.fields.task'), weight: dates.length / 4 }, ...dateColumns],
    rows: timelines
      .map(({ task, days }) => ({ task, days: dateIndexes.map((index) => days[index]) }))
      .filter(({ days }) => days.some(({ state }) => state !== 'not_due' && state !== 'closed'))
      .map(({ task, days }) => [
        { text: formatItemName(task, context), style: 'small' },
        ...days.map((day) => describeTaskDay(day, context)),
      ]),
  };
}

function buildGrids(context) {
  const { recordSet, dates, businessDate } = context;
  if (dates.length === 0) return [];
  const period = { fromDate: dates[0], toDate: dates.at(-1), currentDate: businessDate };
  const timelines = getCleaningTimelines(recordSet, period);
  return splitEvenly([...dates.keys()], MAX_DATE_COLUMN_COUNT).map((dateIndexes) =>
    buildGrid(timelines, dateIndexes, context),
  );
}

export function buildCleaningTables(context) {
  const { recordSet, period } = context;
  const completions = getAllPeriodRecords(recordSet, ['cleaningCompletions'], period);
  return [
    buildScheduleTable(context),
    buildOutcomeTable(context),
    ...buildGrids(context),
    buildInitialsKey(completions, context),
    buildFootnoteTable(completions, context),
  ];
}
