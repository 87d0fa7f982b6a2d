import { PIN_LENGTH } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Keypad } from '@/components/inputs/Keypad';
import { RADIUS, SPACING, TEXT_STYLES } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

/** Dots, a translated `error` and a keypad for a PIN. `value` is the digits typed so far. */
export function PinPad({ value, onChange, error, isDisabled }) {
  const { t } = useTranslation();
  const { primary } = useColors();
  // While `isDisabled`, `error` is a countdown, which must not be spoken every second.
  useVoiceOverAnnouncement(isDisabled ? null : error);

  function handleKeyPress(key) {
    if (key === 'delete') onChange(value.slice(0, -1));
    else if (value.length < PIN_LENGTH) onChange(value + key);
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        aria-label={t('common.keypad.pinProgress', { typed: value.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: primary },
              index < value.length && { backgroundColor: primary },
            ]}
          />
        ))}
      </View>
      <AppText
        aria-live={isDisabled ? undefined : 'polite'}
        variant="label"
        color="error"
        align="center"
        style={styles.error}
      >
        {error}
      </AppText>
      <Keypad
        rightKey={{ value: 'delete', icon: 'backspace-outline', label: t('common.keypad.delete') }}
        onKeyPress={handleKeyPress}
        isDisabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: SPACING.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.sm },
  dot: { width: 18, height: 18, borderWidth: 2, borderRadius: RADIUS.pill },
  error: { minHeight: TEXT_STYLES.label.lineHeight },
});
