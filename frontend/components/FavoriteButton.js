import { useFavoriteStore } from '../stores/favoriteStore';
import { PALETTE } from '../styles/tokens';
import { useToastAction } from './hooks/useToastAction';
import { IconButton } from './IconButton';

/** The heart of a session or prompt. The screen that shows it loads the favorites. */
export function FavoriteButton({
  targetType,
  targetId,
  targetName,
  color = 'textMuted',
  selectedColor = PALETTE.heart,
}) {
  const isFavorite = useFavoriteStore(
    (state) => state.favoriteIds?.[targetType].has(targetId) ?? false,
  );
  const toggleAction = useToastAction(useFavoriteStore((state) => state.toggleFavorite));
  return (
    <IconButton
      role="checkbox"
      label={`Favorite ${targetName}`}
      aria-checked={isFavorite}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? selectedColor : color}
      onPress={() => toggleAction.run(targetType, targetId)}
    />
  );
}
