import { addDays, WEEKDAYS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { useFormatters } from '@/hooks/useFormatters';

/** Names the week that starts on `fromDate`. `onMove` receives the offset in days, −7 or 7. */
export function WeekPager({ fromDate, minimumDate, maximumDate, onMove }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const toDate = addDays(fromDate, WEEKDAYS.length - 1);
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        color="primary"
        label={t('cleaning.week.previous')}
        isDisabled={fromDate <= minimumDate}
        onPress={() => onMove(-WEEKDAYS.length)}
      />
      <AppText aria-live="polite" variant="label" align="center" style={styles.period}>
        {`${formatDate(fromDate, 'short')} – ${formatDate(toDate)}`}
      </AppText>
      <IconAction
        icon="chevron-right"
        color="primary"
        label={t('cleaning.week.next')}
        isDisabled={toDate >= maximumDate}
        onPress={() => onMove(WEEKDAYS.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
});
