// A notification is `{ id, type, fireAt }`. `type` is a reminder target or 'recheck'.
// A 'temperature' one adds the `count` of unchecked items, and a 'recheck' one adds its `flag`.

import { getCleaningTaskStatuses } from '../cleaning/taskStatuses.js';
import { CHECK_PHASES } from '../codes.js';
import { compareValues, groupBy } from '../collections.js';
import { getOpenFlags } from '../flags.js';
import { getKitchen, isKitchenOpen } from '../kitchen.js';
import { getDayChecks } from '../monitoring/checks.js';
import { getRecheckReminderTime } from '../monitoring/correctiveActions.js';
import { getEffectivePlan, PLAN_FEATURES } from '../plans.js';
import { getCheckItems, getDaySignoff } from '../sfbb/signoffs.js';
import { getBusinessDate, getBusinessTimestamp } from '../time/businessDate.js';
import { addDays, addMinutes, getWeekday, listDates } from '../time/calendar.js';
import { getReminders } from './reminders.js';

// iOS keeps at most 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 60;
const LOOKAHEAD_DAY_COUNT = 28;
// Android may deliver an inexact alarm up to an hour late.
const DELIVERY_DELAY_MINUTES = 60;

function createNotification(type, fireAt) {
  return { id: `${type} ${fireAt}`, type, fireAt };
}

function listRecheckNotifications(recordSet, now) {
  return getOpenFlags(recordSet, now).flatMap((flag) => {
    const fireAt = getRecheckReminderTime(flag);
    return fireAt ? [{ id: `recheck ${flag.id} ${fireAt}`, type: 'recheck', fireAt, flag }] : [];
  });
}

function listTemperatureNotifications(recordSet, businessDate, now) {
  const checks = getDayChecks(recordSet, businessDate, now).filter(
    ({ status }) => status !== 'done' && status !== 'missed',
  );
  return [...groupBy(checks, ({ dueAt }) => dueAt)].map(([dueAt, dueChecks]) => ({
    ...createNotification('temperature', dueAt),
    count: dueChecks.length,
  }));
}

function listTargetNotifications(recordSet, businessDate, target) {
  const kitchen = getKitchen(recordSet);
  const timestamps = getReminders(recordSet, { target })
    .filter(({ weekdays }) => weekdays.includes(getWeekday(businessDate)))
    .map(({ timeOfDay }) => getBusinessTimestamp(businessDate, timeOfDay, kitchen));
  return [...new Set(timestamps)].map((fireAt) => createNotification(target, fireAt));
}

function listDayNotifications(recordSet, businessDate, { now, taskStatuses }) {
  if (!isKitchenOpen(recordSet, businessDate)) return [];
  const targets = CHECK_PHASES.filter(
    (phase) =>
      getCheckItems(recordSet, phase).length > 0 && !getDaySignoff(recordSet, businessDate, phase),
  );
  if (taskStatuses.some(({ dueDate }) => dueDate <= businessDate)) targets.push('cleaning');
  return [
    ...listTemperatureNotifications(recordSet, businessDate, now),
    ...targets.flatMap((target) => listTargetNotifications(recordSet, businessDate, target)),
  ];
}

/**
 * Lists the notifications that a device should have pending at `now`, soonest first. One whose
 * `fireAt` has just passed stays listed while its work is not done, since it may not have been
 * delivered yet: keep it, but do not schedule it again.
 */
export function listNotifications(recordSet, { now, entitlement }) {
  const businessDate = getBusinessDate(now, getKitchen(recordSet));
  const taskStatuses = getCleaningTaskStatuses(recordSet, businessDate);
  const earliestFireAt = addMinutes(now, -DELIVERY_DELAY_MINUTES);

  function isListed({ type, fireAt }) {
    const { canWrite } = PLAN_FEATURES[getEffectivePlan(entitlement, fireAt)];
    return fireAt > earliestFireAt && (canWrite || type === 'recheck');
  }

  const notifications = listRecheckNotifications(recordSet, now).filter(isListed);
  for (const date of listDates(businessDate, addDays(businessDate, LOOKAHEAD_DAY_COUNT))) {
    const dayNotifications = listDayNotifications(recordSet, date, { now, taskStatuses });
    notifications.push(...dayNotifications.filter(isListed));
    if (notifications.length >= MAX_NOTIFICATION_COUNT) break;
  }
  return notifications
    .sort((first, second) => compareValues(first.fireAt, second.fireAt))
    .slice(0, MAX_NOTIFICATION_COUNT);
}
