import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Screen } from '@/components/layout/Screen';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';

/**
 * A `Screen` whose main button submits `form` (from `useForm`). With `deletion`
 * (`{ record, name, message? }`) the header can delete that configuration record.
 */
export function FormScreen({ form, submitLabel, deletion, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const deleteRecord = useDeleteRecord(() => {
    form.discardChanges();
    navigation.goBack();
  });

  return (
    <Screen
      headerActions={[
        deletion && {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          onPress: () => deleteRecord(deletion.record, deletion),
        },
      ]}
      footer={
        <ActionButton
          label={submitLabel ?? t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      {...screenProps}
    />
  );
}
