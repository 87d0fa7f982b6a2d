export const TEMPERATURES_SCREENS = {};
