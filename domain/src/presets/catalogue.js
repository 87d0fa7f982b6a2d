// `existingTasks` and `existingItems` are records or Setup draft items: both have `presetKey`,
// `name` and `translations`.

import { DEFAULT_INTERVAL_DAYS } from '../cleaning/intervals.js';
import { getRecords } from '../records/queries.js';
import { LANGUAGES, matchesSearch, normalizeText } from '../text.js';
import { getLocalizedText } from '../translations.js';
import { APPLIANCES } from './data/appliances.js';
import { DAILY_EQUIPMENT_TASKS } from './data/dailyEquipmentTasks.js';
import { DAILY_TASKS } from './data/dailyTasks.js';
import { DEEP_TASKS } from './data/deepTasks.js';
import { KITCHEN_PRESETS } from './data/kitchenPresets.js';
import { MONITORED_EQUIPMENT } from './data/monitoredEquipment.js';
import { WEEKLY_TASKS } from './data/weeklyTasks.js';

// A name such as "Süt dolabı" or "Bain-marie" does not contain the word for its kind.
const KIND_SEARCH_TERMS = {
  fridge: 'fridge chiller refrigerator buzdolabı soğutucu dolap',
  freezer: 'freezer derin dondurucu',
  hot_hold: 'hot-holding sıcak tutma',
};

function applyFrequency(frequency, tasks) {
  const intervalDays = DEFAULT_INTERVAL_DAYS[frequency];
  return tasks.map((task) => ({ frequency, intervalDays, ...task }));
}

const TASK_SUGGESTIONS = [
  ...applyFrequency('daily', [...DAILY_TASKS, ...DAILY_EQUIPMENT_TASKS]),
  ...applyFrequency('weekly', WEEKLY_TASKS),
  ...applyFrequency('deep', DEEP_TASKS),
];

const EQUIPMENT_SUGGESTIONS = [
  ...MONITORED_EQUIPMENT,
  ...APPLIANCES.map((appliance) => ({ ...appliance, kind: null })),
];

function getSuggestion(suggestions, presetKey) {
  const suggestion = suggestions.find((candidate) => candidate.presetKey === presetKey);
  if (!suggestion) throw new RangeError(`presetKey ${presetKey} is not in the catalogue`);
  return suggestion;
}

export function getEquipmentSuggestion(presetKey) {
  return getSuggestion(EQUIPMENT_SUGGESTIONS, presetKey);
}

export function getTaskSuggestion(presetKey) {
  return getSuggestion(TASK_SUGGESTIONS, presetKey);
}

/** Returns a predicate that is true for a name `{ en?, tr? }` that one of `existingItems` has. */
export function createUsedNamePredicate(existingItems) {
  const usedNames = new Set(
    LANGUAGES.flatMap((language) =>
      existingItems.map((item) => normalizeText(getLocalizedText(item, 'name', language))),
    ),
  );
  return (name) => Object.values(name).some((text) => usedNames.has(normalizeText(text)));
}

function omitExisting(suggestions, existingItems) {
  const usedKeys = new Set(existingItems.map(({ presetKey }) => presetKey));
  const isNameUsed = createUsedNamePredicate(existingItems);
  return suggestions.filter(({ presetKey, name }) => !usedKeys.has(presetKey) && !isNameUsed(name));
}

/** Lists the matching `{ presetKey, kind, name, taskKeys }`. `kind` is null for an appliance. */
export function searchEquipmentSuggestions(query) {
  return EQUIPMENT_SUGGESTIONS.filter(({ name, kind }) =>
    matchesSearch(`${name.en} ${name.tr} ${KIND_SEARCH_TERMS[kind] ?? ''}`, query),
  );
}

/**
 * Lists the matching `{ presetKey, frequency, intervalDays, name, method, precautions,
 * safeMethodKey }` that are not among `existingTasks`.
 */
export function searchTaskSuggestions(query, existingTasks) {
  return omitExisting(TASK_SUGGESTIONS, existingTasks).filter(({ name }) =>
    matchesSearch(`${name.en} ${name.tr}`, query),
  );
}

/** Lists the suggestions of `taskKeys` that are not among `existingTasks`, each once. */
export function getMissingTaskSuggestions(taskKeys, existingTasks) {
  return omitExisting([...new Set(taskKeys)].map(getTaskSuggestion), existingTasks);
}

/** Returns the `{ equipment, tasks }` suggestions of kitchen `type` that `recordSet` lacks. */
export function getMissingSuggestions(recordSet, type) {
  const { equipmentKeys, taskKeys } = KITCHEN_PRESETS[type];
  const equipment = equipmentKeys.map(getEquipmentSuggestion);
  return {
    equipment: omitExisting(equipment, getRecords(recordSet, 'equipment')),
    tasks: getMissingTaskSuggestions(taskKeys, getRecords(recordSet, 'cleaningTasks')),
  };
}
