import { addDays, addMonths, getInspectionPeriod } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';

function getRangeStartDates(toDate) {
  return {
    week: addDays(toDate, -6),
    fourWeeks: getInspectionPeriod(toDate).fromDate,
    quarter: addMonths(toDate, -3),
    halfYear: addMonths(toDate, -6),
    year: addMonths(toDate, -12),
  };
}

/** `value` is `{ fromDate, toDate }`. Each quick range ends today. */
export function PeriodFields({ value, onChange, error }) {
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const options = Object.entries(getRangeStartDates(businessDate)).map(([key, fromDate]) => ({
    value: fromDate,
    label: t(`reports.export.ranges.${key}`),
  }));

  return (
    <>
      <ChoiceField
        label={t('reports.export.period')}
        options={options}
        value={value.toDate === businessDate ? value.fromDate : null}
        onChange={(fromDate) => onChange({ fromDate, toDate: businessDate })}
      />
      <FieldFrame error={error}>
        <View style={styles.row}>
          {['fromDate', 'toDate'].map((name) => (
            <DateTimeField
              key={name}
              label={t(`reports.export.${name}`)}
              value={value[name]}
              maximumDate={businessDate}
              onChange={(date) => onChange({ ...value, [name]: date })}
              style={styles.field}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
