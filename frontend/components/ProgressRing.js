import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** Fills clockwise from the top as progress goes from 0 to 1. children are centered inside. */
export function ProgressRing({ size, strokeWidth, progress, color, trackColor, children }) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring} aria-hidden>
        <Circle {...circle} stroke={trackColor} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
});
