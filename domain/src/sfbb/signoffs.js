// A draft is `{ [itemId]: { done, naReason? } }`. `naReason` is a typed string, or one of the
// bilingual `NOT_APPLICABLE_SUGGESTIONS`.

import { CHECK_PHASES } from '../codes.js';
import { isKitchenOpen } from '../kitchen.js';
import { getPercentage } from '../percentage.js';
import { getAllRecords, getDayRecords, getPeriodRecords, getRecords } from '../records/queries.js';
import { getTextError, TEXT_LIMITS } from '../text.js';
import { buildBilingualFields, getBilingualText } from '../translations.js';
import { getDueTimes } from './dueTimes.js';
import { listOpenDays } from './openDays.js';

export const NOT_APPLICABLE_SUGGESTIONS = [
  { en: 'Not used today', tr: 'Bugün kullanılmadı' },
  { en: 'Nothing was due today', tr: 'Bugün yapılması gereken yoktu' },
  { en: 'Out of use until it is repaired', tr: 'Onarılana kadar kullanım dışı' },
];

export function getCheckItems(recordSet, phase) {
  return getRecords(recordSet, 'checkItems').filter((item) => item.phase === phase);
}

function getReasonText({ naReason }) {
  return naReason?.en ? naReason : { en: naReason ?? '' };
}

/** Returns null for a tick or an N/A with a reason, otherwise the reason's `getTextError`. */
export function getCheckResultError(result = {}) {
  if (result.done) return null;
  return getTextError(getReasonText(result).en, { maxLength: TEXT_LIMITS.line });
}

/** Returns `{ answeredCount, remainingCount, canSign }`. Results of other items are ignored. */
export function getCheckDraftProgress(items, draft) {
  const remainingCount = items.filter(({ id }) => getCheckResultError(draft[id])).length;
  return {
    answeredCount: items.length - remainingCount,
    remainingCount,
    canSign: items.length > 0 && remainingCount === 0,
  };
}

function buildItemResult(item, result) {
  const label = getBilingualText(item, 'label', 'en');
  const textsByField = result.done ? { label } : { label, naReason: getReasonText(result) };
  return { itemId: item.id, done: Boolean(result.done), ...buildBilingualFields(textsByField) };
}

/** Returns the fields of a sign-off, with a copy of the wording of the displayed `items`. */
export function buildSignoffFields(phase, items, draft) {
  const { canSign, answeredCount } = getCheckDraftProgress(items, draft);
  if (!canSign) {
    throw new RangeError(
      `draft must answer all items, received ${answeredCount} of ${items.length}`,
    );
  }
  return { phase, itemResults: items.map((item) => buildItemResult(item, draft[item.id])) };
}

/** Returns the first valid sign-off of `phase` on `businessDate`, or null. */
export function getDaySignoff(recordSet, businessDate, phase) {
  const signoffs = getDayRecords(recordSet, 'checkSignoffs', businessDate);
  return signoffs.find((signoff) => signoff.phase === phase) ?? null;
}

/**
 * The items in force at the due time decide, so an afternoon Setup has no opening gap, and deleting
 * the items afterwards does not remove one.
 */
export function isSignoffDue(recordSet, businessDate, phase) {
  if (!isKitchenOpen(recordSet, businessDate)) return false;
  const dueAt = getDueTimes(recordSet, businessDate)[phase];
  return getAllRecords(recordSet, 'checkItems')
    .map(({ meta }) => meta.versions.findLast(({ createdAt }) => createdAt <= dueAt)?.payload)
    .some((item) => item?.phase === phase && !item.archived);
}

function countSignoffs(duePhases) {
  const dueCount = duePhases.length;
  const signedCount = duePhases.filter(({ isSigned }) => isSigned).length;
  return { dueCount, signedCount, completionPercentage: getPercentage(signedCount, dueCount) };
}

/**
 * Returns `{ dueCount, signedCount, completionPercentage, phases, gaps, signoffs }`. `phases` has
 * the same figures per `{ phase }`, and `gaps` lists `{ businessDate, phase }`, oldest first.
 * Today's phases count only once they are signed.
 */
export function getSignoffSummary(recordSet, period) {
  const duePhases = listOpenDays(recordSet, period).flatMap(({ businessDate, hasEnded }) =>
    CHECK_PHASES.flatMap((phase) => {
      const isSigned = getDaySignoff(recordSet, businessDate, phase) !== null;
      const isDue = isSigned || (hasEnded && isSignoffDue(recordSet, businessDate, phase));
      return isDue ? [{ businessDate, phase, isSigned }] : [];
    }),
  );
  return {
    ...countSignoffs(duePhases),
    phases: CHECK_PHASES.map((phase) => ({
      phase,
      ...countSignoffs(duePhases.filter((duePhase) => duePhase.phase === phase)),
    })),
    gaps: duePhases
      .filter(({ isSigned }) => !isSigned)
      .map(({ businessDate, phase }) => ({ businessDate, phase })),
    signoffs: getPeriodRecords(recordSet, 'checkSignoffs', period),
  };
}
