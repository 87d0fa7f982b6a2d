import { useTranslation } from 'react-i18next';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns the context that the functions of `i18n/records` take. */
export function useDescriptionContext() {
  const { t } = useTranslation();
  return { t, formatters: useFormatters(), recordSet: useRecordSet() };
}
