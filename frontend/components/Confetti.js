import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { MOOD_COLORS } from '../styles/tokens';
import { useReducedMotion } from './hooks/useReducedMotion';

const CONFETTI_COLORS = Object.values(MOOD_COLORS);

/** Marks a new badge, and nothing else. Pass it as a Sheet's overlay. */
export function Confetti() {
  const { width } = useWindowDimensions();
  if (useReducedMotion()) return null;
  return (
    <View testID="confetti" style={styles.overlay}>
      <ConfettiCannon count={60} origin={{ x: width / 2, y: 0 }} colors={CONFETTI_COLORS} fadeOut />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
