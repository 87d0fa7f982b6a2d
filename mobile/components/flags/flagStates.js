export const FLAG_STATE_STYLES = {
  needs_action: { tone: 'error', icon: 'alert-circle-outline' },
  awaiting_recheck: { tone: 'warning', icon: 'clock-outline' },
  resolved: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
};

/** Returns the `StatusBadge` props of a flag's `state`. */
export function getFlagBadge(t, { state }) {
  return { ...FLAG_STATE_STYLES[state], label: t(`flags.states.${state}`) };
}
