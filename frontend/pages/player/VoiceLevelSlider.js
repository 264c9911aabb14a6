import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_VOICE_PERCENT } from '../../domain/voiceLevel';
import { usePlayerStore } from '../../stores/playerStore';
import { MIN_TARGET_SIZE, PALETTE } from '../../styles/tokens';

export function VoiceLevelSlider() {
  const voicePercent = usePlayerStore((state) => state.voicePercent);
  const setVoicePercent = usePlayerStore((state) => state.setVoicePercent);
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="caption" color={PALETTE.mist}>
          Voice level
        </AppText>
        <AppText variant="captionStrong" color={PALETTE.white}>
          {voicePercent}%
        </AppText>
      </View>
      <Slider
        aria-label="Voice level"
        aria-valuemin={0}
        aria-valuemax={MAX_VOICE_PERCENT}
        aria-valuenow={voicePercent}
        aria-valuetext={`${voicePercent}%`}
        minimumValue={0}
        maximumValue={MAX_VOICE_PERCENT}
        step={1}
        tapToSeek
        value={voicePercent}
        onValueChange={setVoicePercent}
        minimumTrackTintColor={PALETTE.accent}
        maximumTrackTintColor={`${PALETTE.white}66`}
        thumbTintColor={PALETTE.white}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TARGET_SIZE },
});
