import { getFlag, getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';

/**
 * Runs `editor` as an add form. `saveChanges(changes)` resolves to the affected log entry. The
 * screen then closes, after `actionSheet` if that entry needs a corrective action.
 */
export function useLogForm({ editor, entryDetails, saveChanges }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { adapters, clockStore } = useAppServices();
  const { recordStore } = useKitchenServices();
  const { showMessage } = useFeedback();
  const [flagReference, setFlagReference] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const { language } = i18n;
  const context = { entryDetails, language, recordSet: useRecordSet(), now: useNow() };

  const form = useForm({
    initialValues: editor.getInitialValues(undefined, context),
    getErrors: (values) => editor.getErrors(values, context),
    async onSubmit(values) {
      const entry = await saveChanges(editor.getChanges(values, context));
      const flag = getFlag(recordStore.getState().recordSet, entry, clockStore.getState().now);
      setIsSaved(true);
      if (flag?.state === 'needs_action') {
        adapters.haptics.playFeedback('warning');
        setFlagReference(getRecordReference(entry));
        return;
      }
      adapters.haptics.playFeedback('success');
      showMessage(t(`logs.saved.${entry.type}`));
      navigation.goBack();
    },
  });

  const actionSheet = flagReference && (
    <CorrectiveActionSheet reference={flagReference} onClose={navigation.goBack} />
  );
  return { form, isSaved, actionSheet };
}
