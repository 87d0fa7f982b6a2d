import { getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { TextField } from '@/components/inputs/TextField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';

function CompletionNoteForm({ title, submitLabel, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: '' },
    getErrors: ({ note }) => ({
      note: getTextError(note, { minLength: 0, maxLength: TEXT_LIMITS.note }),
    }),
    onSubmit,
  });

  return (
    <SheetContent
      title={title}
      footer={
        <ActionButton label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <TextField
        label={t('cleaning.task.note')}
        multiline
        autoFocus
        {...form.getFieldProps('note')}
      />
    </SheetContent>
  );
}

/** `onSubmit` receives `{ note }`. */
export function CompletionNoteSheet({ onDismiss, ...formProps }) {
  return (
    <BottomSheet onDismiss={onDismiss}>
      <CompletionNoteForm {...formProps} />
    </BottomSheet>
  );
}
