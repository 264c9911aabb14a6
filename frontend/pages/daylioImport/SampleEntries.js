import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { MoodFace } from '../../components/MoodFace';
import { createMoodLookup } from '../../domain/daylioImport';
import { MOOD_LABELS } from '../../domain/mood';
import { SPACING } from '../../styles/tokens';

const SAMPLE_SIZE = 3;

function SampleEntry({ entry, mood }) {
  const { formatDateWithYear, formatTime } = useDateFormatter();
  const note = [entry.title, entry.note].filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  const details = [MOOD_LABELS[mood], formatTime(entry.localTime), ...entry.tagNames];
  return (
    <View accessible style={styles.entry}>
      <MoodFace mood={mood} size={40} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatDateWithYear(entry.localDate)}</AppText>
        {note !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {note}
          </AppText>
        )}
        <AppText variant="footnote" color="textMuted" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

export function SampleEntries({ entries, moodLabels }) {
  const getMood = createMoodLookup(moodLabels);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        A first look
      </AppText>
      {entries.slice(0, SAMPLE_SIZE).map((entry) => (
        <SampleEntry key={entry.importKey} entry={entry} mood={getMood(entry)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  entry: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
