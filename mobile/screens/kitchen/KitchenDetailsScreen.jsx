import { getMissingSuggestions, getTextError, TEXT_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';
import { TextField } from '@/components/inputs/TextField';
import { KitchenTypeField } from '@/components/kitchen/KitchenTypeField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { useKitchenSnapshot } from '@/screens/kitchen/useKitchenSnapshot';

export function KitchenDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const recordSet = useRecordSet();
  const kitchen = useKitchenSnapshot();

  const form = useForm({
    initialValues: { name: kitchen.name, type: kitchen.type, locale: kitchen.locale },
    getErrors: ({ name }) => ({ name: getTextError(name, { maxLength: TEXT_LIMITS.name }) }),
    async onSubmit(values) {
      await recordWriter.updateRecord(kitchen, values);
      const { equipment, tasks } = getMissingSuggestions(recordSet, values.type);
      const hasOffer = values.type !== kitchen.type && equipment.length + tasks.length > 0;
      if (hasOffer) navigation.replace('MissingSuggestions');
      else navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('kitchen.details.title')} form={form}>
      <TextField
        label={t('kitchen.details.name')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <KitchenTypeField hint={t('kitchen.details.typeHint')} {...form.getFieldProps('type')} />
      <FieldFrame label={t('kitchen.details.locale')} hint={t('kitchen.details.localeHint')}>
        <LanguageTabs {...form.getFieldProps('locale')} />
      </FieldFrame>
    </FormScreen>
  );
}
