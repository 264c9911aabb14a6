import { StyleSheet, View } from 'react-native';
import { FOCUS_LABELS, FOCUSES } from '../domain/focus';
import { useColors } from '../styles/theme';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { SessionArt } from './SessionArt';

const FOCUS_DESCRIPTIONS = {
  stress: 'Find room to breathe',
  sleep: 'Let the day go',
  confidence: 'Stand on steady ground',
  gratitude: 'Notice what’s good',
  motivation: 'Take the next small step',
};

export function FocusPicker({ value, onChange }) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.selectedBackground, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label="Focus" style={styles.list}>
      {FOCUSES.map((focus) => {
        const isSelected = focus === value;
        return (
          <Card
            key={focus}
            role="radio"
            label={FOCUS_LABELS[focus]}
            aria-checked={isSelected}
            onPress={() => onChange(focus)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <SessionArt seed={focus} focus={focus} size={46} />
            <View style={styles.text}>
              <AppText variant="heading">{FOCUS_LABELS[focus]}</AppText>
              <AppText variant="caption" color="textMuted">
                {FOCUS_DESCRIPTIONS[focus]}
              </AppText>
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'textMuted'}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: 7,
    paddingRight: SPACING.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  text: { flex: 1 },
});
