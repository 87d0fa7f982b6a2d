import { sortByText } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useStaffInitials } from '@/screens/cleaning/useStaffInitials';
import { STATE_MARKS, WeekMark } from '@/screens/cleaning/WeekMark';

function LegendItem({ label, ...markProps }) {
  return (
    <View accessible style={styles.item}>
      <WeekMark {...markProps} />
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Explains the initials and icons that occur in `rows`. */
export function WeekLegend({ rows }) {
  const { t } = useTranslation();
  const getStaffName = useStaffNames();
  const getInitials = useStaffInitials();
  const cells = rows.flatMap((row) => row.cells);
  const staffIds = [...new Set(cells.flatMap((cell) => cell.staffIds))];
  const states = Object.keys(STATE_MARKS).filter((state) =>
    cells.some((cell) => cell.state === state),
  );

  return (
    <View style={styles.legend}>
      {sortByText(staffIds, getStaffName).map((id) => (
        <LegendItem key={id} state="done" initials={[getInitials(id)]} label={getStaffName(id)} />
      ))}
      {states.map((state) => (
        <LegendItem key={state} state={state} label={t(`cleaning.week.states.${state}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
