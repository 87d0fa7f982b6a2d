import { buildSuggestionWrites } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useRecordWriter } from '@/hooks/store/useRecords';

/** Returns `saveSuggestions({ equipmentKeys?, taskKeys? })`, which stores catalogue items. */
export function useSuggestionWriter() {
  const { language } = useTranslation().i18n;
  const recordWriter = useRecordWriter();
  return (selection) =>
    recordWriter.saveWrites((context, recordSet) =>
      buildSuggestionWrites(context, { ...selection, recordSet, language }),
    );
}
