import { buildCreateWrite, buildRecheckFields, getRecheckableFlags } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/i18n/errorMessages';

/** Returns `offerRecheck(reading)`, which asks whether a saved reading closes waiting flags. */
export function useRecheckOffer(equipment) {
  const { t, i18n } = useTranslation();
  const { recordStore, recordWriter } = useKitchenServices();
  const { requestConfirmation } = useFeedback();
  const { formatTemperature, formatText } = useFormatters();

  async function saveRechecks(reading) {
    const recheck = {
      recheckValueC: reading.valueC,
      recheckReadingId: reading.id,
      language: i18n.language,
    };
    try {
      // The flags are listed again, because another device can close one while a dialog is open.
      await recordWriter.saveWrites((context, recordSet) =>
        getRecheckableFlags(recordSet, reading)
          .map((flag) => buildRecheckFields(recordSet, flag, recheck))
          .map((fields) => buildCreateWrite(context, 'correctiveActions', fields)),
      );
    } catch (error) {
      // The next item would hide a snackbar before it was read.
      const shouldRetry = await requestConfirmation({
        title: t('temperatures.recheck.failed'),
        message: getErrorMessage(t, error),
        confirmLabel: t('common.tryAgain'),
        cancelLabel: t('temperatures.recheck.decline'),
      });
      if (shouldRetry) await saveRechecks(reading);
    }
  }

  return async function offerRecheck(reading) {
    const flagCount = getRecheckableFlags(recordStore.getState().recordSet, reading).length;
    if (flagCount === 0) return;
    const isConfirmed = await requestConfirmation({
      title: t('temperatures.recheck.title'),
      message: t('temperatures.recheck.message', {
        count: flagCount,
        name: formatText(equipment, 'name'),
        value: formatTemperature(reading.valueC),
      }),
      confirmLabel: t('temperatures.recheck.confirm'),
      cancelLabel: t('temperatures.recheck.decline'),
    });
    if (isConfirmed) await saveRechecks(reading);
  };
}
