import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { findPrompt } from '../../content/catalog';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { useFormStore } from './formContext';

const PROMPT_KINDS = {
  gratitude: { label: 'Gratitude', icon: 'hand-heart-outline' },
  checkin: { label: 'Check-in', icon: 'emoticon-outline' },
  reflection: { label: 'Reflection', icon: 'thought-bubble-outline' },
};

export function PromptSection() {
  const colors = useColors();
  const prompt = findPrompt(useFormStore((state) => state.form.promptId));
  const showNextPrompt = useFormStore((state) => state.showNextPrompt);
  const updateForm = useFormStore((state) => state.updateForm);

  if (!prompt) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(PROMPT_KINDS).map(([kind, { label, icon }]) => (
          <Chip
            key={kind}
            label={label}
            aria-label={`${label} prompt`}
            icon={icon}
            onPress={() => showNextPrompt(kind)}
          />
        ))}
      </ScrollView>
    );
  }
  return (
    <Card style={[styles.card, { backgroundColor: colors.selectedBackground }]}>
      <View style={styles.titleRow}>
        <AppText variant="captionStrong" color="primary" style={styles.kind}>
          {PROMPT_KINDS[prompt.kind].label} prompt
        </AppText>
        <IconButton
          label="Another prompt"
          icon="shuffle-variant"
          iconSize={20}
          color="primary"
          onPress={() => showNextPrompt(prompt.kind)}
        />
        <IconButton
          label="Remove prompt"
          icon="close"
          iconSize={20}
          color="primary"
          onPress={() => updateForm({ promptId: null })}
        />
      </View>
      <AppText variant="heading" aria-live="polite" style={styles.question}>
        {prompt.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  chips: { gap: 8, paddingHorizontal: SPACING.screen },
  card: { paddingTop: 0, paddingRight: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  kind: { flex: 1 },
  question: { marginTop: -4, marginRight: SPACING.gap },
});
