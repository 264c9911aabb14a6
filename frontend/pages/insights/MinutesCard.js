import { BarChart } from '../../components/charts/BarChart';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { formatCount } from '../../domain/text';
import { describePoints } from './findingText';
import { InsightCard } from './InsightCard';

const AXIS_STEP_MINUTES = 20;
const MAX_LABELED_WEEK_COUNT = 4;

function describeWeeks(weeks) {
  const [lastWeek, thisWeek] = weeks.slice(-2);
  if (thisWeek.minutes > 0) return `${formatCount(thisWeek.minutes, 'minute')} this week`;
  if (lastWeek.minutes > 0) return `${formatCount(lastWeek.minutes, 'minute')} last week`;
  return 'A new week, whenever you’re ready';
}

export function MinutesCard({ weeks }) {
  const { formatShortDate } = useDateFormatter();
  const points = weeks.map(({ startDate, endDate, minutes, sessionCount }, index) => ({
    value: minutes,
    title: `${formatShortDate(startDate)} to ${formatShortDate(endDate)}`,
    detail: `${formatCount(minutes, 'minute')} · ${formatCount(sessionCount, 'session')}`,
    isMuted: index < weeks.length - 1,
  }));
  const pastLabels = weeks.slice(0, -1).map((week) => formatShortDate(week.startDate));
  const shownLabels = weeks.length <= MAX_LABELED_WEEK_COUNT ? pastLabels : [pastLabels[0]];
  const totalMinutes = weeks.reduce((sum, week) => sum + week.minutes, 0);
  const peakMinutes = Math.max(...weeks.map((week) => week.minutes));
  return (
    <InsightCard
      icon="timer-sand"
      topic="Mindful minutes"
      title={describeWeeks(weeks)}
      detail={`${formatCount(totalMinutes, 'minute')} in ${weeks.length} weeks`}
    >
      <BarChart
        points={points}
        maxValue={Math.ceil(peakMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES}
        xLabels={[...shownLabels, 'This week']}
        summary={describePoints('Mindful minutes by week', points)}
      />
    </InsightCard>
  );
}
