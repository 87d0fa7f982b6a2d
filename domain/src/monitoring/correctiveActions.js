import { ACTION_TYPES } from '../codes.js';
import { getOpenFlags, isResolvingAction } from '../flags.js';
import { getRecord } from '../records/queries.js';
import { addMinutes, countMinutesBetween } from '../time/calendar.js';
import { buildBilingualFields, getLocalizedText } from '../translations.js';
import {
  CORRECTION_REASON_SUGGESTIONS,
  getActionSuggestions,
  RECHECK_DESCRIPTIONS,
  translateSuggestedText,
} from './suggestions.js';

export const RECHECK_DELAY_MINUTES = 30;

function hasRecheckValue({ recheckValueC }) {
  return typeof recheckValueC === 'number';
}

/**
 * Returns the equipment kind of a reading, or the type of another `record`, such as 'delivery'.
 * It is undefined for a reading whose equipment write the server rejected.
 */
export function getRecordSubject(recordSet, record) {
  if (record.meta.table !== 'temperatureReadings') return record.type;
  return getRecord(recordSet, 'equipment', record.equipmentId)?.kind;
}

/**
 * Builds the `correctiveActions` fields of an action on `flag`. `description` is the form's text in
 * `language`. It is stored in both languages when it consists of unedited suggestions.
 */
export function buildActionFields(recordSet, flag, input) {
  const {
    actionType,
    description,
    language,
    recheckValueC = null,
    recheckReadingId = null,
  } = input;
  const { logType, record } = flag;
  const subject = getRecordSubject(recordSet, record);
  const suggestions = [
    ...ACTION_TYPES.flatMap((type) => getActionSuggestions(subject, type)),
    ...Object.values(RECHECK_DESCRIPTIONS),
  ];
  const text = translateSuggestedText(description, suggestions, language);
  const recheckImpossible = recheckValueC === null && Boolean(input.recheckImpossible);
  return {
    logType,
    logId: record.id,
    readingId: logType === 'temperature' ? record.id : null,
    businessDate: record.businessDate,
    actionType,
    ...buildBilingualFields({ description: text }, language),
    recheckValueC,
    recheckReadingId,
    recheckImpossible,
    resolved: isResolvingAction(recordSet, record, { recheckValueC, recheckImpossible }),
  };
}

/** Builds an action that is only a re-check: a new value, or the routine `recheckReadingId`. */
export function buildRecheckFields(recordSet, flag, { recheckValueC, recheckReadingId, language }) {
  const text = RECHECK_DESCRIPTIONS[recheckReadingId ? 'routineReading' : 'recheck'];
  return buildActionFields(recordSet, flag, {
    actionType: 'other',
    description: text[language],
    language,
    recheckValueC,
    recheckReadingId,
  });
}

/** True for an action that `buildRecheckFields` built, which records no work but the re-check. */
export function isPlainRecheck(action) {
  const description = getLocalizedText(action, 'description', 'en');
  const { recheck, routineReading } = RECHECK_DESCRIPTIONS;
  return hasRecheckValue(action) && [recheck.en, routineReading.en].includes(description);
}

/** Returns the value of the latest re-check of a `flag` that is still open, or null. */
export function getFailedRecheckValue({ state, actions }) {
  if (state !== 'awaiting_recheck') return null;
  return actions.findLast(hasRecheckValue)?.recheckValueC ?? null;
}

/** Builds the `reasonFields` of `buildCorrectionWrite` from the form's `reason` in `language`. */
export function buildCorrectionReasonFields(reason, language) {
  const text = translateSuggestedText(reason, CORRECTION_REASON_SUGGESTIONS, language);
  return buildBilingualFields({ reason: text }, language);
}

/** Lists the flags for which `reading`, a record or a payload, can count as the re-check. */
export function getRecheckableFlags(recordSet, reading) {
  if (!reading.inRange || reading.voided) return [];
  return getOpenFlags(recordSet, reading.takenAt).filter(
    ({ state, record, raisedAt }) =>
      state === 'awaiting_recheck' &&
      record.equipmentId === reading.equipmentId &&
      raisedAt <= reading.takenAt,
  );
}

/** Returns the ISO timestamp of the re-check reminder, or null when `flag` awaits no re-check. */
export function getRecheckReminderTime({ state, actions }) {
  if (state !== 'awaiting_recheck') return null;
  return addMinutes(actions.at(-1).createdAt, RECHECK_DELAY_MINUTES);
}

/** Returns whole minutes, or null when `flag` is not resolved. */
export function countMinutesToResolve({ raisedAt, resolvedAt }) {
  if (!resolvedAt) return null;
  // The two timestamps can come from devices whose clocks differ.
  return Math.max(0, Math.round(countMinutesBetween(raisedAt, resolvedAt)));
}
