import { getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { TextField } from '@/components/inputs/TextField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';

function DirectoryForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: '' },
    getErrors: ({ name }) => ({ name: getTextError(name, { maxLength: TEXT_LIMITS.name }) }),
    onSubmit: ({ name }) => onSubmit(name),
  });

  return (
    <SheetContent
      title={t('documents.directory.add')}
      footer={<ActionButton label={t('documents.directory.submit')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('documents.directory.name')}
        hint={t('documents.directory.hint')}
        autoFocus
        {...form.getFieldProps('name')}
      />
    </SheetContent>
  );
}

export function DirectorySheet({ onSubmit, onClose }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <DirectoryForm onSubmit={onSubmit} />
    </BottomSheet>
  );
}
