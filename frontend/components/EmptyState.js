import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { SessionArt } from './SessionArt';

/** Says why there is nothing to show. children hold the next step, usually a Button. */
export function EmptyState({ title, message, focus = 'stress', children }) {
  return (
    <View style={styles.container}>
      <SessionArt seed={title} focus={focus} size={132} isRound />
      <View style={styles.text}>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    padding: SPACING.screen,
  },
  text: { gap: 6, maxWidth: 320 },
});
