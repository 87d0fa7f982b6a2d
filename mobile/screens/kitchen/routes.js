export const KITCHEN_SCREENS = {};
