export const PROBE_SCREENS = {};
