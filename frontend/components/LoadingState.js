import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../styles/theme';

export function LoadingState() {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: 32 },
});
