import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useColors } from '../styles/theme';
import { CARD_RADIUS, SPACING } from '../styles/tokens';
import { AppText } from './AppText';

const BASE_DURATION_MS = 1200;
const DURATION_PER_CHARACTER_MS = 55;

export function showToast(message) {
  // A toast covers the header's controls, so it stays only as long as reading it takes.
  const visibilityTime = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  Toast.show({ type: 'message', text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }) {
  const colors = useColors();
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <AppText variant="captionStrong" color="background" align="center">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_TYPES = { message: ({ text1 }) => <ToastMessage message={text1} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_TYPES} topOffset={insets.top + SPACING.gap} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.screen,
    padding: SPACING.card,
    borderRadius: CARD_RADIUS,
  },
});
