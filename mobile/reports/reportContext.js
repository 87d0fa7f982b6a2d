import { getKitchen } from '@apronlog/domain';
import { createI18n } from '../i18n/createI18n.js';
import { createFormatters, getCurrentDates } from '../i18n/formatters.js';

/** Inspectors read English, whatever the app's language. */
export const DEFAULT_REPORT_LANGUAGE = 'en';

/**
 * Adds `t`, `formatters` and today's `businessDate` to a report's `source`:
 * `{ recordSet, now, staffId, language?, syncedAt?, unsyncedCount? }`.
 */
export function createReportContext({ language = DEFAULT_REPORT_LANGUAGE, ...source }) {
  const { t } = createI18n(language);
  const kitchen = getKitchen(source.recordSet);
  const dates = getCurrentDates(source.now, kitchen);
  const formatters = createFormatters({ t, language, timeZone: kitchen.timeZone, ...dates });
  return { ...source, t, formatters, businessDate: dates.businessDate };
}
