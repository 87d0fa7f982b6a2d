import { buildCreateWrite, buildRecheckFields, getRecheckableFlags } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * Returns `offerRecheck(reading)`, which asks whether a saved reading closes the waiting flags of
 * `equipment`. It never rejects: after a failure it shows the error and the flags stay open.
 */
export function useRecheckOffer(equipment) {
  const { t, i18n } = useTranslation();
  const { recordStore, recordWriter } = useKitchenServices();
  const { requestConfirmation } = useFeedback();
  const { formatTemperature, formatText } = useFormatters();

  const [offerRecheck] = useAsyncAction(async (reading) => {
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
    if (!isConfirmed) return;

    const recheck = {
      recheckValueC: reading.valueC,
      recheckReadingId: reading.id,
      language: i18n.language,
    };
    // The flags are listed again, because another device can close one while the dialog is open.
    await recordWriter.saveWrites((context, recordSet) =>
      getRecheckableFlags(recordSet, reading).map((flag) =>
        buildCreateWrite(
          context,
          'correctiveActions',
          buildRecheckFields(recordSet, flag, recheck),
        ),
      ),
    );
  });
  return offerRecheck;
}
