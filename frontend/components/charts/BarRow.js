import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { MeterBar } from './MeterBar';

const NAME_WIDTH = 108;
/** Above this text size, the name takes a line of its own. */
const MAX_INLINE_FONT_SCALE = 1.2;

/** One row of a horizontal bar chart. summary is its accessible name; onPress makes it a button. */
export function BarRow({ name, detail, valueText, summary, onPress, ...barProps }) {
  const { fontScale } = useWindowDimensions();
  const nameWidth = fontScale > MAX_INLINE_FONT_SCALE ? '100%' : NAME_WIDTH * fontScale;
  const content = (
    <>
      <View style={{ width: nameWidth }}>
        <AppText>{name}</AppText>
        {detail && (
          <AppText variant="footnote" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        <MeterBar {...barProps} />
      </View>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {valueText}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={summary} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={summary} onPress={onPress} style={[styles.row, styles.target]}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  target: { minHeight: MIN_TARGET_SIZE },
  bar: { flex: 1 },
  value: { minWidth: 34 },
  chevron: { marginHorizontal: -5 },
});
