import { isTemperatureImplausible } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * Returns `confirmPlausible(equipment, valueC)`, which resolves to true when `valueC` may be saved.
 * Its question names no limit or other value, so that it never prompts a passing reading.
 */
export function usePlausibilityCheck() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { formatTemperature, formatText } = useFormatters();

  return async function confirmPlausible(equipment, valueC) {
    if (!isTemperatureImplausible(equipment.kind, valueC)) return true;
    const value = formatTemperature(valueC);
    return requestConfirmation({
      title: t('temperatures.implausible.title', { name: formatText(equipment, 'name'), value }),
      message: t(`temperatures.implausible.message.${equipment.kind}`),
      confirmLabel: t('temperatures.implausible.confirm', { value }),
      cancelLabel: t('temperatures.implausible.retype'),
      prefersCancel: true,
    });
  };
}
