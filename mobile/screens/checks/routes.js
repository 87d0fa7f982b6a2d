export const CHECKS_SCREENS = {};
