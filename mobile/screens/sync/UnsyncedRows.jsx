import { getAllRecords, isNewLogWrite } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { SPACING } from '@/constants/sizes';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { getErrorMessage } from '@/i18n/errorMessages';
import { describeRecord, getStaffName, joinParts } from '@/i18n/records';

/** After an `error`, a row with `dismissal` (`{ message, removeItem }`) can be dismissed. */
function UnsyncedRow({ error, dismissal, ...rowProps }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  const [dismissItem] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.dismiss.title'),
      message: dismissal.message,
      confirmLabel: t('sync.dismiss.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dismissal.removeItem();
  });

  return (
    <RecordRow
      icon={error ? 'cloud-alert-outline' : 'cloud-off-outline'}
      tone={error ? 'error' : 'warning'}
      {...rowProps}
    >
      {error && (
        <AppText variant="caption" color="error">
          {getErrorMessage(t, error)}
        </AppText>
      )}
      {error && dismissal && (
        <ActionButton
          variant="outlined"
          label={t('sync.dismiss.action')}
          aria-label={t('sync.dismiss.actionNamed', { name: rowProps.title })}
          onPress={dismissItem}
          style={styles.button}
        />
      )}
    </RecordRow>
  );
}

export function PendingWriteRow({ write, error }) {
  const context = useDescriptionContext();
  const { recordStore } = useKitchenServices();
  const { typeName, title } = describeRecord(write, context);
  const dismissal = {
    message: context.t('sync.dismiss.write', { name: title }),
    removeItem: () => recordStore.dismissFailedWrite(write.id),
  };

  return (
    <UnsyncedRow
      title={title}
      time={context.formatters.formatTimestamp(write.createdAt)}
      description={joinParts(typeName !== title && typeName, getStaffName(write.staffId, context))}
      error={error}
      dismissal={isNewLogWrite(write) ? null : dismissal}
    />
  );
}

export function PendingUploadRow({ fileKey, name, error }) {
  const context = useDescriptionContext();
  const { t, formatters, recordSet } = context;
  const { uploadStore } = useKitchenServices();
  const document = getAllRecords(recordSet, 'documents').find((item) => item.fileKey === fileKey);

  return (
    <UnsyncedRow
      title={t('sync.upload', { name })}
      time={document && formatters.formatTimestamp(document.uploadedAt)}
      description={document && getStaffName(document.uploadedBy, context)}
      error={error}
      dismissal={{
        message: t('sync.dismiss.upload', { name }),
        removeItem: () => uploadStore.removeUpload(fileKey),
      }}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: SPACING.xs },
});
