import { StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText';

/** Floats above a chart. The spacers keep it over xRatio (0 to 1) and inside the chart's width. */
export function ChartTooltip({ point, xRatio }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={{ flex: xRatio }} />
      <View style={[styles.tooltip, { backgroundColor: colors.button }]}>
        <AppText variant="footnote" color="buttonLabel">
          {point.title}
        </AppText>
        <AppText variant="captionStrong" color="buttonLabel">
          {point.detail}
        </AppText>
      </View>
      <View style={{ flex: 1 - xRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -7,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 4, borderRadius: 10 },
});
