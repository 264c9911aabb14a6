import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useCoachStore } from '../../stores/coachStore';
import { SPACING } from '../../styles/tokens';

const COMMON_PROMPTS = ['Suggest a session', 'Reflect on my week'];
const PROMPTS_BY_ORIGIN = {
  Today: ['Help me unwind', 'How do I keep a daily habit?'],
  Library: ['Where should a beginner start?', 'How does hypnosis work?'],
  Journal: ['Give me something to write about', 'Help me name this feeling'],
  Insights: ['What does my mood average mean?', 'What do my top tags show?'],
};

/** Hidden while there is a draft, which leaves more of the thread visible above the keyboard. */
export function QuickPrompts({ origin, disabled }) {
  const hasDraft = useCoachStore((state) => state.draft !== '');
  const sendQuickPrompt = useCoachStore((state) => state.sendQuickPrompt);
  if (hasDraft) return null;
  return (
    <ScrollView
      horizontal
      scrollEnabled={!disabled}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {[...COMMON_PROMPTS, ...PROMPTS_BY_ORIGIN[origin]].map((prompt) => (
        <Chip
          key={prompt}
          label={prompt}
          disabled={disabled}
          onPress={() => sendQuickPrompt(prompt)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SPACING.screen, paddingTop: 4 },
});
