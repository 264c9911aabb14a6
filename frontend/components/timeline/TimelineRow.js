import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPrompt } from '../../content/catalog';
import { MOOD_LABELS } from '../../domain/mood';
import { useTagStore } from '../../stores/tagStore';
import { useColors } from '../../styles/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { Icon } from '../Icon';
import { MoodFace } from '../MoodFace';
import { Touchable } from '../Touchable';
import { HighlightedText } from './HighlightedText';

const FACE_SIZE = 40;
const FACE_TARGET_OFFSET = (MIN_TARGET_SIZE - FACE_SIZE) / 2;

function getRowTitle(row) {
  if (!row.journalEntryId) return 'Mood check-in';
  return row.title ?? findPrompt(row.promptId)?.text ?? 'Journal entry';
}

/** Names the other day of a pair whose two entries are on different days. */
function describeOtherDate({ localDate, journalDate, moodDate }, formatShortDate) {
  if (!journalDate || !moodDate || journalDate === moodDate) return null;
  return localDate === journalDate
    ? `Mood from ${formatShortDate(moodDate)}`
    : `Written ${formatShortDate(journalDate)}`;
}

function RowIcon({ mood }) {
  const colors = useColors();
  if (mood) return <MoodFace mood={mood} size={FACE_SIZE} />;
  return (
    <View style={[styles.icon, { backgroundColor: colors.border }]}>
      <Icon name="feather" size={22} color="textMuted" />
    </View>
  );
}

/** A journal entry, a mood entry or a linked pair. In a pair, the face opens the mood entry. */
export const TimelineRow = memo(function TimelineRow({ row, searchTerms }) {
  const navigation = useNavigation();
  const { formatShortDate, formatTime } = useDateFormatter();
  const tagNames = useTagStore((state) =>
    state.tags
      .filter((tag) => row.tagIds.includes(tag.id))
      .map((tag) => tag.name)
      .join(' · '),
  );
  const { journalEntryId, moodEntryId, mood, score } = row;
  const preview = row.preview || (mood ? `Feeling ${MOOD_LABELS[mood].toLowerCase()}` : '');
  const isPair = Boolean(journalEntryId && moodEntryId);
  const title = getRowTitle(row);
  const details = [formatTime(row.localTime), describeOtherDate(row, formatShortDate), tagNames]
    .filter(Boolean)
    .join(' · ');
  const moodSummary = mood && `${MOOD_LABELS[mood]}, score ${score}`;

  const openMoodEntry = () => navigation.navigate('MoodEntry', { moodEntryId });
  const openJournalEntry = () => navigation.navigate('JournalEditor', { journalEntryId });

  return (
    <View>
      <Card
        label={[title, moodSummary, preview, details].filter(Boolean).join('. ')}
        onPress={journalEntryId ? openJournalEntry : openMoodEntry}
        style={styles.card}
      >
        {isPair ? <View style={styles.icon} /> : <RowIcon mood={mood} />}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <HighlightedText
              text={title}
              searchTerms={searchTerms}
              variant="heading"
              numberOfLines={2}
              style={styles.title}
            />
            {mood && (
              <AppText variant="heading" color="primary">
                {score}
              </AppText>
            )}
          </View>
          {preview !== '' && (
            <HighlightedText
              text={preview}
              searchTerms={searchTerms}
              variant="caption"
              color="textMuted"
              numberOfLines={2}
            />
          )}
          <HighlightedText
            text={details}
            searchTerms={searchTerms}
            variant="footnote"
            color="textMuted"
            numberOfLines={2}
            style={styles.details}
          />
        </View>
      </Card>
      {isPair && (
        <Touchable label={`Edit mood: ${moodSummary}`} onPress={openMoodEntry} style={styles.face}>
          <MoodFace mood={mood} size={FACE_SIZE} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.gap },
  icon: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FACE_SIZE / 2,
  },
  // A sibling of the card, because a screen reader cannot reach a control inside another.
  face: {
    position: 'absolute',
    top: SPACING.card - FACE_TARGET_OFFSET,
    left: SPACING.card - FACE_TARGET_OFFSET,
    padding: FACE_TARGET_OFFSET,
  },
  content: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  details: { marginTop: 5 },
});
