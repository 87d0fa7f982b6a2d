import { findSafeMethodByKey } from '@apronlog/domain';
import {
  EXTRA_CHECKS,
  NOTES_BY_DAYS_AGO,
  PROVE_IT_CHECKS,
  PROVE_IT_WEEKDAYS,
} from './data/diary.js';
import { getOwnerStamp, getRandomStamp } from './days.js';
import { createRecordEvent } from './events.js';

const EXTRA_CHECK_WEEKDAY = 1;
const PROBE_CHECK_INTERVAL_WEEKS = 3;

function createEntryEvent(stamp, type, details) {
  return createRecordEvent(stamp, 'diaryEntries', { type, details });
}

function createOwnerEntryEvent(random, day, type, details) {
  return createEntryEvent(getOwnerStamp(day, '16:45', random.getMinutes(0, 70)), type, details);
}

function createProveItEvent({ random, setupRecordSet }, day) {
  const { methodKey, valueRange, ...details } = random.selectItem(PROVE_IT_CHECKS);
  return createEntryEvent(getRandomStamp(random, day, '17:30', 150), 'prove_it', {
    ...details,
    methodId: findSafeMethodByKey(setupRecordSet, methodKey).id,
    valueC: random.getTemperature(...valueRange),
  });
}

function createProbeCheckEvent(random, day) {
  return createOwnerEntryEvent(random, day, 'probe_check', {
    icedValueC: random.getTemperature(-0.5, 0.7),
    boilingValueC: random.getTemperature(99.2, 100.5),
  });
}

export function listDiaryEvents(simulation) {
  const { random, openDays } = simulation;
  const noteDays = openDays.filter(({ daysAgo }) => NOTES_BY_DAYS_AGO[daysAgo]);
  const proveItDays = openDays.filter(({ weekday }) => PROVE_IT_WEEKDAYS.includes(weekday));
  const extraCheckDays = openDays.filter(({ weekday }) => weekday === EXTRA_CHECK_WEEKDAY);
  const probeCheckDays = extraCheckDays.filter(
    (_, index) => index % PROBE_CHECK_INTERVAL_WEEKS === 0,
  );
  return [
    ...noteDays.map((day) =>
      createOwnerEntryEvent(random, day, 'note', NOTES_BY_DAYS_AGO[day.daysAgo]),
    ),
    ...proveItDays.map((day) => createProveItEvent(simulation, day)),
    ...extraCheckDays.map((day, index) =>
      createOwnerEntryEvent(random, day, 'extra_check', EXTRA_CHECKS[index % EXTRA_CHECKS.length]),
    ),
    ...probeCheckDays.map((day) => createProbeCheckEvent(random, day)),
  ];
}
