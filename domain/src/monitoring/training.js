import { countDaysBetween } from '../time/calendar.js';

const EXPIRY_WARNING_DAY_COUNT = 30;

/** Returns 'valid', 'expiring_soon', 'expired' or 'no_expiry'. `expiresOn` is the last valid day. */
export function getTrainingStatus({ expiresOn }, businessDate) {
  if (!expiresOn) return 'no_expiry';
  const remainingDayCount = countDaysBetween(businessDate, expiresOn);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'expiring_soon' : 'valid';
}
