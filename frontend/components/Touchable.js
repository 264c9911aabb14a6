import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../stores/context';

const SELECTION_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: an accessible name, pressed feedback and haptics on selection. */
export function Touchable({ label, role = 'button', onPress, disabled, style, ...props }) {
  const { haptics } = useServices();

  function handlePress(event) {
    if (SELECTION_ROLES.includes(role)) haptics.playSelection();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
