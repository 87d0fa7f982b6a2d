export const ALLERGENS_SCREENS = {};
