import { isInRangePrefix, isTemperatureInRange } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '@/components/common/StatusBadge';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { getTemperatureError } from '@/components/inputs/TemperatureField';
import { SPACING } from '@/constants/sizes';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { getVerdictBadge } from '@/screens/temperatures/verdictBadge';

const TYPING_PAUSE_MS = 1500;

function LiveVerdict({ kind, input }) {
  const { t } = useTranslation();
  const hasTypingPaused = useHasElapsed(TYPING_PAUSE_MS);
  const isInRange = isTemperatureInRange(kind, input.valueC);
  const mayBeIncomplete = input.source === 'manual' && isInRangePrefix(kind, input.text);
  if (!isInRange && mayBeIncomplete && !hasTypingPaused) return null;
  return <StatusBadge {...getVerdictBadge(t, kind, isInRange)} />;
}

function getInputError(t, { text, isSubmitted, probeReading }) {
  if (probeReading.error) return getErrorMessage(t, probeReading.error);
  return getTemperatureError(text, { isOptional: !isSubmitted });
}

/** Shows the probe's progress, the error or the verdict of `input` (from `useReadingInput`). */
export function ReadingStatus({ kind, input }) {
  const { t } = useTranslation();
  const error = getInputError(t, input);

  if (input.probeReading.isReading) {
    return <StatusBadge tone="primary" icon="bluetooth-connect" label={t('probe.reading')} />;
  }
  if (error) return <FieldFrame error={error} errorAlign="center" style={styles.error} />;
  if (input.errorCode) return null;
  return (
    <>
      <LiveVerdict key={input.text} kind={kind} input={input} />
      {input.source === 'probe' && (
        <StatusBadge tone="primary" icon="bluetooth" label={t('probe.source')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
