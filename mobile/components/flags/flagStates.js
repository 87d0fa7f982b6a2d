export const FLAG_STATE_STYLES = {
  needs_action: { tone: 'error', icon: 'alert-circle-outline' },
  awaiting_recheck: { tone: 'warning', icon: 'clock-outline' },
  resolved: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
};
