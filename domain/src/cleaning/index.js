export { getCleaningTaskHistory, getCleaningWeekGrid } from './history.js';
export { getStaffInitials } from './initials.js';
export { DEFAULT_INTERVAL_DAYS } from './intervals.js';
export { getCleaningStatus } from './status.js';
export { getCleaningDayProgress, getCleaningSummary } from './summary.js';
export { getCleaningTaskStatuses } from './taskStatuses.js';
export { getCleaningTimelines } from './timeline.js';
