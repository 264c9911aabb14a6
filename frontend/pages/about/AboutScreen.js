import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InfoCard } from '../../components/InfoCard';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SessionArt } from '../../components/SessionArt';
import { StackHeader } from '../../components/StackHeader';
import appPackage from '../../package.json';

const TOPICS = [
  {
    icon: 'waveform',
    title: 'How it was made',
    text: 'The scripts, prompts and affirmations are AI-written, and the voice is synthetic. The coach is an AI too, and it can be wrong.',
  },
  {
    icon: 'hand-heart-outline',
    title: 'Not medical care',
    text: 'Stillmere is for everyday wellbeing. It doesn’t replace a doctor or therapist. If you’re in danger, call your local emergency number.',
  },
  {
    icon: 'chart-arc',
    title: 'Your happiness score',
    text: 'Your mood gives up to 80 points, and each of your first two gratitude lines adds 10. It’s a snapshot, never a grade.',
  },
  {
    icon: 'script-text-outline',
    title: 'With thanks',
    text: 'The voice is CMU ARCTIC SLT, by Carnegie Mellon University and the HTS Working Group. The typefaces are Montserrat and Figtree, and the icons are Material Design Icons.',
  },
];

export function AboutScreen() {
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenScrollView tabIndex={0}>
        <View style={styles.brand}>
          <SessionArt seed="stillmere" focus="stress" size={96} isRound />
          <AppText variant="title" style={styles.name}>
            Stillmere
          </AppText>
          <AppText variant="caption" color="textMuted">{`Version ${appPackage.version}`}</AppText>
        </View>
        {TOPICS.map((topic) => (
          <InfoCard key={topic.title} {...topic} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingBottom: 8 },
  name: { marginTop: 10 },
});
