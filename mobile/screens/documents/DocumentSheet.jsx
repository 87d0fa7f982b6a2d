import { getRecords, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { TextField } from '@/components/inputs/TextField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useForm } from '@/hooks/useForm';

function DocumentForm({ document, onClose }) {
  const { t } = useTranslation();
  const { recordStore, recordWriter, uploadStore } = useKitchenServices();

  const form = useForm({
    initialValues: { name: document.name },
    getErrors: ({ name }) => ({ name: getTextError(name, { maxLength: TEXT_LIMITS.line }) }),
    async onSubmit(values) {
      await recordWriter.updateRecord(document, values);
      onClose();
    },
  });

  // Documents with the same bytes share one `fileKey`, and so one pending upload.
  const [handleDeleted] = useAsyncAction(async () => {
    onClose();
    const isFileShared = getRecords(recordStore.getState().recordSet, 'documents').some(
      ({ fileKey }) => fileKey === document.fileKey,
    );
    if (!isFileShared) await uploadStore.removeUpload(document.fileKey);
  });
  const deleteRecord = useDeleteRecord(handleDeleted);

  return (
    <SheetContent
      title={t('documents.edit')}
      footer={
        <ActionButton
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField label={t('documents.name')} {...form.getFieldProps('name')} />
      <ActionButton
        variant="text"
        tone="error"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => deleteRecord(document, { name: document.name })}
      />
    </SheetContent>
  );
}

/** Renames or deletes `document`. */
export function DocumentSheet({ document, onClose }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <DocumentForm document={document} onClose={onClose} />
    </BottomSheet>
  );
}
