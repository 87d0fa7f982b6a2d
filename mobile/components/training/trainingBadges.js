const BADGE_STYLES = {
  valid: { tone: 'success', icon: 'check' },
  no_expiry: { tone: 'success', icon: 'check' },
  expiring_soon: { tone: 'warning', icon: 'clock-outline' },
  expired: { tone: 'error', icon: 'alert-circle-outline' },
  renewed: { tone: 'neutral', icon: 'autorenew' },
};

/** Returns the `StatusBadge` props of an entry from `getTrainingEntries`. */
export function getTrainingBadge(t, { status, isRenewed }) {
  const key = isRenewed ? 'renewed' : status;
  return { ...BADGE_STYLES[key], label: t(`training.statuses.${key}`) };
}

/** Returns `{ tone, label }` for the most urgent of one person's `entries`, or null. */
export function getTrainingWarning(t, entries) {
  const status = ['expired', 'expiring_soon'].find((candidate) =>
    entries.some((entry) => entry.status === candidate && !entry.isRenewed),
  );
  return status
    ? { tone: BADGE_STYLES[status].tone, label: t(`training.warnings.${status}`) }
    : null;
}
