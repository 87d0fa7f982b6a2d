import { getAllLinkedRecords, isFlagOpen } from '@apronlog/domain';
import { describeFlag, describeFlagAction } from '../../i18n/flagDescriptions.js';
import { joinParts } from '../../i18n/records/index.js';
import { buildFootnoteTable, formatStamp } from './recordText.js';

function describeAction(flag, action, context) {
  const { title, description, recheck } = describeFlagAction(flag, action, context);
  return [
    { text: joinParts(title, recheck), style: 'strong' },
    description,
    { text: formatStamp(action, context), style: 'muted' },
  ];
}

function buildFlagRow(flag, context) {
  const { t, formatters } = context;
  const { headline, problem, state } = describeFlag(flag, context);
  const actions = flag.actions.map((action) => describeAction(flag, action, context));
  return [
    [
      { text: headline, style: 'strong' },
      problem,
      { text: formatStamp(flag.record, context), style: 'muted' },
    ],
    actions.length > 0 ? actions : t('flags.noAction'),
    [
      { text: state, style: isFlagOpen(flag) ? 'alert' : 'strong' },
      flag.resolvedAt && { text: formatters.formatFullTimestamp(flag.resolvedAt), style: 'muted' },
    ],
  ];
}

function buildFlagTable(flags, caption, context) {
  const { t } = context;
  return {
    ...caption,
    columns: [
      { label: t('records.fields.problem'), weight: 7 },
      { label: t('records.fields.action'), weight: 9 },
      { label: t('records.fields.status'), weight: 3.5 },
    ],
    rows: flags.map((flag) => buildFlagRow(flag, context)),
  };
}

export function buildFlagTables(context) {
  const { t, recordSet, summary } = context;
  const { flags, earlierOpenFlags } = summary.flags;
  const records = [...earlierOpenFlags, ...flags].flatMap(({ record }) => [
    record,
    ...getAllLinkedRecords(recordSet, 'correctiveActions', record),
    ...getAllLinkedRecords(recordSet, 'coolingCompletions', record),
  ]);
  const caption = {
    title: t('reports.flags.counts', { replace: summary.flags }),
    note: t('reports.flags.withdrawnNote'),
  };
  return [
    buildFlagTable(flags, caption, context),
    buildFlagTable(earlierOpenFlags, { title: t('reports.flags.earlier') }, context),
    buildFootnoteTable(records, context),
  ];
}
