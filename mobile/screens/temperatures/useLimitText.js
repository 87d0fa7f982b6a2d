import { TEMPERATURE_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns the limit of an equipment `kind` as a sentence: "Must be below 5°C". */
export function useLimitText(kind) {
  const { t } = useTranslation();
  const { formatLimit } = useFormatters();
  const { direction, limitC } = TEMPERATURE_LIMITS[kind];
  return t(`records.values.${direction}`, { limit: formatLimit(limitC) });
}
