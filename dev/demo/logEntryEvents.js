import { isDeliveryTooWarm, KITCHEN_DEFAULTS } from '@apronlog/domain';
import { COOLED_ITEMS, DELIVERIES, PREP_DETAILS, WASTE_DETAILS } from './data/logEntries.js';
import { getRandomStamp } from './days.js';
import { listLogEvents } from './events.js';
import { createAction, createCoolingCompletion, createOwnerCorrection } from './followUps.js';

const REJECTED_DELIVERY_DAYS_AGO = [12, 109];
const FAILED_COOLING_DAYS_AGO = [10, 146];
const DUPLICATE_WASTE_DAYS_AGO = 7;
const DAILY_PROBABILITIES = { prep: 0.6, cooling: 0.45, waste: 0.35 };

function listEntryEvents(random, stamp, { type, details, flagged = false, followUps }) {
  const fields = { type, details, flagged };
  return listLogEvents(random, stamp, { table: 'logEntries', fields, followUps });
}

function listDeliveryEvents(random, day, { supplier, storageType, valueRange, orders }) {
  const valueC = valueRange ? random.getTemperature(...valueRange) : null;
  const flagged = isDeliveryTooWarm({ storageType, valueC });
  const items = random.selectItem(orders);
  return listEntryEvents(random, getRandomStamp(random, day, '10:30', 80), {
    type: 'delivery',
    details: { supplier: supplier.name, items, storageType, valueC, accepted: !flagged },
    flagged,
    followUps: flagged ? [createAction(4, { actionType: 'other' })] : [],
  });
}

function listDayDeliveries({ weekday, daysAgo }) {
  const deliveries = DELIVERIES.filter(({ supplier }) =>
    supplier.deliveryWeekdays.includes(weekday),
  );
  if (!REJECTED_DELIVERY_DAYS_AGO.includes(daysAgo)) return deliveries;
  const [meatDelivery] = DELIVERIES;
  const otherDeliveries = deliveries.filter((delivery) => delivery !== meatDelivery);
  return [...otherDeliveries, { ...meatDelivery, valueRange: [9.5, 11.8] }];
}

function listPrepEvents(random, day) {
  if (!random.getBoolean(DAILY_PROBABILITIES.prep)) return [];
  const entry = { type: 'prep', details: random.selectItem(PREP_DETAILS) };
  return listEntryEvents(random, getRandomStamp(random, day, '11:45', 60), entry);
}

function listCoolingEvents(random, day) {
  const isFailed = FAILED_COOLING_DAYS_AGO.includes(day.daysAgo);
  if (!isFailed && !random.getBoolean(DAILY_PROBABILITIES.cooling)) return [];
  const stamp = getRandomStamp(random, day, '13:30', 90);
  const details = {
    item: random.selectItem(COOLED_ITEMS),
    startedAt: stamp.timestamp,
    startValueC: random.getTemperature(66, 84),
    limitC: KITCHEN_DEFAULTS.coolingLimitC,
    limitMinutes: KITCHEN_DEFAULTS.coolingLimitMinutes,
  };
  const followUps = isFailed
    ? [
        createCoolingCompletion(88, random.getTemperature(14, 21)),
        createAction(91, { actionType: 'discarded' }),
      ]
    : [createCoolingCompletion(random.getMinutes(58, 87), random.getTemperature(4.2, 7.7))];
  return listEntryEvents(random, stamp, { type: 'cooling', details, followUps });
}

function listWasteEvents(random, day) {
  const stamp = getRandomStamp(random, day, '23:00', 20);
  const entry = { type: 'waste', details: random.selectItem(WASTE_DETAILS) };
  if (day.daysAgo === DUPLICATE_WASTE_DAYS_AGO) {
    const followUps = [createOwnerCorrection(22, { voided: true }, 'Logged twice')];
    return [entry, { ...entry, followUps }].flatMap((item) => listEntryEvents(random, stamp, item));
  }
  return random.getBoolean(DAILY_PROBABILITIES.waste) ? listEntryEvents(random, stamp, entry) : [];
}

export function listLogEntryEvents({ random, openDays }) {
  return openDays.flatMap((day) => [
    ...listDayDeliveries(day).flatMap((delivery) => listDeliveryEvents(random, day, delivery)),
    ...listPrepEvents(random, day),
    ...listCoolingEvents(random, day),
    ...listWasteEvents(random, day),
  ]);
}
