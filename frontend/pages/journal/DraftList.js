import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/timeline/TimelineList';
import { findPrompt } from '../../content/catalog';
import { collapseWhitespace } from '../../domain/timeline';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

function DraftCard({ draft }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { journalEntryId, isEdit } = draft;
  const summary =
    collapseWhitespace(draft.title) ||
    collapseWhitespace(draft.preview) ||
    (findPrompt(draft.promptId)?.text ?? 'Untitled');
  const action = isEdit ? 'Continue editing' : 'Continue draft';
  return (
    <Card
      label={`${action}: ${summary}`}
      onPress={() => navigation.navigate('JournalEditor', { journalEntryId })}
      style={[styles.card, { backgroundColor: colors.selectedBackground }]}
    >
      <Icon name="file-document-edit-outline" size={26} color="primary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {summary}
        </AppText>
        <AppText variant="captionStrong" color="primary">
          {action}
        </AppText>
      </View>
      <Icon name="chevron-right" color="primary" />
    </Card>
  );
}

export function DraftList({ drafts, error }) {
  if (drafts.length === 0 && !error) return null;
  return (
    <View>
      <SectionHeading>Not saved yet</SectionHeading>
      <ErrorText message={error && 'We couldn’t load your drafts. Reopen the Journal to retry.'} />
      {drafts.map((draft) => (
        <DraftCard key={draft.journalEntryId} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    marginBottom: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingLeft: 24,
  },
  text: { flex: 1 },
});
