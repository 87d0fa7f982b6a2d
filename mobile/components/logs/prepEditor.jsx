import { getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/inputs/TextField';
import { getNoteError } from '@/components/records/editors/formValues';

function PrepFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t('logs.item')} {...form.getFieldProps('item')} />
      <TextField
        label={t('logs.prep.notes')}
        hint={t('logs.prep.notesHint')}
        multiline
        {...form.getFieldProps('notes')}
      />
    </>
  );
}

export const prepEditor = {
  getInitialValues: (record) => ({
    item: record?.details.item ?? '',
    notes: record?.details.notes ?? '',
  }),
  getErrors: ({ item, notes }) => ({
    item: getTextError(item, { maxLength: TEXT_LIMITS.name }),
    notes: getNoteError(notes, { isOptional: true }),
  }),
  getChanges: ({ item, notes }, { record }) => ({ details: { ...record?.details, item, notes } }),
  Fields: PrepFields,
};
