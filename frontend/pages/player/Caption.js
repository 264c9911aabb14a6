import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import CAPTIONS from '../../content/captions.json';
import { findCaptionText } from '../../domain/captions';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE, TYPOGRAPHY } from '../../styles/tokens';

const TIMER_TEXT = 'Nothing to do but sit.\nA bell will sound at the end.';
const FAILURE_TEXT = 'The audio stopped. Press Play to continue from where you were.';

function getCaptionText(session, positionSec) {
  if (session.kind === 'timer') return TIMER_TEXT;
  const captions = CAPTIONS[session.id] ?? [];
  // An affirmation is too quiet to hear, so its text stays up until the next one.
  if (session.kind === 'subliminal') {
    return findCaptionText(captions, positionSec, Infinity) ?? captions[0]?.text;
  }
  if (positionSec < captions[0]?.startSec) return session.description;
  return findCaptionText(captions, positionSec);
}

/** The sentence being spoken, or why nothing is. */
export function Caption({ session }) {
  const { fontScale } = useWindowDimensions();
  const hasFailed = usePlayerStore((state) => state.hasFailed);
  const spokenText = usePlayerStore((state) => getCaptionText(session, state.positionSec));
  // Reserved whether or not there is text, so that the controls stay still between sentences.
  const lineCount = session.kind === 'subliminal' ? 2 : 3;
  const minHeight = lineCount * TYPOGRAPHY.body.lineHeight * Math.min(fontScale, 2);
  return (
    <View style={[styles.frame, { minHeight }]}>
      <AppText role={hasFailed ? 'alert' : undefined} color={PALETTE.mist} align="center">
        {hasFailed ? FAILURE_TEXT : spokenText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
