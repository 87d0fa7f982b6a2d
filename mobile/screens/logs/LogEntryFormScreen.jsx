import { buildCreateWrite } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/layout/FormScreen';
import { LOG_ENTRY_EDITORS } from '@/components/logs/logEditors';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { newCoolingEditor } from '@/screens/logs/newCoolingEditor';
import { useLogForm } from '@/screens/logs/useLogForm';

const EDITORS = { ...LOG_ENTRY_EDITORS, cooling: newCoolingEditor };

function buildEntryWrites(context, type, { details, flagged = false, completion }) {
  const entryWrite = buildCreateWrite(context, 'logEntries', { type, details, flagged });
  if (!completion) return [entryWrite];
  const logId = entryWrite.payload.id;
  return [entryWrite, buildCreateWrite(context, 'coolingCompletions', { ...completion, logId })];
}

export function LogEntryFormScreen({ route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const editor = EDITORS[type];

  const { form, actionSheet } = useLogForm({
    editor,
    async saveChanges(changes) {
      const [entry] = await recordWriter.saveWrites((context) =>
        buildEntryWrites(context, type, changes),
      );
      return entry;
    },
  });
  const startsCooling = type === 'cooling' && !form.values.isFinished;

  return (
    <FormScreen
      title={t(`logs.add.${type}`)}
      form={form}
      submitLabel={startsCooling ? t('logs.cooling.start') : t('common.save')}
    >
      <editor.Fields form={form} />
      {actionSheet}
    </FormScreen>
  );
}
