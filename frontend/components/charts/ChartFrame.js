import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useServices } from '../../stores/context';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { AxisLabel, XAxis } from './Axis';
import { ChartTooltip } from './ChartTooltip';

const Y_AXIS_WIDTH = 30;
const Y_TICK_HEIGHT = 28;
/** Space around the columns, for markers and labels at their outer edges. */
const X_INSET = 6;
const Y_INSET = Y_TICK_HEIGHT / 2;

/**
 * Axes, grid and selection for a chart that fills a card. Each point has a column of equal width.
 *
 * - points: [{value, title, detail}]. value is null for a gap, but not in every point. A tap
 *   shows title and detail.
 * - yTicks: ascending values. The first and last are the bounds of the axis.
 * - summary: what a screen reader says in place of the drawing.
 * - renderMarks({getX, getY, columnWidth, selectedIndex}) returns SVG elements.
 */
export function ChartFrame({
  points,
  xLabels,
  yTicks,
  renderYTick = (tick) => <AxisLabel>{tick}</AxisLabel>,
  height,
  summary,
  renderMarks,
}) {
  const colors = useColors();
  const { haptics } = useServices();
  const width = useWindowDimensions().width - 2 * (SPACING.screen + SPACING.card) - Y_AXIS_WIDTH;
  // Selecting by title drops a selection whose point is no longer in the range.
  const [selectedTitle, setSelectedTitle] = useState(null);
  const selectedIndex = points.findIndex((point) => point.title === selectedTitle);

  const columnWidth = (width - 2 * X_INSET) / points.length;
  const [minValue, maxValue] = [yTicks[0], yTicks.at(-1)];
  const getX = (index) => X_INSET + (index + 0.5) * columnWidth;
  const getY = (value) =>
    Y_INSET + ((maxValue - value) / (maxValue - minValue)) * (height - 2 * Y_INSET);

  /** Columns can be 3 points wide, so a tap goes to the nearest point that has a value. */
  function handleTap({ nativeEvent }) {
    const [nearestPoint] = points
      .map((point, index) => ({
        ...point,
        distance: Math.abs(getX(index) - nativeEvent.locationX),
      }))
      .filter((point) => point.value !== null)
      .sort((a, b) => a.distance - b.distance);
    haptics.playSelection();
    setSelectedTitle(nearestPoint.title === selectedTitle ? null : nearestPoint.title);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <Svg width={width} height={height}>
          {yTicks.map(getY).map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {selectedIndex >= 0 && (
            <Line
              x1={getX(selectedIndex)}
              x2={getX(selectedIndex)}
              y2={getY(minValue)}
              stroke={colors.textMuted}
              strokeDasharray="3 3"
            />
          )}
          {renderMarks({ getX, getY, columnWidth, selectedIndex })}
        </Svg>
        {yTicks.map((tick) => (
          <View key={tick} style={[styles.yTick, { top: getY(tick) - Y_TICK_HEIGHT / 2 }]}>
            {renderYTick(tick)}
          </View>
        ))}
        <View style={styles.xAxis}>
          <XAxis labels={xLabels} isPerColumn={xLabels.length === points.length} />
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleTap}
        style={StyleSheet.absoluteFill}
      />
      {selectedIndex >= 0 && (
        <ChartTooltip point={points[selectedIndex]} xRatio={getX(selectedIndex) / width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: Y_AXIS_WIDTH },
  xAxis: { marginHorizontal: X_INSET, marginTop: -4 },
  yTick: {
    position: 'absolute',
    left: -Y_AXIS_WIDTH,
    width: Y_AXIS_WIDTH,
    height: Y_TICK_HEIGHT,
    justifyContent: 'center',
  },
});
