import { findRecord, isCoolingUnfinished } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { FormScreen } from '@/components/layout/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { coolingCompletionEditor } from '@/components/logs/coolingCompletionEditor';
import { SafeMethodLink } from '@/components/safeMethods/SafeMethodLink';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useRecordSet, useRecordWriter } from '@/hooks/store/useRecords';
import { CoolingStartCard } from '@/screens/logs/CoolingStartCard';
import { useLogForm } from '@/screens/logs/useLogForm';

export function CoolingFinishScreen({ navigation, route }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const recordSet = useRecordSet();
  const entry = findRecord(recordSet, route.params);
  const { id: logId, businessDate, details } = entry;

  const { form, isSaved, actionSheet } = useLogForm({
    editor: coolingCompletionEditor,
    entryDetails: details,
    async saveChanges(changes) {
      await recordWriter.createRecord('coolingCompletions', { ...changes, logId, businessDate });
      return entry;
    },
  });

  const isAlreadyClosed = !isCoolingUnfinished(recordSet, entry) && !form.isSubmitting && !isSaved;
  if (isAlreadyClosed) {
    return (
      <Screen title={t('logs.cooling.finish')}>
        <EmptyListPlaceholder
          icon={LOG_ENTRY_ICONS.cooling}
          title={t('logs.cooling.closed.title')}
          message={t('logs.cooling.closed.message')}
          action={{
            label: t('logs.cooling.closed.action'),
            onPress: () => navigation.navigate('RecordDetail', route.params),
          }}
        />
      </Screen>
    );
  }

  return (
    <FormScreen title={t('logs.cooling.finish')} form={form}>
      <CoolingStartCard entry={entry} />
      <coolingCompletionEditor.Fields form={form} entryDetails={details} />
      <SafeMethodLink safeMethodKey="chilling_hot_food" />
      {actionSheet}
    </FormScreen>
  );
}
