import { getStaffName } from '../i18n/records/index.js';

/** Returns a borderless table that holds `paragraphs`. */
export function buildTextBlock(...paragraphs) {
  return { variant: 'text', columns: [{}], rows: [[paragraphs]] };
}

/** States who printed the report and when, and how current the device's records are. */
export function describeOrigin(context) {
  const { t, formatters, staffId, now, syncedAt, unsyncedCount } = context;
  const { formatFullTimestamp } = formatters;
  const sentences = [
    t('reports.printedBy', {
      name: getStaffName(staffId, context),
      time: formatFullTimestamp(now),
    }),
    syncedAt
      ? t('reports.lastSync', { time: formatFullTimestamp(syncedAt) })
      : t('reports.neverSynced'),
    unsyncedCount > 0 && t('reports.unsynced', { count: unsyncedCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}
