import { getDayRecords, getLinkedRecords, getLoadedDates } from './records/queries.js';
import { addMinutes } from './time/calendar.js';

/** A delivery above the limit of its `storageType` is flagged. Ambient goods have no limit. */
export const DELIVERY_LIMITS_C = { chilled: 8, frozen: -15 };

export function isDeliveryTooWarm({ storageType, valueC }) {
  const limitC = DELIVERY_LIMITS_C[storageType];
  return limitC !== undefined && typeof valueC === 'number' && valueC > limitC;
}

export function getCoolingDeadline({ startedAt, limitMinutes }) {
  return addMinutes(startedAt, limitMinutes);
}

/** Judges a finished cooling by the thresholds stored in its own `details`. */
export function isCoolingFailed(details, { endedAt, endValueC }) {
  return endValueC >= details.limitC || endedAt > getCoolingDeadline(details);
}

/** Returns the valid completion of a cooling `entry`. Of several, a failed one takes precedence. */
export function getCoolingCompletion(recordSet, entry) {
  const completions = getLinkedRecords(recordSet, 'coolingCompletions', entry);
  return (
    completions.find((completion) => isCoolingFailed(entry.details, completion)) ?? completions[0]
  );
}

export function isCoolingUnfinished(recordSet, entry) {
  return entry.type === 'cooling' && !entry.voided && !getCoolingCompletion(recordSet, entry);
}

/**
 * Lists the unfinished cooling entries, oldest first. One with a corrective action is left out,
 * because food that was discarded or cooked again never gets an end temperature.
 */
export function getCoolingInProgress(recordSet) {
  return getLoadedDates(recordSet)
    .flatMap((date) => getDayRecords(recordSet, 'logEntries', date))
    .filter((entry) => isCoolingUnfinished(recordSet, entry))
    .filter((entry) => getLinkedRecords(recordSet, 'correctiveActions', entry).length === 0);
}
