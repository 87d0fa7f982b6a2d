import { canEditLog, getFlag, getRelatedRecords, isCorrectableTable } from '@apronlog/domain';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SectionHeading } from '@/components/common/SectionHeading';
import { FlagRow } from '@/components/flags/FlagRow';
import { Screen } from '@/components/layout/Screen';
import { getRecordEditor } from '@/components/records/editors';
import { LogRecordRow } from '@/components/records/LogRecordRow';
import { RecordFields } from '@/components/records/RecordFields';
import { RecordHistory } from '@/components/records/RecordHistory';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useOpenRecord } from '@/components/records/useOpenRecord';
import { useVoidRecord } from '@/components/records/useVoidRecord';
import { useNow } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useLockState } from '@/hooks/store/useStaff';
import { useFeedback } from '@/hooks/useFeedback';
import { describeRecord, getRecordContent } from '@/i18n/records';
import { ConflictVersions } from '@/screens/records/ConflictVersions';
import { RecordBoundary } from '@/screens/records/RecordBoundary';
import { RecordSummaryCard } from '@/screens/records/RecordSummaryCard';
import { useActionPrompt } from '@/screens/records/useActionPrompt';

export function RecordDetail({ record }) {
  const openChangeForm = useOpenRecord('RecordChange');
  const context = useDescriptionContext();
  const { t, recordSet } = context;
  const { requestConfirmation } = useFeedback();
  const now = useNow();
  const staffId = useLockState((state) => state.activeStaffId);
  const canChange = usePlan().features.canWrite && isCorrectableTable(record.meta.table);
  const flag = getFlag(recordSet, record, now);
  const relatedRecords = getRelatedRecords(recordSet, record);

  const { promptForAction, actionSheet } = useActionPrompt(record);
  const { voidRecord, restoreRecord, voidSheet } = useVoidRecord({
    onSaved({ voided }) {
      if (!voided) promptForAction();
    },
    confirmEdit: () =>
      requestConfirmation({
        title: t('records.void.title'),
        message: t('records.void.message'),
        confirmLabel: t('records.void.confirm'),
        isDestructive: true,
      }),
  });

  const changeButtons = record.voided ? (
    <ActionButton
      variant="outlined"
      icon="restore"
      label={t('records.restore.action')}
      onPress={() => restoreRecord(record)}
    />
  ) : (
    <>
      {getRecordEditor(recordSet, record) && (
        <ActionButton
          label={t(`records.change.${canEditLog(record, { staffId, now }) ? 'edit' : 'correct'}`)}
          onPress={() => openChangeForm(record)}
        />
      )}
      <ActionButton
        variant="text"
        tone="error"
        label={t('records.void.action')}
        onPress={() => voidRecord(record)}
      />
    </>
  );

  return (
    <Screen
      title={describeRecord(getRecordContent(record), context).typeName}
      footer={canChange && changeButtons}
    >
      <RecordSummaryCard record={record} />
      {record.meta.hasConflict && <ConflictVersions record={record} onResolved={promptForAction} />}
      <RecordFields record={record} />
      {flag && (
        <>
          <SectionHeading title={t('records.detail.flag')} />
          <FlagRow flag={flag} />
        </>
      )}
      {relatedRecords.length > 0 && <SectionHeading title={t('records.detail.linkedRecords')} />}
      {relatedRecords.map((relatedRecord) => (
        <LogRecordRow key={relatedRecord.id} record={relatedRecord} showsDate />
      ))}
      <RecordHistory record={record} />
      {voidSheet}
      {actionSheet}
    </Screen>
  );
}

export function RecordDetailScreen({ route }) {
  return <RecordBoundary reference={route.params} Content={RecordDetail} />;
}
