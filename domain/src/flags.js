// A flag is never stored. It is derived from a record and that record's corrective actions:
//   { id, logType, record, businessDate, raisedAt, actions, state, resolvedAt }
// `logType` is 'temperature', 'delivery' or 'cooling'.
// `state` is 'needs_action', 'awaiting_recheck', 'resolved' or 'withdrawn'.

import { compareValues } from './collections.js';
import {
  getCoolingCompletion,
  getCoolingDeadline,
  isCoolingFailed,
  isDeliveryTooWarm,
} from './logEntries.js';
import { findRecheckReading } from './records/links.js';
import {
  getAllDayRecords,
  getAllLinkedRecords,
  getLinkedRecords,
  getLoadedDates,
  getRecord,
} from './records/queries.js';
import { getRecordHistory } from './records/versions.js';
import { isTemperatureInRange } from './temperature.js';
import { listDates } from './time/calendar.js';

const FAILURE_PREDICATES = {
  temperature: ({ inRange }) => !inRange,
  delivery: ({ details }) => isDeliveryTooWarm(details),
};

function hasEverFailed(record, isFailure) {
  const { versions, corrections } = record.meta;
  if (versions.length === 1 && corrections.length === 0) return isFailure(record);
  return getRecordHistory(record).some(({ payload }) => isFailure(payload));
}

function getValueBreach(record, logType) {
  const isFailure = FAILURE_PREDICATES[logType];
  if (!hasEverFailed(record, isFailure)) return null;
  return { logType, raisedAt: record.meta.timestamp, isCurrent: isFailure(record) };
}

/** Finds a deadline that had passed when the unfinished `entry` was changed or voided. */
function findReplacedDeadline(entry, completion) {
  const history = getRecordHistory(entry);
  for (const [index, change] of history.slice(1).entries()) {
    const { details, voided } = history[index].payload;
    const deadline = getCoolingDeadline(details);
    const wasUnfinished = !completion || completion.createdAt > change.createdAt;
    if (!voided && wasUnfinished && change.createdAt > deadline) return deadline;
  }
  return null;
}

function getCoolingBreach(recordSet, entry, now) {
  const deadline = getCoolingDeadline(entry.details);
  const completion = getCoolingCompletion(recordSet, entry);
  const isOverdue = !entry.voided && now > deadline;
  const isCurrent = completion ? isCoolingFailed(entry.details, completion) : isOverdue;
  const replacedDeadline = findReplacedDeadline(entry, completion);

  const failedCompletion = getAllLinkedRecords(recordSet, 'coolingCompletions', entry).find(
    (candidate) =>
      hasEverFailed(entry, ({ details }) =>
        hasEverFailed(candidate, (payload) => isCoolingFailed(details, payload)),
      ),
  );
  // An action shows that the time limit raised a flag, even if an earlier end was entered later.
  const hasAction = getLinkedRecords(recordSet, 'correctiveActions', entry).length > 0;
  if (!isCurrent && !failedCompletion && !hasAction && !replacedDeadline) return null;

  const endedAt = failedCompletion?.endedAt ?? replacedDeadline ?? deadline;
  return { logType: 'cooling', raisedAt: endedAt < deadline ? endedAt : deadline, isCurrent };
}

/** Returns `{ logType, raisedAt, isCurrent }` if any version of `record` broke its limit. */
function getBreach(recordSet, record, now) {
  if (record.meta.table === 'temperatureReadings') return getValueBreach(record, 'temperature');
  if (record.meta.table !== 'logEntries') return null;
  if (record.type === 'delivery') return getValueBreach(record, 'delivery');
  return record.type === 'cooling' ? getCoolingBreach(recordSet, record, now) : null;
}

/** True when `action` closes the flag of `record`. Only a reading needs a re-check. */
export function isResolvingAction(recordSet, record, { recheckValueC, recheckImpossible }) {
  if (record.meta.table !== 'temperatureReadings') return true;
  if (typeof recheckValueC !== 'number') return Boolean(recheckImpossible);
  const equipment = getRecord(recordSet, 'equipment', record.equipmentId);
  return Boolean(equipment) && isTemperatureInRange(equipment.kind, recheckValueC);
}

/** A re-check that is a routine reading follows it: it takes its current value, and is void with it. */
function getFlagActions(recordSet, record) {
  return getLinkedRecords(recordSet, 'correctiveActions', record).flatMap((action) => {
    const reading = findRecheckReading(recordSet, action);
    if (!reading) return action;
    return reading.voided ? [] : { ...action, recheckValueC: reading.valueC };
  });
}

function getFlagState({ isWithdrawn, resolvingAction, actions }) {
  if (isWithdrawn) return 'withdrawn';
  if (resolvingAction) return 'resolved';
  return actions.length > 0 ? 'awaiting_recheck' : 'needs_action';
}

/** Returns the flag of `record`, or null if it never had one. */
export function getFlag(recordSet, record, now) {
  const breach = getBreach(recordSet, record, now);
  if (!breach) return null;

  const actions = getFlagActions(recordSet, record);
  const resolvingAction = actions.find((action) => isResolvingAction(recordSet, record, action));
  const isWithdrawn = record.voided || !breach.isCurrent;
  const state = getFlagState({ isWithdrawn, resolvingAction, actions });
  return {
    id: record.id,
    logType: breach.logType,
    record,
    businessDate: record.businessDate,
    raisedAt: breach.raisedAt,
    actions,
    state,
    resolvedAt: state === 'resolved' ? resolvingAction.createdAt : null,
  };
}

/** Returns the last state of a flagged reading or delivery that broke its limit, even if withdrawn. */
export function getFlaggedPayload({ logType, record }) {
  const isFailure = FAILURE_PREDICATES[logType];
  return getRecordHistory(record).findLast(({ payload }) => isFailure(payload)).payload;
}

export function isFlagOpen({ state }) {
  return state === 'needs_action' || state === 'awaiting_recheck';
}

/** Returns the first of `openFlags` that needs an action, else the first, or undefined. */
export function findUrgentFlag(openFlags) {
  return openFlags.find(({ state }) => state === 'needs_action') ?? openFlags[0];
}

/** Lists the flags of `businessDate` in every state, oldest first. */
export function getDayFlags(recordSet, businessDate, now) {
  return ['temperatureReadings', 'logEntries']
    .flatMap((table) => getAllDayRecords(recordSet, table, businessDate))
    .map((record) => getFlag(recordSet, record, now))
    .filter(Boolean)
    .sort((first, second) => compareValues(first.raisedAt, second.raisedAt));
}

export function getPeriodFlags(recordSet, { fromDate, toDate, now }) {
  return listDates(fromDate, toDate).flatMap((date) => getDayFlags(recordSet, date, now));
}

/** Lists the open flags of every loaded day, oldest first. */
export function getOpenFlags(recordSet, now) {
  return getLoadedDates(recordSet)
    .flatMap((date) => getDayFlags(recordSet, date, now))
    .filter(isFlagOpen);
}
