import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SessionRow } from '../../components/SessionRow';
import { findSession } from '../../content/catalog';
import { detectCrisis } from '../../domain/crisis';
import { useCoachStore } from '../../stores/coachStore';
import { PALETTE, SPACING } from '../../styles/tokens';
import { Bubble } from './Bubble';
import { CrisisNotice } from './CrisisNotice';
import { TypingIndicator } from './TypingIndicator';

function UserMessage({ message, canRetry }) {
  const retryMessage = useCoachStore((state) => state.retryMessage);
  const isCrisis = useMemo(() => detectCrisis(message.text), [message.text]);
  const isPending = message.status === 'pending';
  return (
    <>
      <Bubble isUser>
        <AppText selectable color={PALETTE.navy} accessibilityHint="Your message">
          {message.text}
        </AppText>
      </Bubble>
      {message.status === 'failed' && (
        <View style={styles.failure}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <AppText variant="caption" color="danger">
            No reply
          </AppText>
          <Button
            label="Retry"
            icon="refresh"
            variant="secondary"
            isCompact
            disabled={!canRetry}
            onPress={() => retryMessage(message)}
            style={styles.retryButton}
          />
        </View>
      )}
      {isCrisis && <CrisisNotice isNew={isPending} />}
      {isPending && <TypingIndicator />}
    </>
  );
}

function CoachMessage({ message }) {
  const navigation = useNavigation();
  const sessions = message.suggestedSessionIds.map(findSession).filter(Boolean);
  return (
    <>
      <Bubble>
        <AppText selectable accessibilityHint="Your coach’s reply">
          {message.text}
        </AppText>
      </Bubble>
      {sessions.map((session) => (
        <View key={session.id} style={styles.session}>
          <SessionRow
            session={session}
            onPress={() => navigation.navigate('Player', { sessionId: session.id })}
          />
        </View>
      ))}
    </>
  );
}

/** dayLabel is set on the first message of a day. */
export const MessageRow = memo(function MessageRow({ message, dayLabel, canRetry }) {
  return (
    <View style={styles.row}>
      {dayLabel && (
        <AppText variant="footnoteStrong" color="textMuted" align="center">
          {dayLabel}
        </AppText>
      )}
      {message.role === 'user' ? (
        <UserMessage message={message} canRetry={canRetry} />
      ) : (
        <CoachMessage message={message} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingBottom: SPACING.gap },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
  retryButton: { marginLeft: 8 },
  session: { width: '92%' },
});
