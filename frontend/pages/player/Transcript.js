import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import CAPTIONS from '../../content/captions.json';
import { formatTrackTime, listDistinctTexts } from '../../domain/captions';
import { SPACING } from '../../styles/tokens';

export function getTranscriptTitle(session) {
  return session.kind === 'subliminal' ? 'Affirmations' : 'Transcript';
}

function AffirmationList({ captions }) {
  return listDistinctTexts(captions).map((text) => <AppText key={text}>{text}</AppText>);
}

function TranscriptLines({ captions }) {
  return captions.map(({ startSec, text }) => (
    <View key={startSec} accessible style={styles.line}>
      <AppText variant="caption" color="textMuted" style={styles.time}>
        {formatTrackTime(Math.floor(startSec))}
      </AppText>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));
}

export function Transcript({ session, onClose }) {
  const Lines = session.kind === 'subliminal' ? AffirmationList : TranscriptLines;
  return (
    <>
      <AppText color="textMuted" align="center">
        {session.description}
      </AppText>
      <Button label="Back to the session" variant="secondary" isCompact onPress={onClose} />
      <Card style={styles.card}>
        <Lines captions={CAPTIONS[session.id] ?? []} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
