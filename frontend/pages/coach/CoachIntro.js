import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/Screen';
import { SessionArt } from '../../components/SessionArt';
import { useSettingsStore } from '../../stores/settingsStore';
import { SPACING } from '../../styles/tokens';
import { UnsentCrisisNotice } from './CrisisNotice';
import { SharedDataCard } from './SharedData';

export function CoachIntro() {
  const focus = useSettingsStore((state) => state.settings.focus);
  return (
    <ScreenScrollView>
      <UnsentCrisisNotice />
      <View style={styles.greeting}>
        <SessionArt seed="coach" focus={focus} size={84} isRound />
        <AppText variant="title" role="heading" align="center">
          What’s on your mind?
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          Talk through your day or find a session. Your coach is an AI, not a therapist, and can
          make mistakes.
        </AppText>
      </View>
      <SharedDataCard />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: 8, paddingHorizontal: SPACING.gap, paddingVertical: 6 },
});
