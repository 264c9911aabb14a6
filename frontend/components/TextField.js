import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '../styles/theme';
import { CARD_RADIUS, TYPOGRAPHY } from '../styles/tokens';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';

/** label is the accessible name. error is shown below the field, and trailing inside it. */
export function TextField({ label, error, icon, trailing, style, inputStyle, ...props }) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} color="textMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: CARD_RADIUS },
  icon: { marginLeft: 14, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { textAlignVertical: 'top', lineHeight: TYPOGRAPHY.body.lineHeight },
});
