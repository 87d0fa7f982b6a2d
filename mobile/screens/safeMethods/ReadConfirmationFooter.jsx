import { buildReadConfirmationFields, getNextUnreadMethod } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasElapsed } from '@/hooks/useHasElapsed';

function ConfirmButton({ method }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const recordWriter = useRecordWriter();
  // The second tap of a double tap that opened `method` must not confirm it.
  const isEnabled = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);

  const [confirmRead, isSaving] = useAsyncAction(async () => {
    await recordWriter.createRecord('readConfirmations', buildReadConfirmationFields(method));
    haptics.playFeedback('success');
  });

  return (
    <ActionButton
      icon="check"
      label={t('safeMethods.confirmRead')}
      isDisabled={!isEnabled}
      isLoading={isSaving}
      onPress={confirmRead}
    />
  );
}

/** `confirmation` is the active staff member's current one for `method`, or null. */
export function ReadConfirmationFooter({ method, confirmation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordSet = useRecordSet();
  const { canWrite } = usePlan().features;
  const { formatText, formatTimestamp } = useFormatters();

  if (!confirmation && !canWrite) return <ReadOnlyNotice />;
  if (!confirmation) return <ConfirmButton key={method.version} method={method} />;

  const nextMethod = getNextUnreadMethod(recordSet, confirmation.staffId, method.id);
  // The notice takes the confirm button's position, so a double tap does not skip ahead.
  // `setParams` keeps one stack entry, so Back returns to the screen that opened the first method.
  return (
    <>
      {nextMethod && (
        <ActionButton
          label={t('safeMethods.next', { title: formatText(nextMethod, 'title') })}
          onPress={() => navigation.setParams({ methodId: nextMethod.id })}
        />
      )}
      <Notice
        tone="success"
        icon="check-circle"
        title={nextMethod ? null : t('safeMethods.upToDate')}
        message={t('safeMethods.readAt', { time: formatTimestamp(confirmation.confirmedAt) })}
      />
    </>
  );
}
