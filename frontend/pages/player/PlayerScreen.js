import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { findSession } from '../../content/catalog';
import { usePlayerStore } from '../../stores/playerStore';
import { CompletionSheet } from './CompletionSheet';
import { SessionPlayer } from './SessionPlayer';
import { TranscriptSheet } from './TranscriptSheet';

function SessionNotFound({ onOpenLibrary }) {
  return (
    <Screen>
      <StackHeader isModal />
      <ScreenScrollView>
        <EmptyState
          title="We can’t find that session"
          message="It may have moved in an update. There are plenty more in the Library."
        >
          <Button label="Open the Library" onPress={onOpenLibrary} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function PlayerScreen({ navigation, route: { params } }) {
  const session = findSession(params.sessionId);
  const isFocused = useIsFocused();
  const completion = usePlayerStore((state) => state.completion);
  const openSession = usePlayerStore((state) => state.openSession);
  const isSessionCounted = usePlayerStore((state) => state.isSessionCounted);
  const endSession = usePlayerStore((state) => state.endSession);
  const closePlayer = usePlayerStore((state) => state.closePlayer);
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);

  // Depends on params, not on the id: a link to a session that has just ended starts it again.
  useEffect(() => {
    openSession(params.sessionId);
  }, [openSession, params]);

  // Going back from a counted session, by the button or Android Back, shows its completion first.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK' && isSessionCounted()) {
          event.preventDefault();
          endSession();
        } else {
          closePlayer();
        }
      }),
    [navigation, isSessionCounted, endSession, closePlayer],
  );

  if (!session) {
    return (
      <SessionNotFound onOpenLibrary={() => navigation.popTo('Tabs', { screen: 'Library' })} />
    );
  }
  return (
    <>
      <SessionPlayer session={session} onOpenTranscript={() => setIsTranscriptOpen(true)} />
      {isFocused && completion && <CompletionSheet completion={completion} />}
      {isFocused && !completion && isTranscriptOpen && (
        <TranscriptSheet session={session} onClose={() => setIsTranscriptOpen(false)} />
      )}
    </>
  );
}
