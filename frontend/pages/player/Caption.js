import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import CAPTIONS from '../../content/captions.json';
import { findCaptionText } from '../../domain/captions';
import { usePlayerStore } from '../../stores/playerStore';
import { PALETTE, TYPOGRAPHY } from '../../styles/tokens';

// Reserved whether or not there is text, so that the controls stay still between sentences.
const RESERVED_LINE_COUNT = 4;
const TIMER_TEXT = 'Nothing to do but sit. A bell will sound at the end.';
const FAILURE_TEXT = 'The audio stopped. Press Play to continue from where you were.';

/** The sentence being spoken, or why nothing is. */
export function Caption({ session }) {
  const { fontScale } = useWindowDimensions();
  const hasFailed = usePlayerStore((state) => state.hasFailed);
  const spokenText = usePlayerStore((state) =>
    session.kind === 'timer'
      ? TIMER_TEXT
      : findCaptionText(CAPTIONS[session.id] ?? [], state.positionSec),
  );
  const minHeight = RESERVED_LINE_COUNT * TYPOGRAPHY.body.lineHeight * Math.min(fontScale, 2);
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
