export {
  getDayChecks,
  getEquipmentStatuses,
  getTemperatureDayProgress,
  isCheckPending,
} from './checks.js';
export * from './temperatureSummary.js';
export * from './training.js';
