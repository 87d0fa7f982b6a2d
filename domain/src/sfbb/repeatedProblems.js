// A problem is `{ type, key, count, name?, translations? }`. It is plain data, so that a signed
// review stores it and displays it without loading the period's days.
//
//   type                   key                       name
//   'equipment_flag'       equipment id              equipment name
//   'log_flag'             'delivery' or 'cooling'
//   'diary_note'           id of the first note      its text
//   'not_applicable_item'  check item id             the signed label
//   'missed_signoff'       'opening' or 'closing'
//   'missed_temperature'   equipment id              equipment name
//   'missed_cleaning'      task id                   task name
//   'unsigned_diary'       'diary'

import { getCleaningSummary } from '../cleaning/summary.js';
import { groupBy } from '../collections.js';
import { getPeriodFlags } from '../flags.js';
import { getTemperatureSummary } from '../monitoring/temperatureSummary.js';
import { getRecord } from '../records/queries.js';
import { normalizeText } from '../text.js';
import { buildBilingualFields, getBilingualText } from '../translations.js';
import { getDiarySummary } from './diary.js';
import { getSignoffSummary } from './signoffs.js';

const MIN_REPEAT_COUNT = 3;
const TRAILING_PUNCTUATION = /[ .!]+$/;

function buildNameFields(payload = {}, field = 'name') {
  return buildBilingualFields({ name: getBilingualText(payload, field, 'en') });
}

function listFlagProblems(recordSet, period) {
  const flags = getPeriodFlags(recordSet, period).filter(({ state }) => state !== 'withdrawn');
  const flagsByKey = groupBy(flags, ({ record, logType }) => record.equipmentId ?? logType);
  return [...flagsByKey].map(([key, group]) => {
    const count = group.length;
    if (group[0].logType !== 'temperature') return { type: 'log_flag', key, count };
    const equipment = getRecord(recordSet, 'equipment', key);
    return { type: 'equipment_flag', key, count, ...buildNameFields(equipment) };
  });
}

function listDiaryProblems(recordSet, period) {
  const { entriesByType, unsignedDates } = getDiarySummary(recordSet, period);
  const notesByText = groupBy(entriesByType.note, ({ details }) =>
    normalizeText(details.description).replace(TRAILING_PUNCTUATION, ''),
  );
  const noteProblems = [...notesByText.values()].map((notes) => ({
    type: 'diary_note',
    key: notes[0].id,
    count: notes.length,
    ...buildNameFields(notes[0].details, 'description'),
  }));
  return [...noteProblems, { type: 'unsigned_diary', key: 'diary', count: unsignedDates.length }];
}

function listSignoffProblems(recordSet, period) {
  const { signoffs, phases } = getSignoffSummary(recordSet, period);
  const notApplicableResults = signoffs.flatMap(({ businessDate, itemResults }) =>
    itemResults.filter(({ done }) => !done).map((result) => ({ ...result, businessDate })),
  );
  const resultsByItemId = groupBy(notApplicableResults, ({ itemId }) => itemId);
  const itemProblems = [...resultsByItemId].map(([itemId, results]) => ({
    type: 'not_applicable_item',
    key: itemId,
    // Two offline devices can sign the same phase on one day.
    count: new Set(results.map(({ businessDate }) => businessDate)).size,
    ...buildNameFields(results.at(-1), 'label'),
  }));
  const phaseProblems = phases.map(({ phase, dueCount, signedCount }) => ({
    type: 'missed_signoff',
    key: phase,
    count: dueCount - signedCount,
  }));
  return [...itemProblems, ...phaseProblems];
}

function listTemperatureProblems(recordSet, period) {
  const { byEquipment } = getTemperatureSummary(recordSet, period);
  return byEquipment.map(({ equipment, missedCheckCount }) => ({
    type: 'missed_temperature',
    key: equipment.id,
    count: missedCheckCount,
    ...buildNameFields(equipment),
  }));
}

function listCleaningProblems(recordSet, period) {
  return getCleaningSummary(recordSet, period).tasks.map(({ task, notDoneCount }) => ({
    type: 'missed_cleaning',
    key: task.id,
    count: notDoneCount,
    ...buildNameFields(task),
  }));
}

/** Lists the problems seen at least 3 times in `{ fromDate, toDate, now }`, flags first. */
export function getRepeatedProblems(recordSet, period) {
  return [
    ...listFlagProblems(recordSet, period),
    ...listDiaryProblems(recordSet, period),
    ...listSignoffProblems(recordSet, period),
    ...listTemperatureProblems(recordSet, period),
    ...listCleaningProblems(recordSet, period),
  ].filter(({ count }) => count >= MIN_REPEAT_COUNT);
}
