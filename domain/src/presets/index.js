export {
  createUsedNamePredicate,
  getMissingSuggestions,
  getMissingTaskSuggestions,
  searchEquipmentSuggestions,
  searchTaskSuggestions,
} from './catalogue.js';
export {
  getAdjustedDayStartTime,
  getDayStartTimeError,
  getDefaultDayStartTime,
  getDefaultReminders,
} from './openingHours.js';
export { buildDefaultReminderWrites } from './presetWrites.js';
export * from './setupDraft.js';
export { buildSetupWrites } from './setupWrites.js';
export { buildSuggestionWrites } from './suggestionWrites.js';
