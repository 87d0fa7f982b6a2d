import { getRecords } from './records/queries.js';
import { buildUpdateWrite } from './records/writeBuilders.js';
import { addMonths, countMinutesBetween, MINUTES_PER_DAY } from './time/calendar.js';

export const TRIAL_DAY_COUNT = 30;
export const TRIAL_WARNING_DAY_COUNT = 7;
export const ARCHIVE_MONTH_COUNT = 6;

const PAID_FEATURES = {
  canWrite: true,
  maxStaffCount: Infinity,
  hasProbes: true,
  hasAnalytics: true,
};

export const PLAN_FEATURES = {
  trial: PAID_FEATURES,
  pro: PAID_FEATURES,
  lite: { canWrite: true, maxStaffCount: 1, hasProbes: false, hasAnalytics: false },
  expired: { canWrite: false, maxStaffCount: Infinity, hasProbes: false, hasAnalytics: false },
};

/** A trial expires by the clock, so it also ends on a device that is offline. */
export function getEffectivePlan({ plan, trialEndsAt }, now) {
  return plan === 'trial' && trialEndsAt && now >= trialEndsAt ? 'expired' : plan;
}

/** Rounds up: the last hours of a trial count as one day. */
export function countTrialDaysLeft({ trialEndsAt }, now) {
  return Math.max(0, Math.ceil(countMinutesBetween(now, trialEndsAt) / MINUTES_PER_DAY));
}

/**
 * An expired plan is read-only, except that an open flag can be closed, and that an existing staff
 * record can change, so that a forgotten PIN never locks a kitchen out of its records.
 */
export function isWriteAllowedByPlan(plan, { table, parentIds }) {
  if (PLAN_FEATURES[plan].canWrite) return true;
  if (table === 'staff') return parentIds.length > 0;
  return table === 'correctiveActions' || table === 'coolingCompletions';
}

/** Returns the earliest date that can be browsed on `businessDate`, on every plan. */
export function getArchiveStartDate(businessDate) {
  return addMonths(businessDate, -ARCHIVE_MONTH_COUNT);
}

/** Builds the writes that Lite needs: `active: false` for everyone but the owner, `context.staffId`. */
export function buildStaffDeactivationWrites(context, recordSet) {
  return getRecords(recordSet, 'staff')
    .filter(({ id }) => id !== context.staffId)
    .filter(({ meta }) => meta.heads.some((head) => head.payload.active))
    .map((staffMember) => buildUpdateWrite(context, staffMember, { active: false }));
}
