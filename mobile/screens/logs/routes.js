export const LOGS_SCREENS = {};
