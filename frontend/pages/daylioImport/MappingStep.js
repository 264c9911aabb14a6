import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodPicker } from '../../components/MoodPicker';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { formatCount } from '../../domain/text';
import { useDaylioStore } from '../../stores/daylioStore';
import { SPACING } from '../../styles/tokens';

const MoodLabelCard = memo(function MoodLabelCard({ moodLabel }) {
  const mapMoodLabel = useDaylioStore((state) => state.mapMoodLabel);
  const { key, label, entryCount, mood } = moodLabel;
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCount(entryCount, 'entry', 'entries')}
        </AppText>
      </View>
      <MoodPicker
        label={`Face for ${label}`}
        faceSize={40}
        value={mood}
        onChange={(newMood) => mapMoodLabel(key, newMood)}
      />
    </Card>
  );
});

export function MappingStep() {
  const moodLabels = useDaylioStore((state) => state.moodLabels);
  const showPreview = useDaylioStore((state) => state.showPreview);
  const unmappedCount = moodLabels.filter(({ mood }) => mood === null).length;
  const buttonLabel =
    unmappedCount > 0 ? `${formatCount(unmappedCount, 'mood')} to match` : 'Continue';

  return (
    <Screen
      footer={<Button label={buttonLabel} disabled={unmappedCount > 0} onPress={showPreview} />}
    >
      <StackHeader title="Match your moods" />
      <FlatList
        data={moodLabels}
        renderItem={({ item }) => <MoodLabelCard moodLabel={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText color="textMuted">Choose the face that fits each of your Daylio moods.</AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  card: { gap: 10 },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.gap },
  label: { flex: 1 },
});
