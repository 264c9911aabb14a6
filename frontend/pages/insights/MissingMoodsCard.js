import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MeterBar } from '../../components/charts/MeterBar';
import { EmptyState } from '../../components/EmptyState';
import { MIN_TAG_IMPACT_ENTRY_COUNT } from '../../domain/tagImpact';
import { describeMissingMoods } from './findingText';
import { InsightCard } from './InsightCard';

/** Stands in for the tag lists, and for the charts too while the range has no mood. */
export function MissingMoodsCard({ insights }) {
  const navigation = useNavigation();
  const { range, summary, tags } = insights;
  const title = describeMissingMoods(tags.missingEntryCount);
  const openMoodEntry = () => navigation.navigate('MoodEntry');

  if (summary.entryCount === 0) {
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          title={title}
          message={`No moods in the last ${range.dayCount} days. One is enough to start your charts.`}
        >
          <Button label="Log a mood" onPress={openMoodEntry} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <InsightCard
      icon="tag-outline"
      topic="Tags"
      title={title}
      detail={`${summary.entryCount} of ${MIN_TAG_IMPACT_ENTRY_COUNT} so far. Add tags to learn what goes with your better days.`}
    >
      <MeterBar ratio={summary.entryCount / MIN_TAG_IMPACT_ENTRY_COUNT} />
      <Button label="Log a mood" variant="secondary" isCompact onPress={openMoodEntry} />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
});
