// An item is equipment or a cleaning task that is not stored yet:
//   { key, presetKey, name, translations, kind | frequency }
// `key` determines its record id. `presetKey` is null for a custom item.

import { DEFAULT_INTERVAL_DAYS } from '../cleaning/intervals.js';
import { DEFAULT_CLEANING_METHOD_KEY } from '../codes.js';
import { buildBilingualFields, getBilingualText } from '../translations.js';
import {
  createUsedNamePredicate,
  getEquipmentSuggestion,
  getMissingTaskSuggestions,
  getTaskSuggestion,
} from './catalogue.js';

/** Returns the first unused value of `createValue('')`, `createValue(' 2')`, `createValue(' 3')`... */
function findUnusedValue(createValue, isUsed) {
  let value = createValue('');
  for (let ordinal = 2; isUsed(value); ordinal += 1) value = createValue(` ${ordinal}`);
  return value;
}

export function createItemKey(baseKey, isKeyUsed) {
  return findUnusedValue((suffix) => baseKey + suffix, isKeyUsed);
}

/** Creates an item per monitored suggestion of `equipmentKeys`. A repeated name gets a number. */
export function createEquipmentItems(equipmentKeys, { existingItems, isKeyUsed }) {
  const items = [];
  for (const { presetKey, kind, name } of equipmentKeys.map(getEquipmentSuggestion)) {
    if (!kind) continue;
    const key = createItemKey(
      presetKey,
      (candidate) => isKeyUsed(candidate) || items.some((item) => item.key === candidate),
    );
    const uniqueName = findUnusedValue(
      (suffix) => ({ en: name.en + suffix, tr: name.tr + suffix }),
      createUsedNamePredicate([...existingItems, ...items]),
    );
    items.push({ key, presetKey, kind, ...buildBilingualFields({ name: uniqueName }) });
  }
  return items;
}

/** Creates an item per suggestion of `taskKeys` that is not among `existingItems`. */
export function createTaskItems(taskKeys, { existingItems, isKeyUsed }) {
  return getMissingTaskSuggestions(taskKeys, existingItems).map(
    ({ presetKey, frequency, name }) => ({
      key: createItemKey(presetKey, isKeyUsed),
      presetKey,
      frequency,
      ...buildBilingualFields({ name }),
    }),
  );
}

/** Returns the `key` and payload fields of an equipment item. */
export function getEquipmentRow(item, language) {
  const { key, presetKey, kind } = item;
  const name = getBilingualText(item, 'name', language);
  return { key, presetKey, kind, ...buildBilingualFields({ name }, language) };
}

/** Returns the `key` and payload fields of a task item, except `firstDueDate`. */
export function getTaskRow(item, language) {
  const { key, presetKey, frequency } = item;
  const {
    intervalDays = DEFAULT_INTERVAL_DAYS[frequency],
    safeMethodKey = DEFAULT_CLEANING_METHOD_KEY,
    method = {},
    precautions = {},
  } = presetKey ? getTaskSuggestion(presetKey) : {};
  const name = getBilingualText(item, 'name', language);
  const textFields = buildBilingualFields({ name, method, precautions }, language);
  return { key, presetKey, frequency, intervalDays, safeMethodKey, ...textFields };
}
