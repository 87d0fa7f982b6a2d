/** Returns the `StatusBadge` props for `inspection.counts.<key>`, or null when `count` is 0. */
export function createCountBadge(t, key, count, tone = 'warning') {
  return count > 0 ? { label: t(`inspection.counts.${key}`, { count }), tone } : null;
}
