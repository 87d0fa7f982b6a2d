export {
  getDayChecks,
  getEquipmentStatuses,
  getTemperatureDayProgress,
  isCheckPending,
} from './checks.js';
export * from './controlPoints.js';
export * from './cooling.js';
export * from './correctiveActions.js';
export * from './dishes.js';
export * from './equipmentHistory.js';
export * from './readings.js';
export {
  CORRECTION_REASON_SUGGESTIONS,
  getActionSuggestions,
  RECHECK_DESCRIPTIONS,
} from './suggestions.js';
export * from './suppliers.js';
export * from './temperatureSummary.js';
export * from './training.js';
export * from './waste.js';
