import { CORRECTION_REASON_SUGGESTIONS, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';

export function getCorrectionReasonError(reason, t) {
  const error = getTextError(reason, { maxLength: TEXT_LIMITS.note });
  return error?.code === 'required' ? t('records.change.reasonRequired') : error;
}

/** The one-tap suggestions of `changeType`, above the editable text. */
export function CorrectionReasonField({ changeType, value, onChange, ...textFieldProps }) {
  const { t, i18n } = useTranslation();
  const options = CORRECTION_REASON_SUGGESTIONS.filter((item) => item.changeType === changeType)
    .map((item) => item[i18n.language])
    .map((text) => ({ value: text, label: text }));
  return (
    <>
      <ChoiceField
        label={t('records.change.reasonQuestion')}
        options={options}
        value={value.trim()}
        onChange={onChange}
      />
      <TextField
        label={t('records.change.reason')}
        value={value}
        onChange={onChange}
        {...textFieldProps}
      />
    </>
  );
}
