import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDateFormatter } from '../../components/hooks/useDateFormatter';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TimelineList } from '../../components/timeline/TimelineList';
import { useJournalStore } from '../../stores/journalStore';
import { useTagStore } from '../../stores/tagStore';
import { useTodayStore } from '../../stores/todayStore';

function FilteredTimeline({ localDate, tagId, emptyState }) {
  const createFilteredTimeline = useJournalStore((state) => state.createFilteredTimeline);
  const [timelineStore] = useState(() => createFilteredTimeline({ localDate, tagId }));
  const timeline = useStore(timelineStore);
  useReloadWhenStale(timeline.reloadRows);
  return <TimelineList timeline={timeline} emptyState={emptyState} />;
}

/** The timeline of one day or one tag. */
export function EntriesScreen({ navigation, route }) {
  const { localDate, tagId } = route.params;
  const { formatRelativeDate } = useDateFormatter();
  const todayDate = useTodayStore((state) => state.moment.localDate);
  const tagName = useTagStore((state) => state.tags.find((tag) => tag.id === tagId)?.name);
  return (
    <Screen>
      <StackHeader
        title={localDate ? formatRelativeDate(localDate, todayDate) : (tagName ?? 'Deleted tag')}
        subtitle={localDate ? 'Entries from this day' : 'Entries with this tag'}
      />
      <FilteredTimeline
        key={localDate ?? tagId}
        localDate={localDate}
        tagId={tagId}
        emptyState={
          <EmptyState
            title="No entries here"
            message={
              localDate
                ? 'Nothing was logged on this day, and that’s fine.'
                : 'Add this tag to a mood or a journal entry to see it here.'
            }
          >
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
