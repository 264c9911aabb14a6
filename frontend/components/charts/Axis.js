import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** A chart's width is fixed, so its labels scale less than other text. */
export function AxisLabel(props) {
  return (
    <AppText
      variant="footnote"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...props}
    />
  );
}

/** Centers each label under its column, or else spreads the labels from edge to edge. */
export function XAxis({ labels, isPerColumn }) {
  function getAlignment(index) {
    if (isPerColumn) return 'center';
    if (index === 0) return 'left';
    return index === labels.length - 1 ? 'right' : 'center';
  }

  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <AxisLabel key={index} align={getAlignment(index)} style={styles.label}>
          {label}
        </AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1 },
});
