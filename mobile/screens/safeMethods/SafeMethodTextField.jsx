import { getBilingualText, getOtherLanguage } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { BilingualTextField } from '@/components/inputs/BilingualTextField';
import { SPACING } from '@/constants/sizes';

/** Edits the text field `name`. `form` and `method` come from `useSafeMethodForm`. */
export function SafeMethodTextField({ form, method = {}, name, ...inputProps }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const otherLanguage = getOtherLanguage(language);
  const label = t(`safeMethods.fields.${name}`);
  const { value, onChange, error } = form.getFieldProps(name);
  const savedValue = getBilingualText(method, name, language);
  const canAddTranslation = Boolean(value[language]) && value[otherLanguage] === undefined;
  const isTranslationStale =
    Boolean(value[otherLanguage]) &&
    value[otherLanguage] === savedValue[otherLanguage] &&
    value[language] !== savedValue[language];

  return (
    <View style={styles.field}>
      <BilingualTextField
        label={label}
        value={value}
        onChange={onChange}
        error={error}
        {...inputProps}
      />
      {isTranslationStale && (
        <AppText variant="caption" color="warning">
          {t('safeMethods.form.staleTranslation')}
        </AppText>
      )}
      {canAddTranslation && (
        <ActionButton
          variant="text"
          icon="translate"
          label={t('safeMethods.form.addTranslation')}
          accessibilityHint={label}
          onPress={() => onChange({ ...value, [otherLanguage]: '' })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, marginBottom: SPACING.xs },
  button: { alignSelf: 'flex-start' },
});
