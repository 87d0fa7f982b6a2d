export const SAFE_METHODS_SCREENS = {};
