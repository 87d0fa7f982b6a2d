// MaterialCommunityIcons names that more than one feature shows.

export const EQUIPMENT_ICONS = {
  fridge: 'fridge-outline',
  freezer: 'snowflake',
  hot_hold: 'pot-steam-outline',
};
export const CHECK_PHASE_ICONS = { opening: 'weather-sunset-up', closing: 'weather-night' };
export const LOG_ENTRY_ICONS = {
  delivery: 'truck-outline',
  prep: 'knife',
  cooling: 'snowflake-thermometer',
  waste: 'trash-can-outline',
};
