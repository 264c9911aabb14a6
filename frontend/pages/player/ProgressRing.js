import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { formatTrackTime } from '../../domain/captions';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE, SKY_COLORS } from '../../styles/tokens';
import { BreathingCircles } from './BreathingCircles';

const STROKE_WIDTH = 6;

/** Renders once a second. */
function RemainingTime({ durationSec, size }) {
  const elapsedSec = usePlayerStore((state) => Math.floor(state.positionSec));
  const remainingTime = formatTrackTime(durationSec - elapsedSec);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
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
      style={styles.dial}
    >
      <Svg width={size} height={size} style={styles.ring} aria-hidden>
        <Circle {...circle} stroke={PALETTE.white} strokeOpacity={0.2} />
        <Circle
          {...circle}
          stroke={PALETTE.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - elapsedSec / durationSec)}
        />
      </Svg>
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
    </View>
  );
}

export function ProgressRing({ session, size }) {
  return (
    <View style={{ width: size, height: size }}>
      <BreathingCircles size={size} color={SKY_COLORS[session.focus][0]} />
      <RemainingTime durationSec={session.durationSec} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
  time: { fontVariant: ['tabular-nums'] },
});
