/** Returns the `StatusBadge` props for the counts of `useUnsyncedItems`, or null when both are 0. */
export function getSyncBadge(t, { unsyncedCount, failedCount }) {
  if (failedCount > 0) {
    const label = t('sync.failedCount', { count: failedCount });
    return { tone: 'error', icon: 'alert-circle-outline', label };
  }
  if (unsyncedCount === 0) return null;
  const label = t('sync.unsyncedCount', { count: unsyncedCount });
  return { tone: 'warning', icon: 'cloud-off-outline', label };
}
