import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { describeError } from '../../domain/errors';
import { useTodayStore } from '../../stores/todayStore';
import { COACH_BUTTON_CLEARANCE, SPACING } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { ErrorText } from '../ErrorText';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { LoadingState } from '../LoadingState';
import { TimelineRow } from './TimelineRow';

export function SectionHeading({ children }) {
  return (
    <AppText variant="captionStrong" color="textMuted" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

function NextPageError({ error, onRetry }) {
  return (
    <View>
      <ErrorText message={describeError(error)} />
      <Button label="Try again" variant="link" onPress={onRetry} />
    </View>
  );
}

/** Shows the state of a timeline store, grouped by day unless it is filtered to one day. */
export function TimelineList({ timeline, header, emptyState, hasCoachButton = false }) {
  const { filter, rows, hasMore, error, loadNextPage, reloadRows } = timeline;
  const { formatRelativeDate } = useDateFormatter();
  const todayDate = useTodayStore((state) => state.moment.localDate);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderRow({ item: row, index }) {
    const isFirstOfDay = !filter.localDate && row.localDate !== rows[index - 1]?.localDate;
    return (
      <View style={styles.item}>
        {isFirstOfDay && (
          <SectionHeading>{formatRelativeDate(row.localDate, todayDate)}</SectionHeading>
        )}
        <TimelineRow row={row} searchTerms={filter.searchTerms} />
      </View>
    );
  }

  function renderEmptyState() {
    if (error) return <ErrorState error={error} onRetry={reloadRows} />;
    return rows ? emptyState : <LoadingState />;
  }

  function renderFooter() {
    if (!rows || !hasMore) return null;
    if (error) return <NextPageError error={error} onRetry={() => loadNextPage()} />;
    return <LoadingState />;
  }

  return (
    <FlatList
      ref={listRef}
      testID="timeline"
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      onEndReached={error ? undefined : () => loadNextPage()}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasCoachButton && styles.coachButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom: 8 },
  coachButtonClearance: { paddingBottom: COACH_BUTTON_CLEARANCE },
  item: { paddingBottom: SPACING.gap },
  heading: { marginTop: 4, marginBottom: 8 },
});
