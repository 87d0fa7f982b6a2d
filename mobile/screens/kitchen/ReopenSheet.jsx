import { buildReopeningWrites } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { MultipleChoiceField } from '@/components/inputs/ChoiceField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { useFormatters } from '@/hooks/useFormatters';

/** Reopens any of the closed `dates`. Past ones start unselected: their checks would be missed. */
export function ReopenSheet({ dates, onClose }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const recordWriter = useRecordWriter();
  const businessDate = useBusinessDate();

  const form = useForm({
    initialValues: { selectedDates: dates.filter((date) => date >= businessDate) },
    confirmsDiscard: false,
    async onSubmit({ selectedDates }) {
      await recordWriter.saveWrites((context) => buildReopeningWrites(context, selectedDates));
      onClose();
    },
  });
  const count = form.values.selectedDates.length;

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent
        title={t('kitchen.closures.reopenTitle')}
        footer={
          <ActionButton
            label={t('kitchen.closures.reopenDates', { count })}
            isDisabled={count === 0}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <MultipleChoiceField
          hint={dates[0] < businessDate && t('kitchen.closures.reopenPastHint')}
          options={dates.map((date) => ({ value: date, label: formatDay(date) }))}
          {...form.getFieldProps('selectedDates')}
        />
      </SheetContent>
    </BottomSheet>
  );
}
