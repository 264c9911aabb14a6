import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { MAX_QUERY_LENGTH } from '../../domain/timeline';
import { useJournalStore } from '../../stores/journalStore';
import { SPACING } from '../../styles/tokens';

export function SearchField() {
  const query = useJournalStore((state) => state.query);
  const searchEntries = useJournalStore((state) => state.searchEntries);
  return (
    <TextField
      label="Search text and tags"
      placeholder="Search text and tags"
      icon="magnify"
      value={query}
      onChangeText={(text) => void searchEntries(text)}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      trailing={
        query !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            iconSize={20}
            color="textMuted"
            onPress={() => searchEntries('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.screen, marginBottom: 6 },
});
