import { StyleSheet, View } from 'react-native';
import { MOOD_COLORS, PALETTE } from '../styles/tokens';
import { Icon } from './Icon';

const MOOD_ICONS = {
  1: 'emoticon-cry-outline',
  2: 'emoticon-sad-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

export function MoodFace({ mood, size = 48 }) {
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.face, circle, { backgroundColor: MOOD_COLORS[mood] }]}>
      <Icon name={MOOD_ICONS[mood]} size={Math.round(size * 0.66)} color={PALETTE.navy} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
