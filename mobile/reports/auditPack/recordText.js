// Each function takes the audit pack's context: see `createPackContext`.

import { compareValues } from '@apronlog/domain';
import {
  describeRecord,
  getRecordContent,
  getStaffName,
  joinParts,
  listHistoryEntries,
  listRecordMarkers,
} from '../../i18n/records/index.js';

const FOOTNOTE_MARK = '*';

/** "7 Jan 2027 10:41 · Elif" */
export function formatAuthorship(timestamp, staffId, context) {
  return `${context.formatters.formatFullTimestamp(timestamp)} · ${getStaffName(staffId, context)}`;
}

export function formatOptionalPercentage(percentage, { formatters }) {
  return percentage === null ? '–' : formatters.formatPercentage(percentage);
}

export function formatDateRange(fromDate, toDate, { formatters }) {
  return [...new Set([fromDate, toDate])].map((date) => formatters.formatDate(date)).join(' – ');
}

/** The first page counts unsynced records, so they have no marker of their own. */
function listMarkerLabels(record, context) {
  return listRecordMarkers(record, context)
    .filter(({ type }) => type !== 'notSynced')
    .map(({ label }) => label);
}

function hasFootnote(record, context) {
  return Boolean(record.note) || listMarkerLabels(record, context).length > 0;
}

/** Returns the mark that refers to the row of `record` in `buildFootnoteTable`, or ''. */
export function getFootnoteMark(record, context) {
  return hasFootnote(record, context) ? FOOTNOTE_MARK : '';
}

/** "7 Jan 2027 10:41 · Elif*" */
export function formatStamp(record, context) {
  const authorship = formatAuthorship(record.meta.timestamp, record.staffId, context);
  return authorship + getFootnoteMark(record, context);
}

/** "10:41 E*", for a grid that shows the date. */
export function formatShortStamp(record, context) {
  const initials = context.staffInitials.get(record.staffId) ?? '?';
  const time = context.formatters.formatTime(record.meta.timestamp);
  return `${time} ${initials}${getFootnoteMark(record, context)}`;
}

function describeChange({ title, staffName, createdAt, reason, changes }, { t, formatters }) {
  return [
    { prefix: title, text: `${formatters.formatFullTimestamp(createdAt)} · ${staffName}` },
    changes.map(({ label, before, after }) =>
      t('records.history.change', { label, before, after }),
    ),
    reason && `${t('records.fields.reason')}: ${reason}`,
  ];
}

function buildFootnoteRow(record, context) {
  const { title, summary } = describeRecord(getRecordContent(record), context);
  return [
    formatAuthorship(record.meta.timestamp, record.staffId, context),
    [
      { text: title, style: record.voided ? 'voided' : 'strong' },
      summary,
      record.meta.table === 'diaryEntries' &&
        context.t('records.detail.businessDate', {
          date: context.formatters.formatDate(record.businessDate),
        }),
    ],
    [
      { text: joinParts(...listMarkerLabels(record, context)), style: 'alert' },
      listHistoryEntries(record, context)
        .slice(1)
        .map((entry) => describeChange(entry, context)),
    ],
  ];
}

/** Lists those of `records` that have a note or a marker, with both values of each change. */
export function buildFootnoteTable(records, context) {
  const { t } = context;
  return {
    title: `${FOOTNOTE_MARK} ${t('reports.footnotes.title')}`,
    columns: [
      { label: t('reports.columns.logged'), weight: 3 },
      { label: t('records.types.unknown'), weight: 5 },
      { label: t('reports.footnotes.changes'), weight: 6 },
    ],
    rows: records
      .filter((record) => hasFootnote(record, context))
      .sort((first, second) => compareValues(first.meta.timestamp, second.meta.timestamp))
      .map((record) => buildFootnoteRow(record, context)),
  };
}
