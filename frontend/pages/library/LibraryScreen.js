import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { useReloadWhenStale } from '../../components/hooks/useReloadWhenStale';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { PROMPTS, SESSIONS } from '../../content/catalog';
import { interleaveByFocus } from '../../domain/library';
import { useFavoriteStore } from '../../stores/favoriteStore';
import { COACH_BUTTON_CLEARANCE, SPACING } from '../../styles/tokens';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryFilters } from './LibraryFilters';
import { LibrarySessionRow, PromptRow } from './LibraryRows';
import { TimerSheet } from './TimerSheet';

function createSessionSegment(kind, label, itemsName) {
  const items = interleaveByFocus(SESSIONS.filter((session) => session.kind === kind));
  return { value: kind, label, itemsName, items, targetType: 'session', Row: LibrarySessionRow };
}

const SEGMENTS = [
  createSessionSegment('meditation', 'Meditation', 'meditations'),
  createSessionSegment('hypnosis', 'Hypnosis', 'hypnosis sessions'),
  createSessionSegment('subliminal', 'Subliminal', 'subliminal tracks'),
  {
    value: 'prompt',
    label: 'Prompts',
    itemsName: 'prompts',
    items: interleaveByFocus(PROMPTS),
    targetType: 'prompt',
    Row: PromptRow,
  },
];

const NO_FILTERS = { focus: null, isFavoritesOnly: false };

export function LibraryScreen() {
  const [segmentValue, setSegmentValue] = useState(SEGMENTS[0].value);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isTimerOpen, setIsTimerOpen] = useState(false);
  const { favoriteIds, error, loadFavorites } = useFavoriteStore((state) => state);
  useReloadWhenStale(loadFavorites);

  const { items, itemsName, targetType, Row } = SEGMENTS.find(
    (segment) => segment.value === segmentValue,
  );
  // Only the favorites filter needs the database, so everything else is listed without waiting.
  const listedItems = items.filter(
    (item) =>
      (!filters.focus || item.focus === filters.focus) &&
      (!filters.isFavoritesOnly || favoriteIds?.[targetType].has(item.id)),
  );

  function renderEmptyState() {
    if (filters.isFavoritesOnly && !favoriteIds) {
      return error ? <ErrorState error={error} onRetry={loadFavorites} /> : <LoadingState />;
    }
    return <LibraryEmptyState itemsName={itemsName} filters={filters} onChange={setFilters} />;
  }

  return (
    <Screen isTab>
      <TabHeader title="Library">
        <Button
          label="Timer"
          icon="timer-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsTimerOpen(true)}
        />
      </TabHeader>
      <View style={styles.segments}>
        <SegmentedControl
          label="Kind"
          options={SEGMENTS}
          value={segmentValue}
          onChange={setSegmentValue}
        />
      </View>
      <LibraryFilters filters={filters} onChange={setFilters} />
      <FlatList
        // A new list starts at its top.
        key={`${segmentValue} ${filters.focus} ${filters.isFavoritesOnly}`}
        data={listedItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <Row item={item} />}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={styles.list}
      />
      {isTimerOpen && <TimerSheet onClose={() => setIsTimerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.screen },
  list: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: 2,
    paddingBottom: COACH_BUTTON_CLEARANCE,
  },
});
