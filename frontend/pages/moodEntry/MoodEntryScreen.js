import { useEffect, useState } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useMoodStore } from '../../stores/moodStore';
import { MoodEditor } from './MoodEditor';

export function MoodEntryScreen({ route }) {
  const { moodEntryId, mood } = route.params ?? {};
  const loadMood = useMoodStore((state) => state.loadMood);
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ loaded, error }, setResult] = useState({});

  useEffect(() => {
    loadMood(moodEntryId).then(
      (result) => setResult({ loaded: result }),
      (loadError) => setResult({ error: loadError }),
    );
  }, [loadMood, moodEntryId, attemptCount]);

  if (loaded) return <MoodEditor entry={loaded.entry} draft={loaded.draft} initialMood={mood} />;
  return (
    <Screen>
      <StackHeader isModal />
      {error ? (
        <ErrorState error={error} onRetry={() => setAttemptCount(attemptCount + 1)} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
