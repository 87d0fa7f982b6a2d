export const EQUIPMENT_SCREENS = {};
