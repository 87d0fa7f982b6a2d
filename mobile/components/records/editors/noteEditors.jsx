import { SKIP_REASONS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';
import { getNoteError } from '@/components/records/editors/formValues';

function getErrors({ note }) {
  return { note: getNoteError(note, { isOptional: true }) };
}

function NoteFields({ form }) {
  const { t } = useTranslation();
  return <TextField label={t('records.editors.note')} multiline {...form.getFieldProps('note')} />;
}

function SkippedCheckFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('records.editors.skipReason')}
        options={SKIP_REASONS.map((value) => ({ value, label: t(`common.skipReasons.${value}`) }))}
        {...form.getFieldProps('reason')}
      />
      <NoteFields form={form} />
    </>
  );
}

export const cleaningCompletionEditor = {
  getInitialValues: ({ note }) => ({ note: note ?? '' }),
  getErrors,
  getChanges: ({ note }) => ({ note: note || null }),
  Fields: NoteFields,
};

export const skippedCheckEditor = {
  getInitialValues: ({ reason, note }) => ({ reason, note: note ?? '' }),
  getErrors,
  getChanges: ({ reason, note }) => ({ reason, note: note || null }),
  Fields: SkippedCheckFields,
};
