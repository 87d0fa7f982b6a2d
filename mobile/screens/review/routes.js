export const REVIEW_SCREENS = {};
