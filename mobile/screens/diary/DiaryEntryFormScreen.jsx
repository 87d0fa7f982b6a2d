import { isDiaryEntryLate } from '@apronlog/domain';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/layout/FormScreen';
import { DIARY_ENTRY_EDITORS } from '@/components/records/editors/diaryEntryEditors';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useNow } from '@/hooks/store/useClock';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';

export function DiaryEntryFormScreen({ navigation, route }) {
  const { type, businessDate } = route.params;
  const { t, formatters, recordSet } = useDescriptionContext();
  const now = useNow();
  const recordWriter = useRecordWriter();
  const { showMessage } = useFeedback();
  const { haptics } = useAdapters();
  const editor = DIARY_ENTRY_EDITORS[type];
  const editorContext = { recordSet, now, language: formatters.language };

  const form = useForm({
    initialValues: editor.getInitialValues(undefined, editorContext),
    getErrors: (values) => editor.getErrors(values, editorContext),
    async onSubmit(values) {
      const { details } = editor.getChanges(values, editorContext);
      await recordWriter.createRecord('diaryEntries', { type, details, businessDate });
      haptics.playFeedback('success');
      showMessage(t('diary.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t(`records.types.${type}`)} form={form}>
      <Notice
        title={formatters.formatDate(businessDate, 'long')}
        message={t(`diary.guidance.${type}`)}
      />
      {isDiaryEntryLate(recordSet, { createdAt: now, businessDate }) && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('diary.late.title')}
          message={t('diary.late.message', { time: formatters.formatFullTimestamp(now) })}
        />
      )}
      <editor.Fields form={form} />
    </FormScreen>
  );
}
