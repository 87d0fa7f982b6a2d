import { getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { TextField } from '@/components/inputs/TextField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';

function NoteForm({ title, initialNote, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: initialNote },
    getErrors: ({ note }) => ({
      note: getTextError(note, { minLength: 0, maxLength: TEXT_LIMITS.note }),
    }),
    onSubmit({ note }) {
      onChange(note);
      onClose();
    },
  });

  return (
    <SheetContent
      title={title}
      footer={<ActionButton label={t('common.done')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('temperatures.note.label')}
        multiline
        autoFocus
        {...form.getFieldProps('note')}
      />
    </SheetContent>
  );
}

export function NoteSheet(props) {
  return (
    <BottomSheet onDismiss={props.onClose}>
      <NoteForm {...props} />
    </BottomSheet>
  );
}
