import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../components/hooks/useReducedMotion';
import { useColors } from '../../styles/theme';
import { Bubble } from './Bubble';

const CYCLE_DURATION_MS = 1300;
/** The point of the cycle, from 0 to 1, at which each dot is brightest. */
const DOT_PEAKS = [0.3, 0.5, 0.7];

export function TypingIndicator() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: CYCLE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <Bubble accessible role="progressbar" aria-label="Coach is typing" style={styles.bubble}>
      {DOT_PEAKS.map((peak) => {
        const opacity = progress.interpolate({
          inputRange: [peak - 0.25, peak, peak + 0.25],
          outputRange: [0.4, 1, 0.4],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View
            key={peak}
            style={[styles.dot, { opacity, backgroundColor: colors.primary }]}
          />
        );
      })}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { flexDirection: 'row', gap: 5, paddingVertical: 19 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
