import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MoodLineChart } from '../../components/charts/MoodLineChart';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { MOOD_LABELS } from '../../domain/mood';
import { computeMovingAverage } from '../../domain/statistics';
import { formatCount } from '../../domain/text';
import { useColors } from '../../styles/theme';
import { MOOD_COLORS, SPACING } from '../../styles/tokens';
import { describeExtremes, describeSample, describeTrend, formatMood } from './findingText';
import { InsightCard } from './InsightCard';
import { useDayLabels } from './useDayLabels';

/** Over more days, a line through the daily values is too jagged to read. */
const MAX_UNSMOOTHED_DAY_COUNT = 30;
const SMOOTHING_RADIUS = 3;

function MoodDistribution({ moodCounts }) {
  const colors = useColors();
  const summary = moodCounts
    .map(({ mood, entryCount }) => `${MOOD_LABELS[mood]}: ${formatCount(entryCount, 'time')}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.distribution, { borderColor: colors.border }]}
    >
      <View style={styles.segments}>
        {moodCounts
          .filter(({ entryCount }) => entryCount > 0)
          .map(({ mood, entryCount }) => (
            <View key={mood} style={{ flex: entryCount, backgroundColor: MOOD_COLORS[mood] }} />
          ))}
      </View>
      <View style={styles.legend}>
        {moodCounts.map(({ mood, entryCount }) => (
          <View key={mood} style={styles.legendItem}>
            <AppText variant="captionStrong">{entryCount}</AppText>
            <View style={styles.legendName}>
              <View style={[styles.swatch, { backgroundColor: MOOD_COLORS[mood] }]} />
              <AppText variant="footnote" color="textMuted">
                {MOOD_LABELS[mood]}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function MoodCard({ insights }) {
  const { days, summary, previousSummary, moodCounts } = insights;
  const { formatLongDate } = useDateFormatter();
  const dailyMoods = days.map((day) => day.mood);
  const isSmoothed = days.length > MAX_UNSMOOTHED_DAY_COUNT;
  const points = days.map(({ localDate, mood, entryCount }) => ({
    value: mood,
    title: formatLongDate(localDate),
    detail: entryCount > 0 && `${formatMood(mood)} · ${formatCount(entryCount, 'mood')}`,
  }));
  return (
    <InsightCard
      icon="chart-bell-curve-cumulative"
      topic="Mood"
      title={
        summary.entryCount === 1
          ? `You felt ${MOOD_LABELS[summary.mood].toLowerCase()}`
          : `You averaged ${describeTrend(summary.mood, previousSummary?.mood, 1)}`
      }
      detail={`${describeSample(insights)}, ${isSmoothed ? 'with a weekly trend line' : 'rated 1 to 5'}`}
    >
      <MoodLineChart
        points={points}
        lineValues={isSmoothed ? computeMovingAverage(dailyMoods, SMOOTHING_RADIUS) : dailyMoods}
        xLabels={useDayLabels(days)}
        summary={describeExtremes('Mood by day', points)}
      />
      {summary.entryCount > 1 && <MoodDistribution moodCounts={moodCounts} />}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  distribution: { gap: 8, paddingTop: SPACING.card, borderTopWidth: 1 },
  segments: { flexDirection: 'row', gap: 2, height: 10, borderRadius: 5, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
  legendItem: { alignItems: 'center' },
  legendName: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
