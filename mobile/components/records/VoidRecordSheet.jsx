import { buildCorrectionReasonFields } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import {
  CorrectionReasonField,
  getCorrectionReasonError,
} from '@/components/records/CorrectionReasonField';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { describeRecord, getRecordContent } from '@/i18n/records';

function VoidRecordForm({ record, onSaved }) {
  const { t, i18n } = useTranslation();
  const recordWriter = useRecordWriter();
  const { title } = describeRecord(getRecordContent(record), useDescriptionContext());
  const voided = !record.voided;
  const changeType = voided ? 'void' : 'restore';

  const form = useForm({
    initialValues: { reason: '' },
    getErrors: ({ reason }) => ({ reason: getCorrectionReasonError(reason, t) }),
    async onSubmit({ reason }) {
      const reasonFields = buildCorrectionReasonFields(reason, i18n.language);
      onSaved(await recordWriter.correctRecord(record, { voided }, reasonFields));
    },
  });

  return (
    <SheetContent
      title={t(`records.${changeType}.title`)}
      subtitle={title}
      footer={
        <ActionButton
          label={t('records.change.saveCorrection')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <AppText color="secondaryText">{t(`records.${changeType}.message`)}</AppText>
      <CorrectionReasonField changeType={changeType} {...form.getFieldProps('reason')} />
    </SheetContent>
  );
}

/** Saves the correction that voids `record`, or restores it when it is voided. */
export function VoidRecordSheet({ record, onSaved, onDismiss }) {
  return (
    <BottomSheet onDismiss={onDismiss}>
      <VoidRecordForm record={record} onSaved={onSaved} />
    </BottomSheet>
  );
}
