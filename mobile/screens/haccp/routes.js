export const HACCP_SCREENS = {};
