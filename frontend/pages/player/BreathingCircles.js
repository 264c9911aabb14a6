import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../components/hooks/useReducedMotion';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE } from '../../styles/tokens';

// Six breaths a minute, with a longer exhalation.
const INHALE_MS = 4000;
const EXHALE_MS = 6000;

function animateExpansion(expansion, toValue, duration) {
  const easing = Easing.inOut(Easing.sin);
  return Animated.timing(expansion, { toValue, duration, easing, useNativeDriver: true });
}

/** Two circles that expand and contract during playback. */
export function BreathingCircles({ size, color }) {
  const isPlaying = usePlayerStore((state) => state.isPlaying);
  const isMotionReduced = useReducedMotion();
  const [expansion] = useState(() => new Animated.Value(0.5));

  useEffect(() => {
    if (!isPlaying || isMotionReduced) return;
    const breathing = Animated.loop(
      Animated.sequence([
        animateExpansion(expansion, 1, INHALE_MS),
        animateExpansion(expansion, 0, EXHALE_MS),
      ]),
      { resetBeforeIteration: false },
    );
    breathing.start();
    return () => breathing.stop();
  }, [expansion, isPlaying, isMotionReduced]);

  const circles = [
    { backgroundColor: PALETTE.white, opacity: 0.08, scales: [0.72, 0.92] },
    { backgroundColor: color, opacity: 0.5, scales: [0.6, 0.74] },
  ];
  return circles.map(({ scales, ...fill }) => {
    const scale = expansion.interpolate({ inputRange: [0, 1], outputRange: scales });
    return (
      <Animated.View
        key={fill.backgroundColor}
        style={[styles.circle, fill, { borderRadius: size / 2, transform: [{ scale }] }]}
      />
    );
  });
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', inset: 0 },
});
