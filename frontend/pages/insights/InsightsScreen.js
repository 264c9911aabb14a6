import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { RANGE_DAY_COUNTS } from '../../domain/insights';
import { useInsightsStore } from '../../stores/insightsStore';
import { SPACING } from '../../styles/tokens';
import { BadgesCard } from './BadgesCard';
import { CalendarCard } from './CalendarCard';
import { DeferredContent } from './DeferredContent';
import { FindingCards } from './FindingCards';

const RANGE_OPTIONS = RANGE_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen() {
  const { dayCount, insights, sessionEffects, calendar, badges, error, loadInsights } =
    useInsightsStore((state) => state);
  useReloadWhenStale(loadInsights);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={loadInsights} />;
    if (!insights) return <LoadingState />;
    const { endDate, firstWeekday } = insights.range;
    return (
      <>
        <FindingCards insights={insights} sessionEffects={sessionEffects} />
        <DeferredContent>
          {calendar.firstMonth && (
            <CalendarCard calendar={calendar} todayDate={endDate} firstWeekday={firstWeekday} />
          )}
          <BadgesCard badges={badges} />
        </DeferredContent>
      </>
    );
  }

  return (
    <Screen isTab>
      <TabHeader title="Insights" />
      <View style={styles.rangeSelector}>
        <SegmentedControl
          label="Range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={loadInsights}
        />
      </View>
      <ScreenScrollView hasCoachButton>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangeSelector: { paddingHorizontal: SPACING.screen, paddingBottom: 8 },
});
