import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Confetti } from '../../components/Confetti';
import { Icon } from '../../components/Icon';
import { MoodFace } from '../../components/MoodFace';
import { NewBadges } from '../../components/NewBadges';
import { Sheet } from '../../components/Sheet';
import { computeScoreParts, MOOD_LABELS } from '../../domain/mood';
import { PALETTE, SPACING } from '../../styles/tokens';
import { ScoreDial } from './ScoreDial';

const MOOD_MESSAGES = {
  1: 'That sounds hard. Noticing it is a kindness to yourself.',
  2: 'Heavy days count too. Go gently.',
  3: 'Okay is a fine place to be.',
  4: 'Good to hear. Let it sink in for a moment.',
  5: 'Lovely. This one is worth remembering.',
};

function ScorePart({ label, points, children }) {
  return (
    <View accessible style={styles.part}>
      {children}
      <AppText style={styles.partLabel}>{label}</AppText>
      <AppText variant="bodyStrong" color="primary">{`+${points}`}</AppText>
    </View>
  );
}

export function ScoreSheet({ entry, newBadgeCodes, onDone }) {
  const { moodPoints, gratitudePoints } = computeScoreParts(entry.mood, entry.gratitude);
  return (
    <Sheet
      title="Your happiness score"
      onClose={onDone}
      footer={<Button label="Done" onPress={onDone} />}
      overlay={newBadgeCodes.length > 0 && <Confetti />}
    >
      <ScoreDial score={entry.score} mood={entry.mood} />
      <AppText color="textMuted" align="center">
        {MOOD_MESSAGES[entry.mood]}
      </AppText>
      <Card style={styles.parts}>
        <ScorePart label={`Feeling ${MOOD_LABELS[entry.mood].toLowerCase()}`} points={moodPoints}>
          <MoodFace mood={entry.mood} size={26} />
        </ScorePart>
        {gratitudePoints > 0 && (
          <ScorePart label="Gratitude" points={gratitudePoints}>
            <Icon name="heart" size={26} color={PALETTE.heart} />
          </ScorePart>
        )}
      </Card>
      <NewBadges codes={newBadgeCodes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  parts: { gap: SPACING.gap },
  part: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  partLabel: { flex: 1 },
});
