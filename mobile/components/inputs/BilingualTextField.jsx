import { getOtherLanguage, getTextError } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextField } from '@/components/inputs/TextField';

/** Applies `getTextError` limits to a bilingual `value`. Only its `language` text is required. */
export function getBilingualTextError(value, language, limits) {
  const otherLanguage = getOtherLanguage(language);
  const error = getTextError(value[language] ?? '', limits);
  const otherError = getTextError(value[otherLanguage] ?? '', { ...limits, minLength: 0 });
  return error || otherError ? { [language]: error, [otherLanguage]: otherError } : null;
}

/**
 * Edits a `{ en, tr }` value from `getBilingualText`. When the other language is stored, it is shown
 * too, to update or drop. `error` comes from `getBilingualTextError`.
 */
export function BilingualTextField({
  label,
  value,
  onChange,
  error,
  hint,
  autoFocus,
  ...inputProps
}) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const otherLanguage = getOtherLanguage(language);

  function getLanguageProps(code) {
    return {
      ...inputProps,
      value: value[code] ?? '',
      onChange: (text) => onChange({ ...value, [code]: text }),
      error: error?.[code],
    };
  }

  return (
    <FieldFrame hint={hint}>
      <TextField label={label} autoFocus={autoFocus} {...getLanguageProps(language)} />
      {value[otherLanguage] !== undefined && (
        <TextField
          label={t('common.otherLanguageLabel', { label })}
          action={{
            icon: 'close',
            label: t('common.removeOtherLanguage', { label }),
            onPress: () => onChange({ [language]: value[language] }),
          }}
          {...getLanguageProps(otherLanguage)}
        />
      )}
    </FieldFrame>
  );
}
