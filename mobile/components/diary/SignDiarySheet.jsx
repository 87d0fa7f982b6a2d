import { getDiaryDay, getDiaryDayFindings, isDiaryEntryLate } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useNow } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useFeedback } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';
import { useFormatters } from '@/hooks/useFormatters';

function DayFindings({ findings }) {
  const { t } = useTranslation();
  if (findings.length === 0) {
    return <IconLine icon="check-circle" tone="success" text={t('checks.diary.complete')} />;
  }
  return (
    <>
      <SectionHeading title={t('checks.diary.incomplete')} />
      {findings.map(({ type, severity, count }) => (
        <IconLine
          key={type}
          icon="alert-circle-outline"
          tone={severity}
          text={t(`checks.findings.${type}`, { count })}
        />
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('checks.diary.incompleteHint')}
      </AppText>
    </>
  );
}

function SignDiaryForm({ businessDate, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatFullTimestamp } = useFormatters();
  const { haptics } = useAdapters();
  const { showMessage } = useFeedback();
  const { features } = usePlan();
  const { name } = useActiveStaff();
  const recordWriter = useRecordWriter();
  const recordSet = useRecordSet();
  const now = useNow();
  const isLate = isDiaryEntryLate(recordSet, { createdAt: now, businessDate });
  const canSign = features.canWrite && getDiaryDay(recordSet, businessDate, now).canSign;

  const form = useForm({
    initialValues: {},
    async onSubmit() {
      await recordWriter.createRecord('diaryEntries', {
        type: 'signature',
        details: {},
        businessDate,
      });
      haptics.playFeedback('success');
      showMessage(t('checks.diary.signed'));
      onClose();
    },
  });

  return (
    <SheetContent
      icon="draw-pen"
      title={t(isLate ? 'checks.diary.signPast' : 'checks.diary.signToday')}
      subtitle={formatDate(businessDate, 'long')}
      footer={
        <ActionButton
          label={t('checks.diary.sign', { name })}
          isDisabled={!canSign}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {canSign ? (
        <>
          {isLate && (
            <Notice
              tone="warning"
              icon="clock-alert-outline"
              title={t('checks.diary.lateTitle')}
              message={t('checks.diary.lateMessage', { time: formatFullTimestamp(now) })}
            />
          )}
          <Notice message={t('checks.diary.statement')} />
          <DayFindings findings={getDiaryDayFindings(recordSet, businessDate, now)} />
        </>
      ) : (
        <Notice
          tone="neutral"
          message={t(features.canWrite ? 'checks.diary.unavailable' : 'common.readOnly')}
        />
      )}
    </SheetContent>
  );
}

/** Signs `businessDate`, which must be loaded. Calls `onClose` after signing and on dismissal. */
export function SignDiarySheet({ businessDate, onClose }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <SignDiaryForm businessDate={businessDate} onClose={onClose} />
    </BottomSheet>
  );
}
