const BADGE_STYLES = {
  read: { tone: 'success', icon: 'check' },
  unread: { tone: 'warning' },
  changed: { tone: 'warning', icon: 'update' },
  not_relevant: { tone: 'neutral' },
};

/** Returns the `StatusBadge` props of one read `status`. */
export function getReadBadge(t, status) {
  return { ...BADGE_STYLES[status], label: t(`safeMethods.statuses.${status}`) };
}

/** Returns the `StatusBadge` props of a section's counts, or null when it has nothing to read. */
export function getSectionBadge(t, { relevantCount, unreadCount, changedCount }) {
  const count = unreadCount + changedCount;
  if (count === 0) return relevantCount > 0 ? getReadBadge(t, 'read') : null;
  const key = unreadCount > 0 ? 'safeMethods.unreadCount' : 'safeMethods.changedCount';
  return { tone: 'warning', label: t(key, { count }) };
}
