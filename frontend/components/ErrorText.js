import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows and announces an inline error. Renders nothing without a message. */
export function ErrorText({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
