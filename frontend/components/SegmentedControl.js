import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** options is an array of {value, label}. Segments wrap when large text makes them too wide. */
export function SegmentedControl({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.border },
              isSelected && { backgroundColor: colors.card },
            ]}
          >
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 12 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 12,
  },
});
