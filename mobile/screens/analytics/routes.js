export const ANALYTICS_SCREENS = {};
