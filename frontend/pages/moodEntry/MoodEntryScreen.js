import { useCallback } from 'react';
import { ModalLoader } from '../../components/ModalLoader';
import { useMoodStore } from '../../stores/moodStore';
import { MoodEditor } from './MoodEditor';

export function MoodEntryScreen({ route }) {
  const { moodEntryId, mood } = route.params ?? {};
  const loadMood = useMoodStore((state) => state.loadMood);
  const load = useCallback(() => loadMood(moodEntryId), [loadMood, moodEntryId]);
  return (
    <ModalLoader load={load}>
      {({ entry, draft }) => <MoodEditor entry={entry} draft={draft} initialMood={mood} />}
    </ModalLoader>
  );
}
