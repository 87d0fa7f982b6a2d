export const FLAGS_SCREENS = {};
