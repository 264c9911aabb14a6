import { useEffect, useRef } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createMoment } from '../../domain/localDay';
import { useCoachStore } from '../../stores/coachStore';
import { useServices } from '../../stores/context';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { UnsentCrisisNotice } from './CrisisNotice';
import { MessageRow } from './MessageRow';

const PRIVACY_NOTE = 'Your journal is never sent to the coach.';

function PrivacyNote({ onPress }) {
  return (
    <Touchable
      label={PRIVACY_NOTE}
      accessibilityHint="Shows what is sent"
      onPress={onPress}
      style={styles.privacyNote}
    >
      <Icon name="lock-outline" size={15} color="textMuted" />
      <AppText variant="caption" color="textMuted" align="center" style={styles.privacyText}>
        {PRIVACY_NOTE}
      </AppText>
    </Touchable>
  );
}

/** Scrolls to a message that was just sent, and announces how it was answered. */
function useFollowConversation(listRef, newestMessage) {
  const wasPendingRef = useRef(false);
  const { role, status, text } = newestMessage;

  useEffect(() => {
    if (status === 'pending') {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    } else if (wasPendingRef.current) {
      const announcement = role === 'assistant' ? text : 'No reply. You can retry.';
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    wasPendingRef.current = status === 'pending';
  }, [listRef, role, status, text]);
}

/** messages are newest first, and the list is inverted: its header is at the bottom. */
export function MessageList({ messages, canRetry, onShowSharedData }) {
  const listRef = useRef(null);
  const { formatRelativeDate } = useDateFormatter();
  const { localDate: todayDate, timeZone } = useServices().clock.getMoment();
  const hasOlderMessages = useCoachStore((state) => state.hasOlderMessages);
  const loadOlderMessages = useCoachStore((state) => state.loadOlderMessages);
  useFollowConversation(listRef, messages[0]);

  const getLocalDate = (message) => createMoment(message.createdAt, timeZone).localDate;

  function renderMessage({ item: message, index }) {
    const localDate = getLocalDate(message);
    const olderMessage = messages[index + 1];
    const isNewDay = localDate !== (olderMessage ? getLocalDate(olderMessage) : todayDate);
    return (
      <MessageRow
        message={message}
        dayLabel={isNewDay ? formatRelativeDate(localDate, todayDate) : null}
        canRetry={message.status === 'failed' && canRetry}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Conversation"
      data={messages}
      renderItem={renderMessage}
      onEndReached={loadOlderMessages}
      ListHeaderComponent={UnsentCrisisNotice}
      ListFooterComponent={hasOlderMessages ? null : <PrivacyNote onPress={onShowSharedData} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end places a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.screen },
  privacyNote: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginBottom: 4,
  },
  privacyText: { flexShrink: 1 },
});
