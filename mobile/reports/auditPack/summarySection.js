import { splitIntoChunks } from '@apronlog/domain';
import { describeReviewSignature } from '../../i18n/reviewDescriptions.js';
import { buildTextBlock } from '../textBlocks.js';
import { buildRecordTable } from './recordTables.js';
import { buildFootnoteTable, formatDateRange, formatOptionalPercentage } from './recordText.js';

const TILE_COLUMN_COUNT = 4;

/** Lists `{ key, figures }` with a `percentage` or a `count`. The texts under `key` interpolate `figures`. */
function listTiles({
  temperatures,
  flags,
  signoffs,
  cleaning,
  diary,
  training,
  readConfirmations,
}) {
  return [
    { key: 'compliance', figures: temperatures, percentage: temperatures.compliancePercentage },
    { key: 'checks', figures: temperatures, percentage: temperatures.completionPercentage },
    { key: 'flags', figures: flags, count: flags.openCount },
    { key: 'signoffs', figures: signoffs, percentage: signoffs.completionPercentage },
    { key: 'cleaning', figures: cleaning, percentage: cleaning.completionPercentage },
    { key: 'diary', figures: diary, percentage: diary.completionPercentage },
    { key: 'training', figures: training, count: training.recordCount },
    {
      key: 'safeMethods',
      figures: readConfirmations,
      percentage: readConfirmations.completionPercentage,
    },
  ];
}

function buildTile({ key, figures, percentage, count }, context) {
  const { t } = context;
  const detailKey = percentage === null ? 'empty' : 'detail';
  return [
    { text: t(`reports.figures.${key}.label`), style: 'strong' },
    { text: count?.toString() ?? formatOptionalPercentage(percentage, context), style: 'title' },
    { text: t(`reports.figures.${key}.${detailKey}`, { replace: figures }), style: 'muted' },
  ];
}

function describeLatestReview(context) {
  const { t, summary } = context;
  if (!summary.latestReview) return t('reports.summary.noReview');
  const { fromDate, toDate } = summary.latestReview;
  return t('reports.summary.latestReview', {
    period: formatDateRange(fromDate, toDate, context),
    signature: describeReviewSignature(summary.latestReview, context),
  });
}

export function buildSummaryTables(context) {
  const { t, summary } = context;
  const { earlierOpenCount } = summary.flags;
  const tiles = listTiles(summary).map((tile) => buildTile(tile, context));
  const overrides = {
    title: t('reports.summary.overrides'),
    records: summary.openDateOverrides,
    weightsByField: { date: 14, trading: 12, reason: 52 },
  };
  return [
    {
      variant: 'tiles',
      columns: Array(TILE_COLUMN_COUNT).fill({}),
      rows: splitIntoChunks(tiles, TILE_COLUMN_COUNT),
    },
    buildTextBlock(
      earlierOpenCount > 0 && {
        text: t('reports.summary.earlierFlags', { count: earlierOpenCount }),
        style: 'alert',
      },
      describeLatestReview(context),
      { text: t('reports.summary.method'), style: 'muted' },
    ),
    buildRecordTable(overrides, context),
    buildFootnoteTable(summary.openDateOverrides, context),
  ];
}
