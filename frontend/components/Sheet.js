import { useIsFocused } from '@react-navigation/native';
import { useContext, useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../styles/theme';
import { PALETTE, SPACING } from '../styles/tokens';
import { AppCoveredContext } from './AppCoveredContext';
import { AppText } from './AppText';
import { useReducedMotion } from './hooks/useReducedMotion';

/**
 * A bottom sheet, shown while it is mounted. Android Back and a tap outside call onClose.
 * footer stays visible while children scroll, and overlay is drawn over the whole window.
 * Show one sheet at a time: iOS presents only one.
 */
export function Sheet({ title, onClose, onShow, overlay, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isAppCovered = useContext(AppCoveredContext);
  const isScreenFocused = useIsFocused();

  // KeyboardAvoidingView does not notice a keyboard that was already open when it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A native modal would stay above the lock cover, and above a screen that a widget link opens.
  if (isAppCovered || !isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.screen }]}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        {overlay}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PALETTE.scrim },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    overflow: 'hidden',
  },
  content: { gap: SPACING.gap, padding: SPACING.screen, paddingTop: 28 },
  footer: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
