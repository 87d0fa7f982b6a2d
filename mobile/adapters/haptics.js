import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  tap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const haptics = {
  /** Returns at once: a failed vibration must not fail the action that it accompanies. */
  playFeedback(kind) {
    FEEDBACK_PLAYERS[kind]().catch((error) =>
      console.warn(`Haptic feedback "${kind}" failed`, error),
    );
  },
};
