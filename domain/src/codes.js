// Enumerated values that are stored in payloads. Stored data depends on each spelling.

export const KITCHEN_TYPES = ['takeaway', 'restaurant', 'cafe', 'food_truck'];
export const STAFF_ROLES = ['manager', 'staff'];
export const CHECK_PHASES = ['opening', 'closing'];
export const CHECK_LINKED_LOGS = ['temperature', 'cleaning', 'prove_it'];
export const CLEANING_FREQUENCIES = ['daily', 'weekly', 'deep'];
// The safe methods that a cleaning task and a check item link to unless they name another.
export const DEFAULT_CLEANING_METHOD_KEY = 'cleaning_effectively';
export const DEFAULT_CHECK_METHOD_KEY = 'opening_closing_checks';
export const REMINDER_TARGETS = ['temperature', 'opening', 'closing', 'cleaning'];
export const SKIP_REASONS = ['empty', 'switched_off', 'defrosting'];
export const LOG_ENTRY_TYPES = ['delivery', 'prep', 'cooling', 'waste'];
export const DELIVERY_STORAGE_TYPES = ['chilled', 'frozen', 'ambient'];
export const CONTACT_TYPES = ['supplier', 'contact'];
export const DIARY_ENTRY_TYPES = ['note', 'extra_check', 'prove_it', 'probe_check', 'signature'];
export const EXTRA_CHECK_TYPES = [
  'deep_clean',
  'maintenance',
  'dishwasher',
  'probe',
  'pests',
  'other',
];
export const ACTION_TYPES = [
  'moved_food',
  'discarded',
  'adjusted_thermostat',
  'engineer_called',
  'other',
];
export const SAFE_METHOD_SECTIONS = [
  'cross_contamination',
  'cleaning',
  'chilling',
  'cooking',
  'management',
];
export const ALLERGENS = [
  'celery',
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'lupin',
  'milk',
  'molluscs',
  'mustard',
  'tree_nuts',
  'peanuts',
  'sesame',
  'soya',
  'sulphites',
];
