import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For screens with dark artwork behind the status bar. Applies only while the screen is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
