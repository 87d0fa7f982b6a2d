import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';

/** Shows `statistics` (`{ value, label, color? }`) side by side. */
export function StatisticGroup({ statistics }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label, color }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.statistic}>
          <AppText variant="headline" color={color} align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: { flexGrow: 1, flexBasis: 84 },
});
