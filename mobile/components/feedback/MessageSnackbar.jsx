import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/sizes';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

const BASE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 3500;
const DURATION_PER_CHARACTER_MS = 50;

export function MessageSnackbar({ text, action, onDismiss }) {
  useVoiceOverAnnouncement(text);
  const durationMs =
    BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS + (action ? ACTION_DURATION_MS : 0);
  return (
    <Snackbar
      visible
      duration={durationMs}
      action={action}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar or a screen's main button.
  wrapper: {
    bottom: CONTROL_HEIGHT + SPACING.lg,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.md },
});
