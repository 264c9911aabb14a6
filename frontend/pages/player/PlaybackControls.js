import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE } from '../../styles/tokens';

const SEEK_STEP_SEC = 15;

export function PlaybackControls() {
  const isPlaying = usePlayerStore((state) => state.isPlaying);
  const pauseSession = usePlayerStore((state) => state.pauseSession);
  const resumeSession = usePlayerStore((state) => state.resumeSession);
  const seekBy = usePlayerStore((state) => state.seekBy);

  return (
    <View style={styles.row}>
      <IconButton
        label={`Back ${SEEK_STEP_SEC} seconds`}
        icon="rewind-15"
        iconSize={36}
        color={PALETTE.white}
        onPress={() => seekBy(-SEEK_STEP_SEC)}
        style={styles.seekButton}
      />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={42}
        color={PALETTE.navy}
        onPress={isPlaying ? pauseSession : resumeSession}
        style={styles.playButton}
      />
      <IconButton
        label={`Forward ${SEEK_STEP_SEC} seconds`}
        icon="fast-forward-15"
        iconSize={36}
        color={PALETTE.white}
        onPress={() => seekBy(SEEK_STEP_SEC)}
        style={styles.seekButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
  seekButton: { width: 60, height: 60 },
  playButton: { width: 80, height: 80, borderRadius: 40, backgroundColor: PALETTE.accent },
});
