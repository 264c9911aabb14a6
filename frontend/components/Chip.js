import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With isSelected it is a checkbox, or a radio if role says so. Without, it is a button. */
export function Chip({ label, icon, isSelected, ...props }) {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.selectedBackground : colors.card,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={color} />}
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          style={styles.text}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({ style, ...props }) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 15,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: 22,
  },
  text: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
});
