import {
  getPrecedingPayload,
  getRecordHistory,
  isConfigurationTable,
  isDiaryEntryLate,
  isStampedAhead,
} from '@apronlog/domain';
import { listChangedFields } from './descriptions.js';
import { getStaffName } from './values.js';

const MARKERS = {
  voided: { labelKey: 'records.statuses.voided', tone: 'neutral', icon: 'cancel' },
  deleted: { labelKey: 'records.statuses.deleted', tone: 'neutral', icon: 'trash-can-outline' },
  edited: { labelKey: 'records.markers.edited', tone: 'neutral', icon: 'pencil-outline' },
  corrected: { labelKey: 'records.markers.corrected', tone: 'purple', icon: 'file-edit-outline' },
  conflict: { labelKey: 'records.markers.conflict', tone: 'error', icon: 'call-split' },
  late: { labelKey: 'records.markers.late', tone: 'warning', icon: 'history' },
  stampedAhead: {
    labelKey: 'records.markers.stampedAhead',
    tone: 'warning',
    icon: 'clock-alert-outline',
  },
  notSynced: { labelKey: 'common.notSynced', tone: 'warning', icon: 'cloud-off-outline' },
};

/** Lists `{ type, label, tone, icon }`, where `type` is a key of MARKERS. */
export function listRecordMarkers(record, { t, recordSet }) {
  const { table, versions, corrections, hasConflict } = record.meta;
  const conditions = {
    voided: record.voided,
    deleted: record.archived,
    edited: !record.voided && !isConfigurationTable(table) && versions.length > 1,
    corrected: !record.voided && corrections.length > 0,
    conflict: hasConflict,
    late: table === 'diaryEntries' && isDiaryEntryLate(recordSet, record),
    stampedAhead: isStampedAhead(record),
    notSynced: [record, ...corrections].some(({ meta }) => !meta.isSynced),
  };
  return Object.entries(MARKERS)
    .filter(([type]) => conditions[type])
    .map(([type, { labelKey, tone, icon }]) => ({ type, label: t(labelKey), tone, icon }));
}

/**
 * Lists every state of `record`, oldest first, as `{ id, type, title, staffName, createdAt, reason,
 * changes }`. `type` is 'original', 'edit' or 'correction'; `changes` is from `listChangedFields`.
 */
export function listHistoryEntries(record, context) {
  const { table } = record.meta;
  return getRecordHistory(record).map(({ id, type, payload, staffId, createdAt, correction }) => {
    const before = getPrecedingPayload(record, id);
    return {
      id,
      type,
      title: context.t(`records.history.${type}`),
      staffName: getStaffName(staffId, context),
      createdAt,
      reason: correction ? context.formatters.formatText(correction, 'reason') : null,
      changes: before ? listChangedFields({ table, before, after: payload }, context) : [],
    };
  });
}

/** Lists `{ key, label, value }` for each field in which `head` differs from another head. */
export function listConflictingFields(record, head, context) {
  const { table, heads } = record.meta;
  const entries = heads
    .flatMap(({ payload }) =>
      listChangedFields({ table, before: head.payload, after: payload }, context),
    )
    .map(({ key, label, before }) => [key, { key, label, value: before }]);
  return [...new Map(entries).values()];
}
