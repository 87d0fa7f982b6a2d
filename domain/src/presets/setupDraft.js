// A draft is the immutable, JSON-serializable state of Setup. It never holds the PIN:
//   { type, name, ownerName, openWeekdays, openingTime, closingTime, equipment, tasks }
// `listName` is 'equipment' or 'tasks'. A removed item stays in its list with `removed: true`, so
// that restoring it keeps its index and name.

import { isEqualJson } from '../collections.js';
import { getLocalizedText } from '../translations.js';
import { KITCHEN_PRESETS } from './data/kitchenPresets.js';
import { createEquipmentItems, createItemKey, createTaskItems } from './items.js';

/** Lists the items that are not removed. Read a name with `getLocalizedText`. */
export function getDraftItems(draft, listName) {
  return draft[listName].filter(({ removed }) => !removed);
}

function getListUsage(draft, listName) {
  return {
    existingItems: getDraftItems(draft, listName),
    isKeyUsed: (key) => draft[listName].some((item) => item.key === key),
  };
}

/** Adds catalogue items. An appliance adds nothing itself: pass the chosen `taskKeys` with it. */
export function addDraftSuggestions(draft, { equipmentKeys = [], taskKeys = [] }) {
  // A removed task is replaced, so that restoring it cannot produce a duplicate.
  const tasks = draft.tasks.filter((task) => !(task.removed && taskKeys.includes(task.presetKey)));
  const newEquipment = createEquipmentItems(equipmentKeys, getListUsage(draft, 'equipment'));
  const newTasks = createTaskItems(taskKeys, getListUsage({ ...draft, tasks }, 'tasks'));
  return {
    ...draft,
    equipment: [...draft.equipment, ...newEquipment],
    tasks: [...tasks, ...newTasks],
  };
}

function applyPreset(draft, type) {
  const { equipmentKeys, taskKeys, ...openingFields } = KITCHEN_PRESETS[type];
  return addDraftSuggestions({ ...draft, ...openingFields, type }, { equipmentKeys, taskKeys });
}

export function createSetupDraft(type) {
  return applyPreset({ name: '', ownerName: '', equipment: [], tasks: [] }, type);
}

/** Applies the preset of another `type`, keeping both names and the custom items. */
export function changeDraftType(draft, type) {
  if (type === draft.type) return draft;
  const equipment = draft.equipment.filter(({ presetKey }) => !presetKey);
  const tasks = draft.tasks.filter(({ presetKey }) => !presetKey);
  return applyPreset({ ...draft, equipment, tasks }, type);
}

function getPresetFields(draft) {
  const { openWeekdays, openingTime, closingTime } = draft;
  const items = [...getDraftItems(draft, 'equipment'), ...getDraftItems(draft, 'tasks')];
  const itemNames = items.filter(({ presetKey }) => presetKey).map(({ name }) => name);
  return { openWeekdays, openingTime, closingTime, itemNames };
}

/** True when `draft` has edits that `changeDraftType` would discard. */
export function hasPresetEdits(draft) {
  return !isEqualJson(getPresetFields(draft), getPresetFields(createSetupDraft(draft.type)));
}

/** `fields` is `{ name, kind }` for 'equipment' and `{ name, frequency }` for 'tasks'. */
export function addCustomDraftItem(draft, listName, fields) {
  // The key includes `kind`, which is immutable in a record stored by an earlier attempt.
  const baseKey = `custom_${fields.kind ?? fields.frequency}`;
  const key = createItemKey(baseKey, getListUsage(draft, listName).isKeyUsed);
  const item = { ...fields, key, presetKey: null, name: fields.name.trim(), translations: null };
  return { ...draft, [listName]: [...draft[listName], item] };
}

function updateDraftItem(draft, listName, key, changes) {
  const items = draft[listName].map((item) => (item.key === key ? { ...item, ...changes } : item));
  return { ...draft, [listName]: items };
}

/** A changed `name` replaces both translations; one that is unchanged in `language` keeps them. */
export function renameDraftItem(draft, listName, key, { name, language }) {
  const item = draft[listName].find((candidate) => candidate.key === key);
  if (name.trim() === getLocalizedText(item, 'name', language)) return draft;
  return updateDraftItem(draft, listName, key, { name: name.trim(), translations: null });
}

export function removeDraftItem(draft, listName, key) {
  return updateDraftItem(draft, listName, key, { removed: true });
}

export function restoreDraftItem(draft, listName, key) {
  return updateDraftItem(draft, listName, key, { removed: false });
}
