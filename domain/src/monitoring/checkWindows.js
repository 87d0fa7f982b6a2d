// A window is `{ opensAt, dueAt, overdueAt, endsAt, isOptional }`, with an exclusive `endsAt`.
// A window that a configuration change shortened is optional: it can be done, but never missed.

import { addMinutes, countMinutesBetween } from '../time/calendar.js';

const WINDOW_LEAD_MINUTES = 120;
const OVERDUE_DELAY_MINUTES = 60;

function getDueFields(dueAt) {
  return { dueAt, overdueAt: addMinutes(dueAt, OVERDUE_DELAY_MINUTES) };
}

function getLaterTimestamp(first, second) {
  return first > second ? first : second;
}

/** Builds the windows of one business day from the ISO timestamps of its check times. */
export function buildWindows(dueTimestamps, { startsAt, endsAt }) {
  const sortedTimestamps = [...new Set(dueTimestamps)].sort();
  const openTimestamps = sortedTimestamps.map((dueAt, index) => {
    if (index === 0) return startsAt;
    const gapMinutes = countMinutesBetween(sortedTimestamps[index - 1], dueAt);
    return addMinutes(dueAt, -Math.min(WINDOW_LEAD_MINUTES, gapMinutes / 2));
  });
  return sortedTimestamps.map((dueAt, index) => ({
    ...getDueFields(dueAt),
    opensAt: openTimestamps[index],
    endsAt: openTimestamps[index + 1] ?? endsAt,
    isOptional: false,
  }));
}

/** Starts `scheduledWindows` at `startedAt`. A check whose time has passed is due from then. */
function startSchedule(endedWindows, scheduledWindows, startedAt) {
  const [firstWindow, ...laterWindows] = scheduledWindows.filter(
    ({ endsAt }) => endsAt > startedAt,
  );
  if (!firstWindow) return endedWindows;

  const lastWindow = endedWindows.at(-1);
  // An interrupted window resumes with its records, so that its check counts once.
  if (lastWindow?.isOptional && lastWindow.dueAt === firstWindow.dueAt) {
    const resumedWindow = { ...firstWindow, opensAt: lastWindow.opensAt };
    return [...endedWindows.slice(0, -1), resumedWindow, ...laterWindows];
  }

  const opensAt = getLaterTimestamp(lastWindow?.endsAt ?? '', firstWindow.opensAt);
  const lateStartFields =
    firstWindow.dueAt < startedAt ? { ...getDueFields(startedAt), isOptional: true } : {};
  return [...endedWindows, { ...firstWindow, opensAt, ...lateStartFields }, ...laterWindows];
}

/** Returns what replaces `openWindow` and the windows after it. Only future times can change. */
function rescheduleOpenWindow(openWindow, scheduledWindows, changedAt) {
  const interruptedWindow = { ...openWindow, endsAt: changedAt, isOptional: true };
  if (scheduledWindows.length === 0) return [interruptedWindow];

  const futureWindows = scheduledWindows.filter(({ dueAt }) => dueAt > changedAt);
  const [nextWindow, ...laterWindows] = futureWindows;
  const hasDueTimePassed = openWindow.dueAt <= changedAt;
  if (nextWindow && nextWindow.opensAt <= changedAt) {
    return hasDueTimePassed
      ? [interruptedWindow, { ...nextWindow, opensAt: changedAt }, ...laterWindows]
      : [{ ...nextWindow, opensAt: openWindow.opensAt }, ...laterWindows];
  }
  if (!hasDueTimePassed) return [interruptedWindow, ...futureWindows];
  const endsAt = nextWindow?.opensAt ?? scheduledWindows.at(-1).endsAt;
  return [{ ...openWindow, endsAt }, ...futureWindows];
}

/** Applies `scheduledWindows` from `changedAt` on. The `windows` that have ended never change. */
export function applyScheduleChange(windows, scheduledWindows, changedAt) {
  const endedWindows = windows.filter(({ endsAt }) => endsAt <= changedAt);
  const nextWindow = windows[endedWindows.length];
  if (!nextWindow) return startSchedule(endedWindows, scheduledWindows, changedAt);
  if (nextWindow.opensAt <= changedAt) {
    return [...endedWindows, ...rescheduleOpenWindow(nextWindow, scheduledWindows, changedAt)];
  }
  const futureWindows = scheduledWindows.filter(({ dueAt }) => dueAt > changedAt);
  return startSchedule(endedWindows, futureWindows, changedAt);
}
