export const REVIEW_ICON = 'clipboard-text-clock-outline';
export const REVIEW_STATUS_TONES = { upcoming: 'primary', due: 'warning', overdue: 'error' };
