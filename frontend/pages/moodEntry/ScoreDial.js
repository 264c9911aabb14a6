import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useReducedMotion } from '../../components/hooks/useReducedMotion';
import { ProgressRing } from '../../components/ProgressRing';
import { useColors } from '../../styles/theme';
import { MOOD_COLORS } from '../../styles/tokens';

const COUNT_UP_MS = 900;

function useCountUp(targetValue) {
  const isMotionReduced = useReducedMotion();
  const [currentValue, setCurrentValue] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animatedValue = new Animated.Value(0);
    animatedValue.addListener(({ value }) => setCurrentValue(Math.round(value)));
    Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: COUNT_UP_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(() => setCurrentValue(targetValue));
    return () => animatedValue.removeAllListeners();
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : currentValue;
}

export function ScoreDial({ score, mood }) {
  const colors = useColors();
  const shownScore = useCountUp(score);
  return (
    <View
      accessible
      role="img"
      aria-label={`Happiness score ${score} out of 100`}
      style={styles.dial}
    >
      <ProgressRing
        size={164}
        strokeWidth={12}
        progress={shownScore / 100}
        color={MOOD_COLORS[mood]}
        trackColor={colors.border}
      >
        <AppText variant="display" style={styles.score}>
          {shownScore}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          out of 100
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginVertical: 4 },
  score: { fontSize: 48, lineHeight: 54 },
});
