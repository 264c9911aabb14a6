import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { ErrorText } from './ErrorText';

/** Explains, below a SettingsRow, why its change failed. children offer a remedy. */
export function SettingsRowError({ message, children }) {
  if (!message) return null;
  return (
    <View style={styles.container}>
      <ErrorText message={message} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
