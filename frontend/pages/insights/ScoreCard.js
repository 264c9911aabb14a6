import { BarChart } from '../../components/charts/BarChart';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { formatCount } from '../../domain/text';
import { describeExtremes, describeSample, describeTrend } from './findingText';
import { InsightCard } from './InsightCard';
import { useDayLabels } from './useDayLabels';

export function ScoreCard({ insights }) {
  const { days, summary, previousSummary } = insights;
  const { formatLongDate } = useDateFormatter();
  const points = days.map(({ localDate, score, entryCount }) => ({
    value: score,
    title: formatLongDate(localDate),
    detail: entryCount > 0 && `Score ${Math.round(score)} · ${formatCount(entryCount, 'mood')}`,
  }));
  const verb = summary.entryCount === 1 ? 'was' : 'averaged';
  return (
    <InsightCard
      icon="white-balance-sunny"
      topic="Happiness score"
      title={`Your score ${verb} ${describeTrend(summary.score, previousSummary?.score, 0)}`}
      detail={describeSample(insights)}
    >
      <BarChart
        points={points}
        xLabels={useDayLabels(days)}
        summary={describeExtremes('Score by day', points)}
      />
    </InsightCard>
  );
}
