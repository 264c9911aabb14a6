import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../styles/theme';

/** A decorative glyph. color is a theme token's name or a PALETTE value. */
export function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
