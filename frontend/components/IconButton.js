import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, iconSize = 24, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
