import {
  buildBilingualFields,
  DEFAULT_CLEANING_METHOD_KEY,
  DEFAULT_INTERVAL_DAYS,
  getBilingualText,
  getNextSortIndex,
  MAX_INTERVAL_DAYS,
  parsePositiveInteger,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { getBilingualTextError } from '@/components/inputs/BilingualTextField';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecords, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';

const OPTIONAL_NOTE_LIMITS = { minLength: 0, maxLength: TEXT_LIMITS.note };

/** Edits `task`, or creates one when `task` is undefined. */
export function useCleaningTaskForm({ task, initialName, initialFrequency, onSaved }) {
  const { language } = useTranslation().i18n;
  const recordWriter = useRecordWriter();
  const businessDate = useBusinessDate();
  const tasks = useRecords('cleaningTasks');
  const initialTask = task ?? {
    name: initialName,
    frequency: initialFrequency,
    intervalDays: DEFAULT_INTERVAL_DAYS[initialFrequency],
    firstDueDate: businessDate,
    safeMethodKey: DEFAULT_CLEANING_METHOD_KEY,
  };

  return useForm({
    initialValues: {
      name: getBilingualText(initialTask, 'name', language),
      method: getBilingualText(initialTask, 'method', language),
      precautions: getBilingualText(initialTask, 'precautions', language),
      frequency: initialTask.frequency,
      intervalText: String(initialTask.intervalDays),
      firstDueDate: initialTask.firstDueDate,
    },
    getErrors: ({ name, method, precautions, intervalText }) => ({
      name: getBilingualTextError(name, language, { maxLength: TEXT_LIMITS.name }),
      method: getBilingualTextError(method, language, OPTIONAL_NOTE_LIMITS),
      precautions: getBilingualTextError(precautions, language, OPTIONAL_NOTE_LIMITS),
      intervalText: parsePositiveInteger(intervalText, MAX_INTERVAL_DAYS).error,
    }),
    async onSubmit({ frequency, intervalText, firstDueDate, ...texts }) {
      await recordWriter.saveRecord('cleaningTasks', task, {
        ...buildBilingualFields(texts, language),
        frequency,
        firstDueDate,
        intervalDays: parsePositiveInteger(intervalText, MAX_INTERVAL_DAYS).value,
        safeMethodKey: initialTask.safeMethodKey,
        sortIndex: frequency === task?.frequency ? task.sortIndex : getNextSortIndex(tasks),
      });
      onSaved();
    },
  });
}
