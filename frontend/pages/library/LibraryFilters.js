import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FOCUS_LABELS, FOCUSES } from '../../domain/focus';
import { SPACING } from '../../styles/tokens';

/** filters is {focus, isFavoritesOnly}; a null focus means all. */
export function LibraryFilters({ filters, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.content]}
    >
      <Chip
        label="Favorites"
        icon="heart-outline"
        isSelected={filters.isFavoritesOnly}
        onPress={() => onChange({ ...filters, isFavoritesOnly: !filters.isFavoritesOnly })}
      />
      <View role="radiogroup" aria-label="Focus" style={styles.row}>
        {[null, ...FOCUSES].map((focus) => (
          <Chip
            key={focus ?? 'all'}
            role="radio"
            label={FOCUS_LABELS[focus] ?? 'All'}
            isSelected={focus === filters.focus}
            onPress={() => onChange({ ...filters, focus })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 8 },
  content: { paddingHorizontal: SPACING.screen, paddingVertical: 8 },
});
