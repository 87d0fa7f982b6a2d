export const DEFAULT_INTERVAL_DAYS = { daily: 1, weekly: 7, deep: 30 };
