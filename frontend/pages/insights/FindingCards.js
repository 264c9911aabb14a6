import { memo } from 'react';
import { DeferredContent } from './DeferredContent';
import { MinutesCard } from './MinutesCard';
import { MissingMoodsCard } from './MissingMoodsCard';
import { MoodCard } from './MoodCard';
import { DayPeriodCard, EmotionCard, PracticeCard, WeekdayCard } from './PatternCards';
import { PendingFindingsCard } from './PendingFindingsCard';
import { ScoreCard } from './ScoreCard';
import { PendingEffectsCard, SessionEffectsCard } from './SessionEffectsCard';
import { TagImpactCard } from './TagImpactCard';

/** Memoized, so that paging the calendar does not redraw the charts. */
export const FindingCards = memo(function FindingCards({ insights, sessionEffects }) {
  const { range, summary, loggedDayCount, weeks, tags, practice, weekdays, dayPeriods, emotions } =
    insights;
  const hasMoods = summary.entryCount > 0;
  return (
    <>
      {hasMoods && <MoodCard insights={insights} />}
      {tags.missingEntryCount > 0 && <MissingMoodsCard insights={insights} />}
      {tags.hasResult && <TagImpactCard tags={tags} entryCount={summary.entryCount} />}
      <DeferredContent>
        {sessionEffects.hasResult && <SessionEffectsCard sessionEffects={sessionEffects} />}
        {weeks.some((week) => week.minutes > 0) && <MinutesCard weeks={weeks} />}
        {hasMoods && <ScoreCard insights={insights} />}
        {practice.hasResult && <PracticeCard practice={practice} />}
        {weekdays.hasResult && (
          <WeekdayCard weekdays={weekdays} range={range} loggedDayCount={loggedDayCount} />
        )}
        {dayPeriods.hasResult && <DayPeriodCard dayPeriods={dayPeriods} />}
        {emotions.hasResult && <EmotionCard emotions={emotions} />}
        {hasMoods && !sessionEffects.hasResult && (
          <PendingEffectsCard mostPaired={sessionEffects.mostPaired} />
        )}
        {hasMoods && <PendingFindingsCard insights={insights} />}
      </DeferredContent>
    </>
  );
});
