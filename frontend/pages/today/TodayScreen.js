import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { LandscapeHeader } from '../../components/LandscapeHeader';
import { LandscapeScrollView } from '../../components/LandscapeScrollView';
import { LoadingState } from '../../components/LoadingState';
import { RESET_SESSION_ID } from '../../content/catalog';
import { getDayPeriod } from '../../domain/localDay';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTodayStore } from '../../stores/todayStore';
import { COACH_BUTTON_CLEARANCE, PALETTE, SPACING } from '../../styles/tokens';
import { TodaySummary } from './TodaySummary';

const GREETINGS = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

export function TodayScreen({ navigation }) {
  const { formatLongDate } = useDateFormatter();
  const focus = useSettingsStore((state) => state.settings.focus) ?? 'stress';
  const { moment, summary, error, refreshToday } = useTodayStore((state) => state);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refreshToday} />;
    return summary ? <TodaySummary summary={summary} /> : <LoadingState />;
  }

  return (
    <LandscapeScrollView focus={focus}>
      <LandscapeHeader seed={moment.localDate} focus={focus} minHeight={272} horizonRatio={0.71}>
        <View>
          <AppText variant="caption" color={PALETTE.mist}>
            {formatLongDate(moment.localDate)}
          </AppText>
          <AppText variant="display" role="heading" color={PALETTE.white}>
            {GREETINGS[getDayPeriod(moment.localTime)]}
          </AppText>
        </View>
        <Button
          label="Reset"
          text="Reset · 5 min of calm"
          icon="weather-windy"
          variant="accent"
          onPress={() => navigation.navigate('Player', { sessionId: RESET_SESSION_ID })}
        />
      </LandscapeHeader>
      <View style={styles.content}>{renderContent()}</View>
    </LandscapeScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.card,
    paddingBottom: COACH_BUTTON_CLEARANCE,
  },
});
