import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SessionArt } from '../../components/SessionArt';
import { formatSessionLength } from '../../components/SessionRow';
import { Touchable } from '../../components/Touchable';
import {
  MIN_CLEAR_MOOD_CHANGE,
  MIN_PAIR_COUNT,
  SUMMARIZED_LOG_LIMIT,
} from '../../domain/sessionEffects';
import { formatCount } from '../../domain/text';
import { useColors } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { formatSigned } from './findingText';
import { LandscapeCard } from './LandscapeCard';

const COLLAPSED_ROW_COUNT = 3;
const CARD_PROPS = { icon: 'heart-pulse', topic: 'What helps you' };

function SessionEffectRow({ session, sampleText, valueText, valueDescription, isPositive }) {
  const navigation = useNavigation();
  const colors = useColors();
  const backgroundColor = isPositive ? colors.selectedBackground : colors.background;
  return (
    <Touchable
      label={`${session.title}, ${valueDescription}`}
      accessibilityHint="Plays this session"
      onPress={() => navigation.navigate('Player', { sessionId: session.id })}
      style={styles.row}
    >
      <SessionArt seed={session.id} focus={session.focus} size={52} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{session.title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {[formatSessionLength(session), sampleText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={[styles.value, { backgroundColor }]}>
        <AppText variant="captionStrong" color={isPositive ? 'primary' : 'textMuted'}>
          {valueText}
        </AppText>
      </View>
    </Touchable>
  );
}

export function PendingEffectsCard({ mostPaired }) {
  const progressText = mostPaired && `${mostPaired.pairCount} of ${MIN_PAIR_COUNT}`;
  return (
    <LandscapeCard
      {...CARD_PROPS}
      title="Find out which sessions suit you best"
      detail={`Log a mood before a session and again just after it. Once you’ve done that ${MIN_PAIR_COUNT} times with the same session, the change shows here.`}
    >
      {mostPaired && (
        <SessionEffectRow
          session={mostPaired.session}
          valueText={progressText}
          valueDescription={`${progressText} comparisons`}
        />
      )}
    </LandscapeCard>
  );
}

export function SessionEffectsCard({ sessionEffects }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { ranked } = sessionEffects;

  function renderRow({ session, pairCount, averageMoodChange }) {
    const changeText = formatSigned(averageMoodChange, 1);
    const sampleText = formatCount(pairCount, 'comparison');
    return (
      <SessionEffectRow
        key={session.id}
        session={session}
        sampleText={sampleText}
        valueText={changeText}
        valueDescription={`mood ${changeText}, ${sampleText}`}
        isPositive={averageMoodChange >= MIN_CLEAR_MOOD_CHANGE}
      />
    );
  }

  return (
    <LandscapeCard
      {...CARD_PROPS}
      title={
        ranked[0].averageMoodChange >= MIN_CLEAR_MOOD_CHANGE
          ? `${ranked[0].session.title} goes with your biggest lift`
          : 'No session stands out yet'
      }
      detail={`Average mood change from before to just after, in up to ${SUMMARIZED_LOG_LIMIT} recent sessions`}
    >
      {(isExpanded ? ranked : ranked.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
      {ranked.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${ranked.length}`}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
  value: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 16 },
  toggle: { marginVertical: -8 },
});
