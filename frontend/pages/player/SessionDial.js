import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { formatTrackTime } from '../../domain/captions';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE, SKY_COLORS } from '../../styles/tokens';
import { BreathingCircles } from './BreathingCircles';

/** Renders once a second. */
function RemainingTime({ durationSec, size }) {
  const elapsedSec = usePlayerStore((state) => Math.floor(state.positionSec));
  const remainingTime = formatTrackTime(durationSec - elapsedSec);
  const fontSize = Math.round(size * 0.175);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Session progress"
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={elapsedSec}
      aria-valuetext={`${remainingTime} remaining`}
    >
      <ProgressRing
        size={size}
        strokeWidth={6}
        progress={elapsedSec / durationSec}
        color={PALETTE.accent}
        trackColor={`${PALETTE.white}33`}
      >
        <AppText
          variant="display"
          color={PALETTE.white}
          style={[styles.time, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {remainingTime}
        </AppText>
        <AppText variant="caption" color={PALETTE.mist} maxFontSizeMultiplier={1.3}>
          remaining
        </AppText>
      </ProgressRing>
    </View>
  );
}

export function SessionDial({ session, size }) {
  return (
    <View>
      <BreathingCircles size={size} color={SKY_COLORS[session.focus][0]} />
      <RemainingTime durationSec={session.durationSec} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
