import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { findSession } from '../../content/catalog';
import { usePlayerStore } from '../../stores/playerStore';
import { Completion, CompletionConfetti, getCompletionTitle } from './Completion';
import { SessionPlayer } from './SessionPlayer';
import { getTranscriptTitle, Transcript } from './Transcript';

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
  const completion = usePlayerStore((state) => state.completion);
  const openSession = usePlayerStore((state) => state.openSession);
  const isSessionCounted = usePlayerStore((state) => state.isSessionCounted);
  const endSession = usePlayerStore((state) => state.endSession);
  const closePlayer = usePlayerStore((state) => state.closePlayer);
  const [transcriptSessionId, setTranscriptSessionId] = useState(null);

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

  // Both contents use one Sheet element. A session can end while its transcript is open, and iOS
  // cannot present a modal while it dismisses another.
  function renderSheet() {
    if (completion) {
      const goBack = () => navigation.goBack();
      return (
        <Sheet
          title={getCompletionTitle(completion)}
          onClose={goBack}
          overlay={<CompletionConfetti completion={completion} />}
        >
          <Completion completion={completion} onClose={goBack} />
        </Sheet>
      );
    }
    if (transcriptSessionId !== session.id) return null;
    const closeTranscript = () => setTranscriptSessionId(null);
    return (
      <Sheet title={getTranscriptTitle(session)} onClose={closeTranscript}>
        <Transcript session={session} onClose={closeTranscript} />
      </Sheet>
    );
  }

  return (
    <>
      <SessionPlayer
        session={session}
        onOpenTranscript={() => setTranscriptSessionId(session.id)}
      />
      {renderSheet()}
    </>
  );
}
