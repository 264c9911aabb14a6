import { View } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { BarRow } from '../../components/charts/BarRow';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { listWeekDates } from '../../domain/calendar';
import { getWeekday } from '../../domain/localDay';
import { getEmotionLabel } from '../../domain/mood';
import { formatCount } from '../../domain/text';
import { MOOD_COLORS } from '../../styles/tokens';
import { describePoints } from './findingText';
import { InsightCard } from './InsightCard';

const MAX_SCORE = 100;
const PRACTICE_NAMES = { practice: 'Practice', rest: 'Rest' };
const PERIOD_NAMES = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

/** names are those of the groups that share the highest score. */
function describeHighest(names, fallbackTitle) {
  if (names.length === 0 || names.length > 2) return fallbackTitle;
  return `${names.join(' and ')} ${names.length === 1 ? 'goes' : 'go'} with your best scores`;
}

function ScoreRows({ comparison, names, sampleUnit }) {
  const { groups, highestGroups } = comparison;

  function renderRow(group) {
    const score = Math.round(group.averageScore);
    const sampleText = formatCount(group.sampleSize, sampleUnit);
    return (
      <BarRow
        key={group.key}
        name={names[group.key]}
        detail={sampleText}
        valueText={score}
        summary={`${names[group.key]}, score ${score}, ${sampleText}`}
        ratio={score / MAX_SCORE}
        isMuted={highestGroups.length > 0 && !highestGroups.includes(group)}
      />
    );
  }

  return <View>{groups.filter((group) => group.sampleSize > 0).map(renderRow)}</View>;
}

export function PracticeCard({ practice }) {
  const [practiceScore, restScore] = practice.groups.map((group) => Math.round(group.averageScore));
  const difference = practiceScore - restScore;
  const direction = difference > 0 ? 'higher' : 'lower';
  const isClear = practice.highestGroups.length > 0;
  return (
    <InsightCard
      icon="meditation"
      topic="Practice days"
      title={
        isClear ? `Practice goes with ${direction} scores` : 'Your scores are similar either way'
      }
      detail={isClear ? `${Math.abs(difference)} points ${direction} on average` : 'Average score'}
    >
      <ScoreRows comparison={practice} names={PRACTICE_NAMES} sampleUnit="day" />
    </InsightCard>
  );
}

export function WeekdayCard({ weekdays, range, loggedDayCount }) {
  const { formatWeekday, formatShortWeekday } = useDateFormatter();
  const { groups, highestGroups } = weekdays;
  const weekDates = listWeekDates(range.endDate, range.firstWeekday);
  const getName = (group) =>
    formatWeekday(weekDates.find((date) => getWeekday(date) === group.key));
  const points = groups.map((group) => ({
    value: group.averageScore,
    title: getName(group),
    detail: `Score ${Math.round(group.averageScore)} · ${formatCount(group.sampleSize, 'day')}`,
    isMuted: highestGroups.length > 0 && !highestGroups.includes(group),
  }));
  return (
    <InsightCard
      icon="calendar-week"
      topic="Weekdays"
      title={describeHighest(highestGroups.map(getName), 'No weekday stands out')}
      detail={`Average score over ${formatCount(loggedDayCount, 'day')}`}
    >
      <BarChart
        points={points}
        xLabels={weekDates.map((date) => formatShortWeekday(date))}
        summary={describePoints('Score by weekday', points)}
      />
    </InsightCard>
  );
}

export function DayPeriodCard({ dayPeriods }) {
  const highestNames = dayPeriods.highestGroups.map(({ key }, index) =>
    index === 0 ? PERIOD_NAMES[key] : key,
  );
  return (
    <InsightCard
      icon="weather-sunset"
      topic="Time of day"
      title={describeHighest(highestNames, 'No time of day stands out')}
      detail="Average score"
    >
      <ScoreRows comparison={dayPeriods} names={PERIOD_NAMES} sampleUnit="mood" />
    </InsightCard>
  );
}

export function EmotionCard({ emotions }) {
  const { ranked, entryCount } = emotions;
  const highestCount = ranked[0].entryCount;
  const highestEmotions = ranked
    .filter((item) => item.entryCount === highestCount)
    .map((item) => item.emotion);
  return (
    <InsightCard
      icon="emoticon-outline"
      topic="Emotions"
      title={
        highestEmotions.length > 2
          ? 'You felt a mix of emotions'
          : `You most often felt ${highestEmotions.join(' and ')}`
      }
      detail={`From ${formatCount(entryCount, 'mood')} with emotions`}
    >
      <View>
        {ranked.map((item) => (
          <BarRow
            key={item.emotion}
            name={getEmotionLabel(item.emotion)}
            valueText={item.entryCount}
            summary={`${getEmotionLabel(item.emotion)}, ${formatCount(item.entryCount, 'time')}`}
            ratio={item.entryCount / highestCount}
            color={MOOD_COLORS[Math.round(item.mood)]}
            hasTrack={false}
          />
        ))}
      </View>
    </InsightCard>
  );
}
