import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';
import { ErrorRevealCountContext } from '@/contexts/FeedbackContext';
import { RevealViewContext } from '@/contexts/LayoutContexts';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { getValidationMessage } from '@/i18n/errorMessages';

/** Wraps an input with its `label`, and its `error` or `hint`. It keeps itself in sight. */
export function FieldFrame({ label, hint, error, errorAlign, isFocused = false, style, children }) {
  const { t } = useTranslation();
  const revealView = useContext(RevealViewContext);
  const errorRevealCount = useContext(ErrorRevealCountContext);
  const viewRef = useRef(null);
  const hasError = Boolean(error);
  const errorMessage = hasError ? getValidationMessage(t, error) : null;

  useVoiceOverAnnouncement(errorMessage);

  useEffect(() => {
    if (hasError) revealView?.(viewRef.current);
  }, [hasError, errorRevealCount, revealView]);

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealView?.(viewRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.frame, style]}>
      {Boolean(label) && <AppText variant="subtitle">{label}</AppText>}
      {children}
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error" align={errorAlign}>
          {errorMessage}
        </AppText>
      )}
      {!hasError && Boolean(hint) && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs + 2 },
});
