import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { MOODS } from '../../domain/mood';
import { useColors } from '../../styles/theme';
import { MOOD_COLORS, PALETTE } from '../../styles/tokens';
import { MoodFace } from '../MoodFace';
import { ChartFrame } from './ChartFrame';

const MIN_MARKER_RADIUS = 2;
const MAX_MARKER_RADIUS = 5;
const HIGHLIGHT_RADIUS = 6;
const DENSE_COLUMN_WIDTH = 5;

/**
 * Plots moods from 1 to 5 as markers, and lineValues (one per point) as a line that breaks at each
 * null. See ChartFrame for the other props.
 */
export function MoodLineChart({ points, lineValues, ...frameProps }) {
  const colors = useColors();
  const gradientId = useId();
  const markers = points
    .map(({ value }, index) => ({ value, index }))
    .filter(({ value }) => value !== null);

  function renderMarks({ getX, getY, columnWidth, selectedIndex }) {
    const configureShape = (shape) =>
      shape
        .defined((value) => value !== null)
        .x((_, index) => getX(index))
        .curve(curveMonotoneX);
    const getMarkerProps = ({ value, index }) => ({
      cx: getX(index),
      cy: getY(value),
      fill: MOOD_COLORS[Math.round(value)],
    });
    const radius = Math.min(MAX_MARKER_RADIUS, Math.max(MIN_MARKER_RADIUS, columnWidth / 3));
    // Dense markers recede behind the line.
    const isDense = columnWidth < DENSE_COLUMN_WIDTH;
    const markerElements = markers.map((marker) => (
      <Circle
        key={marker.index}
        {...getMarkerProps(marker)}
        r={radius}
        stroke={PALETTE.chartFill}
        strokeWidth={radius / 3}
      />
    ));
    const highlightedMarker =
      markers.find(({ index }) => index === selectedIndex) ?? markers.at(-1);

    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={PALETTE.chartFill} stopOpacity={0.3} />
            <Stop offset="1" stopColor={PALETTE.chartFill} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path
          d={configureShape(area()).y0(getY(MOODS[0])).y1(getY)(lineValues)}
          fill={`url(#${gradientId})`}
        />
        {isDense && <G opacity={0.5}>{markerElements}</G>}
        <Path
          d={configureShape(line()).y(getY)(lineValues)}
          fill="none"
          stroke={PALETTE.chartFill}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {!isDense && markerElements}
        <Circle
          {...getMarkerProps(highlightedMarker)}
          r={HIGHLIGHT_RADIUS}
          stroke={colors.text}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartFrame
      {...frameProps}
      points={points}
      height={164}
      yTicks={MOODS}
      renderYTick={(mood) => <MoodFace mood={mood} size={22} />}
      renderMarks={renderMarks}
    />
  );
}
