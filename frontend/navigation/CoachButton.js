import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { PALETTE } from '../styles/tokens';

export function CoachButton({ origin }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Open coach"
      icon="chat-processing-outline"
      iconSize={26}
      color={PALETTE.navy}
      onPress={() => navigation.navigate('Coach', { origin })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 14,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: PALETTE.accent,
    boxShadow: '0 4px 12px rgba(20, 36, 59, 0.28)',
  },
});
