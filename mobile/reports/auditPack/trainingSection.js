import { getCertificates } from '@apronlog/domain';
import { formatAuthorship } from './recordText.js';

const STATUS_STYLES = { expired: 'alert', expiring_soon: 'strong' };

function buildEntryCells({ record, status, isRenewed }, context) {
  const { t, formatters, recordSet } = context;
  const statusKey = isRenewed ? 'renewed' : status;
  // The record's own `staffId` is the person who was trained.
  const { createdAt, staffId } = record.meta.currentVersion;
  return [
    record.course,
    formatters.formatDate(record.completedOn),
    record.expiresOn && formatters.formatDate(record.expiresOn),
    { text: t(`training.statuses.${statusKey}`), style: STATUS_STYLES[statusKey] },
    t(`records.answers.${getCertificates(recordSet, record).length > 0 ? 'yes' : 'no'}`),
    { text: formatAuthorship(createdAt, staffId, context), style: 'muted' },
  ];
}

function buildStaffRows({ staffMember, entries }, context) {
  const name = { text: staffMember.name, style: 'strong' };
  if (entries.length === 0)
    return [[name, { text: context.t('training.empty.title'), style: 'alert' }]];
  return entries.map((entry) => [name, ...buildEntryCells(entry, context)]);
}

export function buildTrainingTables(context) {
  const { t, formatters, businessDate, summary } = context;
  return [
    {
      note: t('reports.currentStaffNote', { date: formatters.formatDate(businessDate) }),
      columns: [
        { label: t('records.fields.staffMember'), weight: 1.2 },
        { label: t('records.fields.course'), weight: 2.1 },
        { label: t('records.fields.completedOn'), weight: 1.3 },
        { label: t('records.fields.expiresOn'), weight: 1.1 },
        { label: t('records.fields.status'), weight: 1.1 },
        { label: t('reports.columns.certificate') },
        { label: t('reports.columns.logged'), weight: 1.9 },
      ],
      rows: summary.training.byStaff.flatMap((item) => buildStaffRows(item, context)),
    },
  ];
}
