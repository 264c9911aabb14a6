import { StyleSheet, View } from 'react-native';
import { FOCUS_LABELS } from '../domain/focus';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { SessionArt } from './SessionArt';
import { Touchable } from './Touchable';

export function formatSessionLength(session) {
  return `${Math.round(session.durationSec / 60)} min`;
}

/** A session's card, named by its title. A trailing control replaces the play icon. */
export function SessionRow({
  session,
  detail = `${formatSessionLength(session)} · ${FOCUS_LABELS[session.focus]}`,
  onPress,
  trailing,
}) {
  return (
    <Card style={styles.card}>
      <Touchable
        label={session.title}
        accessibilityHint={detail}
        onPress={onPress}
        style={styles.target}
      >
        <SessionArt seed={session.id} focus={session.focus} />
        <View style={styles.text}>
          <AppText variant="heading">{session.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
        {!trailing && <Icon name="play-circle" size={38} color="primary" />}
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 6 },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 10 },
  text: { flex: 1, gap: 2 },
});
