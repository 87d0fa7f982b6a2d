import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/inputs/PickerField';
import { useAdapters } from '@/hooks/store/useServices';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * Picks a 'YYYY-MM-DD' date or, with `mode="time"`, an 'HH:mm' time. While `value` is null the
 * picker starts at `defaultValue`. With `isOptional` it can be cleared to null.
 */
export function DateTimeField({
  mode = 'date',
  label,
  value,
  defaultValue,
  onChange,
  minimumDate,
  maximumDate,
  isOptional,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === 'date';

  function handleConfirm(pickedValue) {
    setIsPicking(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        text={isDate && value ? formatDate(value) : value}
        placeholder={t(isDate ? 'common.chooseDate' : 'common.chooseTime')}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        onPress={() => setIsPicking(true)}
        onClear={isOptional && (() => onChange(null))}
        {...fieldProps}
      />
      {isPicking && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value ?? defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
