import { G, Rect, Text } from 'react-native-svg';
import { useColors } from '../../styles/theme';
import { PALETTE, TYPOGRAPHY } from '../../styles/tokens';
import { ChartFrame } from './ChartFrame';

const MAX_BAR_WIDTH = 28;
/** A value of 0 keeps a visible bar, which tells it from a gap. */
const MIN_BAR_HEIGHT = 3;
const MIN_LABELED_COLUMN_WIDTH = 24;

/**
 * Plots values from 0 to maxValue. A point with isMuted is drawn faintly unless it is selected.
 * See ChartFrame for the other props.
 */
export function BarChart({ points, maxValue = 100, ...frameProps }) {
  const colors = useColors();

  function renderMarks({ getX, getY, columnWidth, selectedIndex }) {
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.66);
    return points.map(({ value, isMuted }, index) => {
      if (value === null) return null;
      const barHeight = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(value));
      const top = getY(0) - barHeight;
      const isFaint = selectedIndex >= 0 ? index !== selectedIndex : isMuted;
      return (
        <G key={index}>
          <Rect
            x={getX(index) - barWidth / 2}
            y={top}
            width={barWidth}
            height={barHeight}
            rx={Math.min(7, barWidth / 2, barHeight / 2)}
            fill={PALETTE.chartFill}
            opacity={isFaint ? 0.4 : 1}
          />
          {columnWidth >= MIN_LABELED_COLUMN_WIDTH && (
            <Text
              x={getX(index)}
              y={top - 3}
              textAnchor="middle"
              fontFamily={TYPOGRAPHY.footnoteStrong.fontFamily}
              fontSize={TYPOGRAPHY.footnoteStrong.fontSize}
              fill={isFaint ? colors.textMuted : colors.text}
            >
              {String(Math.round(value))}
            </Text>
          )}
        </G>
      );
    });
  }

  return (
    <ChartFrame
      {...frameProps}
      points={points}
      height={132}
      yTicks={[0, maxValue / 2, maxValue]}
      renderMarks={renderMarks}
    />
  );
}
