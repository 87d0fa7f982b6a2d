// An action is `{ type, dueAt, count, isOverdue }`. `type` is 'opening', 'temperature', 'cleaning',
// 'closing' or 'diary', and `count` is its number of items, checks or tasks, or null.

import { getCleaningDayProgress } from '../cleaning/summary.js';
import { compareValues } from '../collections.js';
import { getKitchen, isKitchenOpen } from '../kitchen.js';
import { getTemperatureDayProgress } from '../monitoring/checks.js';
import { getBusinessDate } from '../time/businessDate.js';
import { addMinutes } from '../time/calendar.js';
import { getDiaryDayStatus } from './diary.js';
import { getDueTimes } from './dueTimes.js';
import { getCheckItems, getDaySignoff, isSignoffDue } from './signoffs.js';

const GRACE_MINUTES = 60;
const CLEANING_LEAD_MINUTES = 120;
const CLOSING_LEAD_MINUTES = 60;

// The action types of each stage of the day, by priority. The closing stages omit 'opening', since
// signing it then would record checks that were not done on time.
const ACTION_TYPES_BY_STAGE = {
  opening: ['opening', 'temperature', 'cleaning', 'closing', 'diary'],
  service: ['temperature', 'opening', 'cleaning', 'closing', 'diary'],
  closing_soon: ['temperature', 'cleaning', 'closing', 'diary'],
  closing_due: ['temperature', 'closing', 'diary', 'cleaning'],
  closing_signed: ['diary', 'temperature', 'cleaning'],
};

function getDayStage(recordSet, { businessDate, dueTimes, now }) {
  if (getDaySignoff(recordSet, businessDate, 'closing')) return 'closing_signed';
  if (now >= dueTimes.closing) return 'closing_due';
  if (now >= addMinutes(dueTimes.closing, -CLOSING_LEAD_MINUTES)) return 'closing_soon';
  return now >= addMinutes(dueTimes.opening, GRACE_MINUTES) ? 'service' : 'opening';
}

function getDueFields(dueAt, now) {
  return { dueAt, isOverdue: now >= addMinutes(dueAt, GRACE_MINUTES) };
}

function isClosingStage(stage) {
  return stage !== 'opening' && stage !== 'service';
}

// Each candidate is an action without its `type`, plus `isAvailable`, or null when no work remains.

function getPhaseCandidate(recordSet, { businessDate, dueTimes, now, stage }, phase) {
  const count = getCheckItems(recordSet, phase).length;
  if (count === 0 || getDaySignoff(recordSet, businessDate, phase)) return null;
  if (!isSignoffDue(recordSet, businessDate, phase)) return null;
  const isAvailable = phase === 'opening' || isClosingStage(stage);
  return { ...getDueFields(dueTimes[phase], now), count, isAvailable };
}

function getTemperatureCandidate(recordSet, { businessDate, now }) {
  const { dueAt, dueCount, overdueCount } = getTemperatureDayProgress(recordSet, businessDate, now);
  if (!dueAt) return null;
  const pendingCount = dueCount + overdueCount;
  const isAvailable = pendingCount > 0;
  return { dueAt, isOverdue: overdueCount > 0, count: pendingCount || null, isAvailable };
}

function getCleaningCandidate(recordSet, { businessDate, dueTimes, now, stage }) {
  const { dueCount, doneCount, overdueCount } = getCleaningDayProgress(recordSet, businessDate);
  if (doneCount === dueCount) return null;
  const dueAt = dueTimes.cleaning;
  const isOverdue = overdueCount > 0;
  const isAvailable =
    isOverdue || isClosingStage(stage) || now >= addMinutes(dueAt, -CLEANING_LEAD_MINUTES);
  return { dueAt, isOverdue, count: dueCount - doneCount, isAvailable };
}

function getDiaryCandidate(recordSet, { businessDate, dueTimes, now, stage }) {
  if (getDiaryDayStatus(recordSet, businessDate, now) === 'signed') return null;
  return {
    ...getDueFields(dueTimes.closing, now),
    count: null,
    isAvailable: isClosingStage(stage),
  };
}

function omitAvailability({ isAvailable, ...action }) {
  return action;
}

/**
 * Returns the one action to do at `now`. Otherwise returns `{ type: 'closed' }`, or
 * `{ type: 'none', next }`, where `next` is today's earliest later action, or null.
 */
export function getNextUpAction(recordSet, now) {
  const businessDate = getBusinessDate(now, getKitchen(recordSet));
  if (!isKitchenOpen(recordSet, businessDate)) return { type: 'closed' };

  const dueTimes = getDueTimes(recordSet, businessDate);
  const stage = getDayStage(recordSet, { businessDate, dueTimes, now });
  const day = { businessDate, dueTimes, now, stage };
  const candidatesByType = {
    opening: getPhaseCandidate(recordSet, day, 'opening'),
    temperature: getTemperatureCandidate(recordSet, day),
    cleaning: getCleaningCandidate(recordSet, day),
    closing: getPhaseCandidate(recordSet, day, 'closing'),
    diary: getDiaryCandidate(recordSet, day),
  };
  const candidates = ACTION_TYPES_BY_STAGE[stage]
    .filter((type) => candidatesByType[type])
    .map((type) => ({ type, ...candidatesByType[type] }));

  const availableCandidate = candidates.find(({ isAvailable }) => isAvailable);
  if (availableCandidate) return omitAvailability(availableCandidate);
  const [nextCandidate] = candidates.sort((first, second) =>
    compareValues(first.dueAt, second.dueAt),
  );
  return { type: 'none', next: nextCandidate ? omitAvailability(nextCandidate) : null };
}
