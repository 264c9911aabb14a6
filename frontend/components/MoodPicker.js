import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS, MOODS } from '../domain/mood';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { MoodFace } from './MoodFace';
import { Touchable } from './Touchable';

export function MoodPicker({ label = 'Mood', value, onChange, faceSize = 48 }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            label={MOOD_LABELS[mood]}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
              <MoodFace mood={mood} size={faceSize} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {MOOD_LABELS[mood]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 40, borderColor: 'transparent' },
});
