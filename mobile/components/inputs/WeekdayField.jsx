import { WEEKDAYS } from '@apronlog/domain';
import { MultipleChoiceField } from '@/components/inputs/ChoiceField';
import { useFormatters } from '@/hooks/useFormatters';

/** Selects weekday numbers, which it reports in display order. */
export function WeekdayField({ onChange, ...fieldProps }) {
  const { formatWeekday } = useFormatters();
  return (
    <MultipleChoiceField
      options={WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday) }))}
      onChange={(weekdays) => onChange(WEEKDAYS.filter((weekday) => weekdays.includes(weekday)))}
      {...fieldProps}
    />
  );
}
