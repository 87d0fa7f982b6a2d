import { isInRangePrefix, isTemperatureInRange } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { getErrorMessage, getValidationMessage } from '@/i18n/errorMessages';
import { getTemperatureError } from '@/components/inputs/TemperatureField';
import { useHasElapsed } from '@/screens/temperatures/pass/useHasElapsed';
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

function getInputErrorMessage(t, { text, isSubmitted, probeReading }) {
  if (probeReading.error) return getErrorMessage(t, probeReading.error);
  const error = getTemperatureError(text, { isOptional: !isSubmitted });
  return error && getValidationMessage(t, error);
}

/** Shows the probe's progress, the error or the verdict of `input` (from `useReadingInput`). */
export function ReadingStatus({ kind, input }) {
  const { t } = useTranslation();
  const errorMessage = getInputErrorMessage(t, input);

  if (input.probeReading.isReading) {
    return <StatusBadge tone="primary" icon="bluetooth-connect" label={t('probe.reading')} />;
  }
  if (errorMessage) {
    return (
      <AppText role="alert" variant="caption" color="error" align="center">
        {errorMessage}
      </AppText>
    );
  }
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
