import { StyleSheet, View } from 'react-native';
import { Landscape } from './Landscape';

/** A square or round cover. */
export function SessionArt({ seed, focus, size = 64, isRound = false }) {
  return (
    <View
      style={[styles.frame, { width: size, height: size, borderRadius: size / (isRound ? 2 : 6) }]}
    >
      <Landscape seed={seed} focus={focus} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
