// The outcome of a check is `{ isMissed }`, `{ skipReason, note? }` or
// `{ valueC, source?, note?, followUps? }`.

import { createAction, createEdit, createOwnerCorrection, createRecheck } from './followUps.js';

// Failures and gaps in this many recent days are scripted, so that their counts are exact.
const SCRIPTED_DAY_COUNT = 28;
const FAILURE_PROBABILITY = 0.015;
const GAP_PROBABILITY = 0.01;

const PROFILES_BY_KIND = {
  fridge: { failureRange: [5, 7.8], actionTypes: ['other', 'moved_food'], probeProbability: 0.15 },
  freezer: {
    failureRange: [-17.8, -14],
    actionTypes: ['other', 'moved_food', 'adjusted_thermostat'],
    probeProbability: 0,
  },
  hot_hold: { failureRange: [56, 62.8], actionTypes: ['other'], probeProbability: 0.7 },
};

const NORMAL_RANGES_BY_PRESET_KEY = {
  raw_fridge: [1.2, 3.4],
  salad_fridge: [2.6, 4.7],
  freezer: [-21.4, -18.6],
  chest_freezer: [-23.5, -20.2],
  hot_hold: [67, 78],
  bain_marie: [70, 82],
};

export const OPEN_FLAG_EQUIPMENT_KEY = 'salad_fridge';

export const OPEN_FLAG_OUTCOME = {
  valueC: 7.2,
  followUps: [createAction(3, { actionType: 'moved_food' })],
};

export const FIRST_CHECK_OUTCOMES_BY_DAYS_AGO = {
  2: { raw_fridge: { valueC: 3.2, followUps: [createEdit(2, { valueC: 2.3 })] } },
  3: { bain_marie: { skipReason: 'empty' } },
  4: {
    hot_hold: {
      valueC: 59.4,
      source: 'probe',
      followUps: [createAction(12, { actionType: 'other', recheckValueC: 76.1 })],
    },
  },
  6: { chest_freezer: { isMissed: true } },
  8: {
    salad_fridge: {
      valueC: 6.8,
      followUps: [
        createAction(2, { actionType: 'adjusted_thermostat' }),
        createAction(34, { actionType: 'moved_food', recheckValueC: 5.6 }),
        createRecheck(71, 3.9),
      ],
    },
  },
  11: {
    freezer: {
      valueC: -10.6,
      followUps: [
        createAction(2, { actionType: 'moved_food' }),
        createOwnerCorrection(26, { valueC: -19.6, inRange: true }, 'Typing mistake'),
      ],
    },
  },
  13: { chest_freezer: { skipReason: 'defrosting', note: 'Stock is in the upright freezer.' } },
  15: {
    raw_fridge: {
      valueC: 4.1,
      followUps: [createOwnerCorrection(95, { voided: true }, 'Logged against the wrong item')],
    },
  },
  17: { hot_hold: { isMissed: true }, bain_marie: { isMissed: true } },
  21: {
    salad_fridge: {
      valueC: 5.9,
      note: 'Just restocked.',
      followUps: [createAction(1, { actionType: 'other' }), createRecheck(33, 3.6)],
    },
  },
  24: {
    bain_marie: {
      valueC: 48.5,
      source: 'probe',
      followUps: [createAction(4, { actionType: 'discarded', recheckImpossible: true })],
    },
  },
  47: { bain_marie: { skipReason: 'switched_off' } },
  74: {
    freezer: {
      valueC: -13.2,
      followUps: [
        createAction(3, { actionType: 'moved_food' }),
        createAction(18, { actionType: 'engineer_called' }),
        createRecheck(255, -18.9),
      ],
    },
  },
  103: { chest_freezer: { skipReason: 'defrosting' } },
};

export function getRandomOutcome(random, { kind, presetKey }, { daysAgo }) {
  const { failureRange, actionTypes, probeProbability } = PROFILES_BY_KIND[kind];
  const normalValueC = random.getTemperature(...NORMAL_RANGES_BY_PRESET_KEY[presetKey]);
  const source = random.getBoolean(probeProbability) ? 'probe' : 'manual';
  const normalOutcome = { valueC: normalValueC, source };

  if (daysAgo < SCRIPTED_DAY_COUNT) return normalOutcome;
  if (random.getBoolean(GAP_PROBABILITY)) return { isMissed: true };
  if (!random.getBoolean(FAILURE_PROBABILITY)) return normalOutcome;
  return {
    valueC: random.getTemperature(...failureRange),
    source,
    followUps: [
      createAction(random.getMinutes(1, 8), { actionType: random.selectItem(actionTypes) }),
      createRecheck(random.getMinutes(30, 55), normalValueC),
    ],
  };
}
