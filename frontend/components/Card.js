import { StyleSheet, View } from 'react-native';
import { useColors } from '../styles/theme';
import { CARD_RADIUS, CARD_SHADOW, SPACING } from '../styles/tokens';
import { Touchable } from './Touchable';

/** With onPress and label, the whole card is one control. */
export function Card({ style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { backgroundColor: colors.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW },
});
