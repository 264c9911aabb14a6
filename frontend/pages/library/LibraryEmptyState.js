import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FOCUS_LABELS } from '../../domain/focus';

/** Names the filters that match nothing, and offers to remove one. */
export function LibraryEmptyState({ itemsName, filters, onChange }) {
  const { focus, isFavoritesOnly } = filters;
  const itemsText = isFavoritesOnly ? `favorite ${itemsName}` : itemsName;
  const focusText = focus ? ` for ${FOCUS_LABELS[focus].toLowerCase()}` : '';
  return (
    <EmptyState
      title={`No ${itemsText}${focusText}`}
      message={
        isFavoritesOnly
          ? 'Tap the heart on anything you’d like to come back to.'
          : 'Another focus may have what you need.'
      }
      focus={focus ?? 'gratitude'}
    >
      {isFavoritesOnly ? (
        <Button
          label={`Browse ${itemsName}`}
          variant="secondary"
          onPress={() => onChange({ ...filters, isFavoritesOnly: false })}
        />
      ) : (
        <Button
          label="Show every focus"
          variant="secondary"
          onPress={() => onChange({ ...filters, focus: null })}
        />
      )}
    </EmptyState>
  );
}
