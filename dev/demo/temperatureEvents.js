import { addMinutes, buildReadingFields, getDayChecks, getRecords } from '@apronlog/domain';
import { getDayTimestamp, getShiftStamp } from './days.js';
import { createRecordEvent, listLogEvents } from './events.js';
import {
  FIRST_CHECK_OUTCOMES_BY_DAYS_AGO,
  getRandomOutcome,
  OPEN_FLAG_EQUIPMENT_KEY,
  OPEN_FLAG_OUTCOME,
} from './temperatureOutcomes.js';

const OPEN_FLAG_AGE_MINUTES = 20;
// An in-range reading just before the open flag, or any time after it, would contradict it.
const OPEN_FLAG_MARGIN_MINUTES = 60;

/** Returns a time shortly before `now` during service, otherwise the end of the last service. */
function getOpenFlagStamp({ days, now }) {
  const recentTimestamp = addMinutes(now, -OPEN_FLAG_AGE_MINUTES);
  const day = days.findLast((item) => getDayTimestamp(item, '11:30') <= recentTimestamp);
  const [timestamp] = [recentTimestamp, getDayTimestamp(day, '23:24')].sort();
  return getShiftStamp(day, timestamp);
}

function listOutcomeEvents(random, stamp, equipment, outcome) {
  const { isMissed, skipReason, followUps, ...reading } = outcome;
  if (isMissed) return [];
  if (skipReason) {
    const fields = { equipmentId: equipment.id, reason: skipReason, note: reading.note ?? null };
    return [createRecordEvent(stamp, 'skippedChecks', fields)];
  }
  const fields = buildReadingFields(equipment, reading);
  return listLogEvents(random, stamp, { table: 'temperatureReadings', fields, followUps });
}

/** Lists `{ equipment, stamp, outcome }`. Items that are due together are read in one pass. */
function listPlannedChecks({ random, now, setupRecordSet }, day) {
  const checks = getDayChecks(setupRecordSet, day.date, now);
  const passOffsets = new Map(checks.map(({ dueAt }) => [dueAt, random.getMinutes(-28, 30)]));
  const scriptedOutcomes = FIRST_CHECK_OUTCOMES_BY_DAYS_AGO[day.daysAgo] ?? {};

  return getRecords(setupRecordSet, 'equipment').flatMap((equipment) =>
    checks
      .filter(({ equipmentId }) => equipmentId === equipment.id)
      .map(({ dueAt }, checkIndex) => {
        const offset = passOffsets.get(dueAt) + equipment.sortIndex + random.getMinutes(0, 0.5);
        const scriptedOutcome = checkIndex === 0 ? scriptedOutcomes[equipment.presetKey] : null;
        return {
          equipment,
          stamp: getShiftStamp(day, addMinutes(dueAt, offset)),
          outcome: scriptedOutcome ?? getRandomOutcome(random, equipment, day),
        };
      }),
  );
}

export function listTemperatureEvents(simulation) {
  const { random, openDays, setupRecordSet } = simulation;
  const flaggedCheck = {
    equipment: getRecords(setupRecordSet, 'equipment').find(
      ({ presetKey }) => presetKey === OPEN_FLAG_EQUIPMENT_KEY,
    ),
    stamp: getOpenFlagStamp(simulation),
    outcome: OPEN_FLAG_OUTCOME,
  };
  const cutoffTimestamp = addMinutes(flaggedCheck.stamp.timestamp, -OPEN_FLAG_MARGIN_MINUTES);
  return openDays
    .flatMap((day) => listPlannedChecks(simulation, day))
    .filter(
      ({ equipment, stamp }) =>
        equipment !== flaggedCheck.equipment || stamp.timestamp < cutoffTimestamp,
    )
    .concat(flaggedCheck)
    .flatMap(({ stamp, equipment, outcome }) =>
      listOutcomeEvents(random, stamp, equipment, outcome),
    );
}
