import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { PALETTE } from '../../styles/tokens';

export function Bubble({ isUser = false, style, ...props }) {
  return <Card style={[styles.bubble, isUser ? styles.user : styles.coach, style]} {...props} />;
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '84%', paddingHorizontal: 15, paddingVertical: 11, borderRadius: 18 },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: PALETTE.accent },
  coach: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
});
