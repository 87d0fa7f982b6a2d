import { getMissingSuggestions } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { SuggestionChecklist } from '@/components/suggestions/SuggestionChecklist';
import { useSuggestionWriter } from '@/components/suggestions/useSuggestionWriter';
import { useKitchen, useRecordSet } from '@/hooks/store/useRecords';
import { useFeedback } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';

function getPresetKeys(suggestions) {
  return suggestions.map(({ presetKey }) => presetKey);
}

/** Offers the preset items of the kitchen's type that it does not have. */
export function MissingSuggestionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const saveSuggestions = useSuggestionWriter();
  const missingSuggestions = getMissingSuggestions(useRecordSet(), useKitchen().type);
  const [{ equipment, tasks }] = useState(missingSuggestions);

  const form = useForm({
    initialValues: { equipmentKeys: getPresetKeys(equipment), taskKeys: getPresetKeys(tasks) },
    confirmsDiscard: false,
    async onSubmit({ equipmentKeys, taskKeys }) {
      // Equipment can be added repeatedly, so a retry omits what a failed save already stored.
      const missingKeys = getPresetKeys(missingSuggestions.equipment);
      await saveSuggestions({
        equipmentKeys: missingKeys.filter((key) => equipmentKeys.includes(key)),
        taskKeys,
      });
      showMessage(t('kitchen.missing.added', { count: equipmentKeys.length + taskKeys.length }));
      navigation.goBack();
    },
  });
  const count = form.values.equipmentKeys.length + form.values.taskKeys.length;

  return (
    <Screen
      title={t('kitchen.missing.title')}
      footer={
        <>
          <ActionButton
            label={t('kitchen.missing.add', { count })}
            isDisabled={count === 0}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          <ActionButton
            variant="text"
            label={t('kitchen.missing.skip')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('kitchen.missing.message')}</AppText>
      {equipment.length > 0 && <SectionHeading title={t('equipment.title')} />}
      <SuggestionChecklist suggestions={equipment} {...form.getFieldProps('equipmentKeys')} />
      {tasks.length > 0 && <SectionHeading title={t('common.tabs.cleaning')} />}
      <SuggestionChecklist suggestions={tasks} {...form.getFieldProps('taskKeys')} />
    </Screen>
  );
}
