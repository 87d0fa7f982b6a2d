import { SAFE_METHOD_SECTIONS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { SafeMethodTextField } from '@/screens/safeMethods/SafeMethodTextField';
import { useSafeMethodForm } from '@/screens/safeMethods/useSafeMethodForm';

export function SafeMethodFormScreen({ navigation, route }) {
  const { methodId, section } = route.params;
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { form, method } = useSafeMethodForm({
    methodId,
    defaultSection: section,
    onSaved({ id }) {
      if (methodId) navigation.goBack();
      else navigation.replace('SafeMethod', { methodId: id });
    },
  });
  const isCustom = !method?.presetKey;
  const fieldProps = { form, method };

  return (
    <FormScreen
      title={t(method ? 'safeMethods.edit' : 'safeMethods.add')}
      form={form}
      deletion={method && isCustom && { record: method, name: formatText(method, 'title') }}
    >
      <Notice
        icon="information-outline"
        message={t(method ? 'safeMethods.form.rereadNotice' : 'safeMethods.custom.notice')}
      />
      <SafeMethodTextField {...fieldProps} name="title" />
      {isCustom && (
        <ChoiceField
          label={t('safeMethods.fields.section')}
          options={SAFE_METHOD_SECTIONS.map((value) => ({
            value,
            label: t(`common.safeMethodSections.${value}`),
          }))}
          {...form.getFieldProps('section')}
        />
      )}
      <SafeMethodTextField
        {...fieldProps}
        name="body"
        hint={t('safeMethods.form.bodyHint')}
        contentStyle={styles.body}
        multiline
      />
      <SafeMethodTextField {...fieldProps} name="correctiveGuidance" multiline />
      <SafeMethodTextField
        {...fieldProps}
        name="localProcedure"
        hint={t('safeMethods.form.localProcedureHint')}
        multiline
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { height: 220 },
});
