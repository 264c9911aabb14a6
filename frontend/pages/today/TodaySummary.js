import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatSessionLength, SessionRow } from '../../components/SessionRow';
import { StatTile, StatTileRow } from '../../components/StatTile';
import { PALETTE } from '../../styles/tokens';
import { MoodCheckInCard } from './MoodCheckInCard';

export function TodaySummary({ summary }) {
  const navigation = useNavigation();
  const { streak, minutesToday, suggestion, affirmation } = summary;
  return (
    <>
      <StatTileRow>
        <StatTile icon="fire" iconColor={PALETTE.flame} value={streak} caption="day streak" />
        <StatTile
          icon="timer-sand"
          value={minutesToday}
          caption={minutesToday === 1 ? 'minute today' : 'minutes today'}
        />
      </StatTileRow>
      <MoodCheckInCard />
      <SessionRow
        session={suggestion.session}
        detail={`${suggestion.reason} · ${formatSessionLength(suggestion.session)}`}
        onPress={() => navigation.navigate('Player', { sessionId: suggestion.session.id })}
      />
      <View accessible style={styles.affirmation}>
        <AppText variant="caption" color="textMuted">
          Today’s affirmation
        </AppText>
        <AppText variant="heading">{affirmation.text}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The right padding keeps the text clear of the floating coach button.
  affirmation: { gap: 2, paddingTop: 4, paddingLeft: 4, paddingRight: 60 },
});
