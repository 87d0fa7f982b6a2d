export const RECORDS_SCREENS = {};
