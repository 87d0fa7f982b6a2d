export const CLEANING_SCREENS = {};
