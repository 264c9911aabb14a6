import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../styles/theme';
import { COACH_BUTTON_CLEARANCE, SPACING } from '../styles/tokens';
import { useFocusedFieldScroll } from './hooks/useFocusedFieldScroll';

/**
 * The frame of a screen: background, safe areas and keyboard avoidance. footer stays above the
 * keyboard. In a tab, the tab bar covers the bottom inset.
 */
export function Screen({ isTab = false, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolling content with the screen margin and the standard gap between children. */
export function ScreenScrollView({ hasCoachButton = false, contentContainerStyle, ...props }) {
  const focusedFieldProps = useFocusedFieldScroll();
  return (
    <ScrollView
      {...focusedFieldProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        hasCoachButton && styles.coachButtonClearance,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: 4,
    paddingBottom: SPACING.screen,
  },
  coachButtonClearance: { paddingBottom: COACH_BUTTON_CLEARANCE },
});
