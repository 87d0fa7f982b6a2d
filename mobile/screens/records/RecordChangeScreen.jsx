import { addMinutes, EDIT_WINDOW_MINUTES } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/layout/FormScreen';
import { CorrectionReasonField } from '@/components/records/CorrectionReasonField';
import { getRecordEditor } from '@/components/records/editors';
import { useRecordSet } from '@/hooks/store/useRecords';
import { usePlan } from '@/hooks/store/usePlan';
import { useFormatters } from '@/hooks/useFormatters';
import { RecordBoundary } from '@/screens/records/RecordBoundary';
import { RecordDetail } from '@/screens/records/RecordDetailScreen';
import { RecordSummaryCard } from '@/screens/records/RecordSummaryCard';
import { useActionPrompt } from '@/screens/records/useActionPrompt';
import { useRecordChangeForm } from '@/screens/records/useRecordChangeForm';

function RecordChangeForm({ editor, currentRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const [record] = useState(currentRecord);
  const { promptForAction, actionSheet } = useActionPrompt(record, navigation.goBack);
  const { form, isCorrection } = useRecordChangeForm({
    editor,
    record,
    currentRecord,
    onDone: promptForAction,
  });
  const [wasOpenedAsEdit] = useState(!isCorrection);
  const editDeadline = addMinutes(record.meta.originalVersion.createdAt, EDIT_WINDOW_MINUTES);

  return (
    <FormScreen
      title={t(isCorrection ? 'records.change.correct' : 'records.change.edit')}
      submitLabel={t(isCorrection ? 'records.change.saveCorrection' : 'common.save')}
      form={form}
    >
      <RecordSummaryCard record={currentRecord} />
      <editor.Fields form={form} record={record} />
      {isCorrection && wasOpenedAsEdit && (
        <Notice
          tone="warning"
          icon="timer-off-outline"
          message={t('records.change.windowEndedNotice')}
        />
      )}
      {isCorrection ? (
        <CorrectionReasonField
          changeType="value"
          hint={t('records.change.correctionNotice')}
          {...form.getFieldProps('correctionReason')}
        />
      ) : (
        <Notice
          icon="timer-outline"
          message={t('records.change.editNotice', { time: formatTime(editDeadline) })}
        />
      )}
      {actionSheet}
    </FormScreen>
  );
}

function RecordChange({ record }) {
  const { features } = usePlan();
  const recordSet = useRecordSet();
  // Decided once, so that a sync never replaces a half-filled form.
  const [editor] = useState(
    () => features.canWrite && !record.voided && getRecordEditor(recordSet, record),
  );
  if (!editor) return <RecordDetail record={record} />;
  return <RecordChangeForm editor={editor} currentRecord={record} />;
}

export function RecordChangeScreen({ route }) {
  return <RecordBoundary reference={route.params} Content={RecordChange} />;
}
