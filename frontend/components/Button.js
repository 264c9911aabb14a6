import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../styles/theme';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, PALETTE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getVariantColors(variant, colors) {
  return {
    primary: [colors.button, colors.buttonLabel],
    accent: [PALETTE.accent, PALETTE.navy],
    secondary: [colors.selectedBackground, colors.primary],
    danger: [colors.danger, colors.background],
    link: ['transparent', colors.primary],
    dangerLink: ['transparent', colors.danger],
  }[variant];
}

/** label is the accessible name, and also the visible text unless text is given. */
export function Button({
  label,
  text = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const [backgroundColor, color] = getVariantColors(variant, useColors());
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'heading'}
        color={color}
        align="center"
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16, gap: 6 },
  text: { flexShrink: 1 },
});
