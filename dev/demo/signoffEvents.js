import {
  addMinutes,
  buildSignoffFields,
  getCheckItems,
  MINUTES_PER_DAY,
  NOT_APPLICABLE_SUGGESTIONS,
} from '@apronlog/domain';
import { PROVE_IT_WEEKDAYS } from './data/diary.js';
import { getOwnerStamp, getRandomStamp } from './days.js';
import { createRecordEvent } from './events.js';

const [, NOTHING_DUE_REASON] = NOT_APPLICABLE_SUGGESTIONS;
const NOT_APPLICABLE_PROBABILITY = 0.5;
const LATE_CLOSING_WEEKDAYS = [5, 6];
const MISSED_SIGNOFF_DAYS_AGO = { opening: [58, 171], closing: [17, 93, 204] };
const UNSIGNED_DAYS_AGO = [17, 204];
const LATE_SIGNATURE_DAYS_AGO = [5, 23, 44, 66, 93, 118, 152, 187, 230];

function listPhaseEvents({ random, setupRecordSet }, day, phase, stamp) {
  if (MISSED_SIGNOFF_DAYS_AGO[phase].includes(day.daysAgo)) return [];

  function getItemResult({ linkedLog }) {
    const isNotApplicable =
      linkedLog === 'prove_it' &&
      !PROVE_IT_WEEKDAYS.includes(day.weekday) &&
      random.getBoolean(NOT_APPLICABLE_PROBABILITY);
    return isNotApplicable ? { done: false, naReason: NOTHING_DUE_REASON } : { done: true };
  }

  const items = getCheckItems(setupRecordSet, phase);
  const draft = Object.fromEntries(items.map((item) => [item.id, getItemResult(item)]));
  return [createRecordEvent(stamp, 'checkSignoffs', buildSignoffFields(phase, items, draft))];
}

function listSignatureEvents({ random }, day, closingStamp) {
  if (UNSIGNED_DAYS_AGO.includes(day.daysAgo)) return [];
  const stamp = LATE_SIGNATURE_DAYS_AGO.includes(day.daysAgo)
    ? getOwnerStamp(day, '10:15', MINUTES_PER_DAY + random.getMinutes(0, 60))
    : { ...closingStamp, timestamp: addMinutes(closingStamp.timestamp, random.getMinutes(1, 3)) };
  const fields = { type: 'signature', details: {}, businessDate: day.date };
  return [createRecordEvent(stamp, 'diaryEntries', fields)];
}

/** Lists each open day's opening checks, closing checks and diary signature. */
export function listSignoffEvents(simulation) {
  const { random, openDays } = simulation;
  return openDays.flatMap((day) => {
    const closingTime = LATE_CLOSING_WEEKDAYS.includes(day.weekday) ? '00:12' : '23:31';
    const closingStamp = getRandomStamp(random, day, closingTime, 30);
    return [
      ...listPhaseEvents(simulation, day, 'opening', getRandomStamp(random, day, '11:10', 35)),
      ...listPhaseEvents(simulation, day, 'closing', closingStamp),
      ...listSignatureEvents(simulation, day, closingStamp),
    ];
  });
}
