import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import {
  buildDotsPath,
  buildLinePath,
  createScale,
  listValueTicks,
} from '@/components/charts/chartGeometry';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';

const HEIGHT = 176;
const PLOT = { left: 42, top: 8, bottom: HEIGHT - 24, rightMargin: 6 };
const MIN_LABEL_DISTANCE = 18;
const TIME_LABEL_HALF_WIDTH = 16;
const MIN_DOT_SPACING = 7;

function AxisLabel({ color = 'secondaryText', weight = 'regular', ...textProps }) {
  const colors = useColors();
  return (
    <Text
      fill={colors[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={TEXT_STYLES.tab.fontSize}
      {...textProps}
    />
  );
}

function ValueLabel({ valueC, y, ...labelProps }) {
  const { formatLimit } = useFormatters();
  return (
    <AxisLabel x={PLOT.left - 6} y={y + 4} textAnchor="end" {...labelProps}>
      {formatLimit(valueC)}
    </AxisLabel>
  );
}

function ChartCanvas({ series, timeTicks, width }) {
  const colors = useColors();
  const { startsAt, endsAt, limitC, direction } = series;
  const right = width - PLOT.rightMargin;
  const valueTicks = listValueTicks([limitC, ...series.points.map(({ valueC }) => valueC)]);
  const getX = createScale([Date.parse(startsAt), Date.parse(endsAt)], [PLOT.left, right]);
  const getY = createScale([valueTicks[0], valueTicks.at(-1)], [PLOT.bottom, PLOT.top]);

  const points = series.points.map(({ takenAt, valueC, inRange }) => ({
    x: getX(Date.parse(takenAt)),
    y: getY(valueC),
    inRange,
  }));
  const failedPoints = points.filter(({ inRange }) => !inRange);
  const isDense = points.length * MIN_DOT_SPACING > right - PLOT.left;
  const limitY = getY(limitC);
  const [zoneTop, zoneBottom] = direction === 'below' ? [PLOT.top, limitY] : [limitY, PLOT.bottom];
  const getRuleProps = (y) => ({ x1: PLOT.left, x2: right, y1: y, y2: y });

  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        x={PLOT.left}
        y={zoneTop}
        width={right - PLOT.left}
        height={zoneBottom - zoneTop}
        fill={colors.errorContainer}
      />
      {valueTicks.map((valueC) => (
        <G key={valueC}>
          <Line {...getRuleProps(getY(valueC))} stroke={colors.border} strokeOpacity={0.7} />
          {Math.abs(getY(valueC) - limitY) >= MIN_LABEL_DISTANCE && (
            <ValueLabel valueC={valueC} y={getY(valueC)} />
          )}
        </G>
      ))}
      <Line {...getRuleProps(limitY)} stroke={colors.error} strokeDasharray="4 3" />
      <ValueLabel valueC={limitC} y={limitY} color="error" weight="semiBold" />
      {timeTicks.map(({ timestamp, label }) => (
        <AxisLabel
          key={timestamp}
          x={Math.min(getX(Date.parse(timestamp)), width - TIME_LABEL_HALF_WIDTH)}
          y={HEIGHT - 6}
          textAnchor="middle"
        >
          {label}
        </AxisLabel>
      ))}
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={isDense ? 1.2 : 2}
        strokeLinejoin="round"
      />
      {!isDense && <Path d={buildDotsPath(points, 3)} fill={colors.primary} />}
      {failedPoints.length > 0 && (
        <Path d={buildDotsPath(failedPoints, isDense ? 3.5 : 5)} fill={colors.error} />
      )}
    </Svg>
  );
}

/**
 * Plots a non-empty `series` (from `getEquipmentChartSeries`) against its limit. `timeTicks` are
 * `{ timestamp, label }`, and `summary` stands in for the picture in a screen reader.
 */
export function TemperatureChart({ series, timeTicks, summary }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && <ChartCanvas series={series} timeTicks={timeTicks} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});
