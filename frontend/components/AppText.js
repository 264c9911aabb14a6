import { Text } from 'react-native';
import { useColors } from '../styles/theme';
import { TYPOGRAPHY } from '../styles/tokens';

// Large headings scale less than body text, so that one word still fits a 320-point screen.
const MAX_FONT_SCALES = { display: 1.3, title: 1.6 };

/** color is a theme token's name, such as "textMuted", or a PALETTE value. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TYPOGRAPHY[variant], { color: colors[color] ?? color, textAlign: align }, style]}
      {...props}
    />
  );
}
