import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { XAxis } from '../../components/charts/Axis';
import { Chip, ChipGroup } from '../../components/Chip';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { addMonths, getMonth, listMonthWeeks, listYearJumps } from '../../domain/calendar';
import { formatCount } from '../../domain/text';
import { useInsightsStore } from '../../stores/insightsStore';
import { MIN_TARGET_SIZE } from '../../styles/tokens';
import { CalendarDay } from './CalendarDay';
import { InsightCard } from './InsightCard';

const MIN_GOOD_MOOD = 4;

function describeMonth(days) {
  const moods = days.filter((day) => day.mood !== null).map((day) => Math.round(day.mood));
  if (moods.length === 0) return 'No moods in this month';
  const goodDayCount = moods.filter((mood) => mood >= MIN_GOOD_MOOD).length;
  if (goodDayCount === 0 || moods.length === 1)
    return `You checked in on ${formatCount(moods.length, 'day')}`;
  return `${goodDayCount} of ${formatCount(moods.length, 'day')} felt good or great`;
}

function MonthNavigator({ month, firstMonth, lastMonth }) {
  const { formatMonth } = useDateFormatter();
  const selectMonth = useInsightsStore((state) => state.selectMonth);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const yearJumps = listYearJumps(month, firstMonth, lastMonth);
  const monthName = formatMonth(`${month}-01`);
  const title = (
    <AppText variant="bodyStrong" align="center" aria-live="polite" style={styles.monthName}>
      {monthName}
    </AppText>
  );

  function jumpToMonth(newMonth) {
    setIsSheetOpen(false);
    selectMonth(newMonth);
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        label="Previous month"
        icon="chevron-left"
        disabled={month <= firstMonth}
        onPress={() => selectMonth(addMonths(month, -1))}
      />
      {yearJumps.length > 1 ? (
        <Touchable
          label={`${monthName}, choose a year`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.yearButton}
        >
          {title}
          <Icon name="menu-down" size={22} />
        </Touchable>
      ) : (
        title
      )}
      <IconButton
        label="Next month"
        icon="chevron-right"
        disabled={month >= lastMonth}
        onPress={() => selectMonth(addMonths(month, 1))}
      />
      {isSheetOpen && (
        <Sheet title="Go to a year" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup role="radiogroup" aria-label="Year" style={styles.years}>
            {yearJumps.map((jump) => (
              <Chip
                key={jump.year}
                role="radio"
                label={String(jump.year)}
                isSelected={jump.month === month}
                onPress={() => jumpToMonth(jump.month)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </View>
  );
}

export function CalendarCard({ calendar, todayDate, firstWeekday }) {
  const { formatShortWeekday } = useDateFormatter();
  const { month, firstMonth, days } = calendar;
  const weeks = listMonthWeeks(month, firstWeekday);

  function renderDate(localDate) {
    if (getMonth(localDate) !== month) return <View key={localDate} style={styles.blankCell} />;
    const day = days.find((entryDay) => entryDay.localDate === localDate);
    return <CalendarDay key={localDate} localDate={localDate} day={day} todayDate={todayDate} />;
  }

  return (
    <InsightCard icon="calendar-blank-outline" topic="Mood calendar" title={describeMonth(days)}>
      <View style={styles.calendar}>
        <MonthNavigator month={month} firstMonth={firstMonth} lastMonth={getMonth(todayDate)} />
        <View aria-hidden>
          <XAxis labels={weeks[0].map((date) => formatShortWeekday(date))} isPerColumn />
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDate)}
          </View>
        ))}
      </View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  // The grid takes most of the card's padding, which widens each day's target.
  calendar: { gap: 2, marginHorizontal: -10, marginTop: -6, marginBottom: -4 },
  navigator: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  yearButton: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  monthName: { flexShrink: 1 },
  years: { justifyContent: 'center' },
  week: { flexDirection: 'row' },
  blankCell: { flex: 1 },
});
