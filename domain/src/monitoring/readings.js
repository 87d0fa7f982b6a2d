import { getPeriodRecords } from '../records/queries.js';
import { isTemperatureInRange, parseTemperature } from '../temperature.js';
import { addDays } from '../time/calendar.js';

// Outside these ranges a missing sign, point or digit is more likely than a real value.
const PLAUSIBLE_RANGES = {
  fridge: { minC: -5, maxC: 15 },
  freezer: { minC: -35, maxC: 0 },
  hot_hold: { minC: 30, maxC: 100 },
};

// If any further keys can bring a typed value into range, one of these does.
const COMPLETION_SUFFIXES = ['0', '00', '9', '.9'];

const ENGINEER_FAILURE_COUNT = 3;
const ENGINEER_PERIOD_DAY_COUNT = 28;

/** True when `valueC` needs a confirmation before it is saved for an item of `kind`. */
export function isTemperatureImplausible(kind, valueC) {
  const { minC, maxC } = PLAUSIBLE_RANGES[kind];
  return valueC < minC || valueC > maxC;
}

/** True when `text` is the start of a longer in-range value, as '7' is of '72' for a hot-hold. */
export function isInRangePrefix(kind, text) {
  return COMPLETION_SUFFIXES.some((suffix) => {
    const { valueC, errorCode } = parseTemperature(text + suffix);
    return !errorCode && isTemperatureInRange(kind, valueC);
  });
}

/** Rounds to one decimal place, with halves away from zero. Never returns negative zero. */
export function roundProbeValue(valueC) {
  const magnitude = Math.round(Math.abs(valueC) * 10) / 10;
  return valueC < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Builds the `temperatureReadings` fields of a new reading, or the changes of an existing one. */
export function buildReadingFields(equipment, { valueC, source = 'manual', note }) {
  return {
    equipmentId: equipment.id,
    valueC,
    source,
    inRange: isTemperatureInRange(equipment.kind, valueC),
    note: note?.trim() || null,
  };
}

/** True when an item has three out-of-range readings in the 28 days that end on `businessDate`. */
export function shouldSuggestEngineer(recordSet, equipmentId, businessDate) {
  const fromDate = addDays(businessDate, 1 - ENGINEER_PERIOD_DAY_COUNT);
  const failedReadings = getPeriodRecords(recordSet, 'temperatureReadings', {
    fromDate,
    toDate: businessDate,
  }).filter((reading) => reading.equipmentId === equipmentId && !reading.inRange);
  return failedReadings.length >= ENGINEER_FAILURE_COUNT;
}
