import {
  getSafeMethods,
  getSafeMethodSection,
  isSafeMethodUnreviewed,
  parseSafetyPoints,
} from '@apronlog/domain';
import { getStaffName, joinParts } from '../../i18n/records/index.js';
import { buildFootnoteTable, formatStamp } from './recordText.js';

function buildConfirmationTable(context) {
  const { t, formatters, businessDate, summary } = context;
  return {
    title: t('safeMethods.confirmations.title'),
    note: t('reports.currentStaffNote', { date: formatters.formatDate(businessDate) }),
    columns: [
      { label: t('records.fields.safeMethod'), weight: 4 },
      { label: t('records.fields.version') },
      { label: t('reports.columns.confirmed'), weight: 3.5 },
      { label: t('reports.columns.notConfirmed'), weight: 3 },
    ],
    rows: summary.readConfirmations.methods.map(({ method, confirmed, outstanding }) => [
      [
        { text: formatters.formatText(method, 'title'), style: 'strong' },
        isSafeMethodUnreviewed(method) && {
          text: t('safeMethods.unreviewedShort'),
          style: 'muted',
        },
      ],
      String(method.version),
      confirmed.map(({ confirmation }) => ({
        text: formatStamp(confirmation, context),
        style: 'small',
      })),
      { text: outstanding.map(({ staffMember }) => staffMember.name).join(', '), style: 'alert' },
    ]),
  };
}

function describeReviewStatus(method, context) {
  const { t, formatters } = context;
  if (isSafeMethodUnreviewed(method)) return t('safeMethods.unreviewed');
  if (!method.reviewedAt) return null;
  return t('safeMethods.reviewedBy', {
    version: method.version,
    name: getStaffName(method.reviewedBy, context),
    time: formatters.formatFullTimestamp(method.reviewedAt),
  });
}

function buildMethodRows(method, { t, formatters }) {
  if (method.notRelevant) return [[t('safeMethods.notRelevant')]];
  const { formatText } = formatters;
  const contentByField = {
    body: parseSafetyPoints(formatText(method, 'body')).map(({ point, reason }, index) => [
      { prefix: `${index + 1}.`, text: point },
      { text: reason, style: 'smallMuted' },
    ]),
    correctiveGuidance: formatText(method, 'correctiveGuidance'),
    localProcedure: formatText(method, 'localProcedure') || t('safeMethods.localProcedure.empty'),
  };
  return Object.entries(contentByField)
    .filter(([, content]) => content.length > 0)
    .map(([field, content]) => [
      { text: t(`safeMethods.fields.${field}`), style: 'strong' },
      content,
    ]);
}

function buildMethodTable(method, context) {
  const { t, formatters } = context;
  return {
    title: formatters.formatText(method, 'title'),
    note: joinParts(
      t(`common.safeMethodSections.${getSafeMethodSection(method)}`),
      describeReviewStatus(method, context),
    ),
    columns: [{}, { weight: 4.4 }],
    rows: buildMethodRows(method, context),
  };
}

export function buildSafeMethodTables(context) {
  const { recordSet, summary } = context;
  const confirmations = summary.readConfirmations.methods
    .flatMap(({ confirmed }) => confirmed)
    .map(({ confirmation }) => confirmation);
  return [
    buildConfirmationTable(context),
    buildFootnoteTable(confirmations, context),
    ...getSafeMethods(recordSet).map((method) => buildMethodTable(method, context)),
  ];
}
