import { getConfigurationOnDate, getKitchen, getKitchenOnDate } from '../kitchen.js';
import { getBusinessDayRange, getBusinessTimestamp } from '../time/businessDate.js';
import { getWeekday } from '../time/calendar.js';

/**
 * Returns the ISO timestamps `{ opening, cleaning, closing }` at which that work is due on
 * `businessDate`: by that weekday's reminders, else by the kitchen's hours.
 */
export function getDueTimes(recordSet, businessDate) {
  const kitchen = getKitchenOnDate(recordSet, businessDate) ?? getKitchen(recordSet);
  const reminders = getConfigurationOnDate(recordSet, 'reminders', businessDate).filter(
    ({ weekdays }) => weekdays.includes(getWeekday(businessDate)),
  );

  function getTimestamp(timeOfDay) {
    return getBusinessTimestamp(businessDate, timeOfDay, kitchen);
  }

  function listReminderTimes(expectedTarget) {
    return reminders
      .filter(({ target }) => target === expectedTarget)
      .map(({ timeOfDay }) => getTimestamp(timeOfDay))
      .sort();
  }

  const opening = listReminderTimes('opening')[0] ?? getTimestamp(kitchen.openingTime);
  const scheduledClosing = listReminderTimes('closing').at(-1) ?? getTimestamp(kitchen.closingTime);
  // The closing time of a 24-hour kitchen equals its opening time, and means the end of the day.
  const closing =
    scheduledClosing > opening
      ? scheduledClosing
      : getBusinessDayRange(businessDate, kitchen).endsAt;
  return { opening, cleaning: listReminderTimes('cleaning')[0] ?? closing, closing };
}
