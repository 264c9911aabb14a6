import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TimelineList } from '../../components/timeline/TimelineList';
import { useJournalStore } from '../../stores/journalStore';
import { DraftList } from './DraftList';
import { SearchField } from './SearchField';

export function JournalScreen({ navigation }) {
  // query is left out, so that a keystroke renders the list only when its results arrive.
  const journal = useJournalStore(useShallow(({ query, ...state }) => state));
  const { filter, drafts, draftsError, loadDrafts, reloadRows, searchEntries } = journal;
  const isSearching = filter.searchTerms.length > 0;
  const openNewEntry = () => navigation.navigate('JournalEditor');

  useReloadWhenStale(reloadRows);
  useFocusEffect(useCallback(() => void loadDrafts(), [loadDrafts]));

  const emptyState = isSearching ? (
    <EmptyState title="No matches" message="Try fewer words, or the name of a tag." focus="sleep">
      <Button label="Show all entries" variant="secondary" onPress={() => searchEntries('')} />
    </EmptyState>
  ) : (
    <EmptyState
      title="Write your first entry"
      message="A line or two is plenty. What you write stays on this phone."
      focus="gratitude"
    >
      <Button label="Start writing" onPress={openNewEntry} />
    </EmptyState>
  );

  return (
    <Screen isTab>
      <TabHeader title="Journal">
        <Button label="Write" icon="pencil-outline" isCompact onPress={openNewEntry} />
      </TabHeader>
      <SearchField />
      <TimelineList
        timeline={journal}
        header={isSearching ? null : <DraftList drafts={drafts} error={draftsError} />}
        emptyState={emptyState}
        hasCoachButton
      />
    </Screen>
  );
}
