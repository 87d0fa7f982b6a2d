import { PIN_LENGTH } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PinPad } from '@/components/inputs/PinPad';
import { SPACING } from '@/constants/sizes';
import { useAdapters } from '@/hooks/store/useServices';

const INITIAL_STATE = { firstPin: null, digits: '', error: null };

/**
 * Calls `onComplete(pin)` once the same PIN is typed twice, then resets. A mismatch, or a translated
 * message from `getPinError(pin)`, is shown and restarts the entry.
 */
export function NewPinPad({ onComplete, getPinError }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [{ firstPin, digits, error }, setState] = useState(INITIAL_STATE);

  function getEntryError(pin) {
    if (firstPin && pin !== firstPin) return t('setup.newPin.mismatch');
    return getPinError?.(pin);
  }

  function submitPin(pin) {
    const entryError = getEntryError(pin);
    if (entryError) {
      haptics.playFeedback('warning');
      setState({ ...INITIAL_STATE, error: entryError });
    } else if (firstPin) {
      setState(INITIAL_STATE);
      onComplete(pin);
    } else {
      setState({ ...INITIAL_STATE, firstPin: pin });
    }
  }

  function handleChange(nextDigits) {
    if (nextDigits.length === PIN_LENGTH) submitPin(nextDigits);
    else setState({ firstPin, digits: nextDigits, error: null });
  }

  return (
    <View style={styles.container}>
      <AppText aria-live="polite" variant="subtitle" align="center">
        {t(firstPin ? 'setup.newPin.repeat' : 'setup.newPin.choose')}
      </AppText>
      <PinPad value={digits} onChange={handleChange} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
