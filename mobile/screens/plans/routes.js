export const PLANS_SCREENS = {};
