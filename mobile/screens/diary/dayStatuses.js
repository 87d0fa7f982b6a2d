/** The icon and tone of each `getDiaryDayStatus` result that has a mark. */
export const DAY_STATUS_STYLES = {
  signed: { icon: 'check-circle', tone: 'success' },
  unsigned: { icon: 'alert-circle', tone: 'warning' },
  today: { icon: 'circle-outline', tone: 'primary' },
  closed: { icon: 'minus', tone: 'neutral' },
};
