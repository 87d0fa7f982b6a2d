import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { TemperatureDisplay } from '@/components/inputs/TemperatureDisplay';
import { TemperatureKeypad } from '@/components/inputs/TemperatureKeypad';
import { ProbeButton } from '@/components/probe/ProbeButton';
import { usePlausibilityCheck } from '@/components/temperatures/usePlausibilityCheck';
import { SPACING } from '@/constants/sizes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { EntryLayout } from '@/screens/temperatures/pass/EntryLayout';
import { ReadingStatus } from '@/screens/temperatures/pass/ReadingStatus';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useReadingInput } from '@/screens/temperatures/pass/useReadingInput';

/**
 * Owns the typed value, so that a key press renders nothing above it. `check` is from
 * `useEquipmentCheck`, and `children` head the card.
 */
export function ReadingEntry({
  equipment,
  check,
  saveLabel,
  isActive,
  onNotInUse,
  onSkip,
  children,
}) {
  const { t } = useTranslation();
  const confirmPlausible = usePlausibilityCheck();
  const confirmDiscard = useDiscardConfirmation();
  const input = useReadingInput(equipment.kind);
  // The second tap of a double tap lands on the next item's button.
  const isPastDoubleTap = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  const hasInput = input.errorCode !== 'empty' || check.note !== '';

  useDiscardGuard(hasInput, check.hasSaveStarted);

  const [submitReading, isSaving] = useAsyncAction(async () => {
    const { valueC, source, errorCode } = input;
    input.probeReading.cancelRead();
    if (errorCode) {
      if (isPastDoubleTap) input.markSubmitted();
      return;
    }
    if (await confirmPlausible(equipment, valueC)) await check.saveReading({ valueC, source });
    else input.clearText();
  });

  async function skipItem() {
    if (!hasInput || (await confirmDiscard())) onSkip();
  }

  return (
    <EntryLayout
      card={
        <>
          {children}
          <View>
            <TemperatureDisplay
              value={input.text}
              onChange={input.changeText}
              onSubmit={submitReading}
              isActive={isActive && !isSaving}
            />
            <View collapsable={false} aria-live="polite" style={styles.status}>
              <ReadingStatus kind={equipment.kind} input={input} />
            </View>
          </View>
        </>
      }
      actions={
        <>
          <ProbeButton
            equipment={equipment}
            probeReading={input.probeReading}
            style={styles.action}
          />
          <ActionButton
            variant="outlined"
            label={t('temperatures.notInUse')}
            disabled={isSaving}
            onPress={onNotInUse}
            style={styles.action}
          />
          {onSkip && (
            <ActionButton
              variant="outlined"
              label={t('temperatures.pass.skip')}
              disabled={isSaving || !isPastDoubleTap}
              onPress={skipItem}
              style={styles.action}
            />
          )}
        </>
      }
      controls={
        <>
          <TemperatureKeypad value={input.text} onChange={input.changeText} />
          <ActionButton label={saveLabel} onPress={submitReading} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the value does not move when a verdict appears.
  status: {
    minHeight: SPACING.xl + 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  action: { flexGrow: 1, flexShrink: 1, gap: 0, paddingHorizontal: SPACING.xs },
});
