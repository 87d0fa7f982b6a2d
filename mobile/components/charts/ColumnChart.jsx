import { splitIntoChunks } from '@apronlog/domain';
import { StyleSheet, View } from 'react-native';
import { NO_VALUE_TEXT } from '@/components/charts/temperatureStatistics';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 42;
const MAX_LABEL_COUNT = 5;
const GRID_FRACTIONS = [0, 0.5, 1];

function ChartLabel(textProps) {
  return (
    <AppText
      variant="tab"
      color="secondaryText"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...textProps}
    />
  );
}

/** Labels every column when they fit, and otherwise the first of each full group of columns. */
function ColumnLabels({ columns }) {
  const groupSize = Math.ceil(columns.length / MAX_LABEL_COUNT);
  return (
    <View aria-hidden style={styles.row}>
      {splitIntoChunks(columns, groupSize).map((group) => (
        <ChartLabel
          key={group[0].label}
          align={groupSize === 1 ? 'center' : 'left'}
          style={{ flex: group.length }}
        >
          {group.length === groupSize && group[0].label}
        </ChartLabel>
      ))}
    </View>
  );
}

/**
 * Plots `columns` (`{ label, value, description }`) on an axis from 0 to `maxValue`. A null `value`
 * means no data and draws no bar. `description` stands in for the column in a screen reader.
 */
export function ColumnChart({ columns, maxValue, formatValue, tone }) {
  const colors = useColors();
  const showsValues = columns.length <= MAX_LABEL_COUNT;

  function renderColumn({ label, value, description }) {
    const height = ((value ?? 0) / maxValue) * PLOT_HEIGHT;
    return (
      <View key={label} accessible role="img" aria-label={description} style={styles.column}>
        {showsValues && (
          <ChartLabel variant="badge" color="text" style={{ backgroundColor: colors.surface }}>
            {value === null ? NO_VALUE_TEXT : formatValue(value)}
          </ChartLabel>
        )}
        <View style={[styles.bar, { height, backgroundColor: colors[tone] }]} />
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <View>
        {GRID_FRACTIONS.map((fraction) => (
          <View
            key={fraction}
            aria-hidden
            style={[
              styles.gridLine,
              { bottom: fraction * PLOT_HEIGHT, borderColor: colors.border },
            ]}
          >
            <ChartLabel>{formatValue(fraction * maxValue)}</ChartLabel>
          </View>
        ))}
        <View style={[styles.row, styles.plot]}>{columns.map(renderColumn)}</View>
      </View>
      <ColumnLabels columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  gridLine: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1 },
  row: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  plot: { height: PLOT_HEIGHT + SPACING.xl },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: '70%', maxWidth: 56, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
