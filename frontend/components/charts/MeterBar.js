import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { PALETTE } from '../../styles/tokens';

const BAR_HEIGHT = 10;

/** A decorative horizontal bar, filled to ratio (0 to 1). The text beside it gives the value. */
export function MeterBar({ ratio, color = PALETTE.chartFill, hasTrack = true, isMuted = false }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, hasTrack && { backgroundColor: colors.border }]}>
      {ratio > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${ratio * 100}%`, backgroundColor: color },
            isMuted && styles.muted,
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  muted: { opacity: 0.45 },
});
