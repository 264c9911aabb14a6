import { useState } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { toggleItem } from '../../domain/arrays';
import { getEmotionLabel, MAX_EMOTION_COUNT, orderEmotionsForMood } from '../../domain/mood';

const COLLAPSED_EMOTION_COUNT = 6;

export function EmotionPicker({ mood, selectedEmotions, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isFull = selectedEmotions.length >= MAX_EMOTION_COUNT;
  const visibleEmotions = orderEmotionsForMood(mood).filter(
    (emotion, index) =>
      isExpanded || index < COLLAPSED_EMOTION_COUNT || selectedEmotions.includes(emotion),
  );

  return (
    <ChipGroup>
      {visibleEmotions.map((emotion) => (
        <Chip
          key={emotion}
          label={getEmotionLabel(emotion)}
          isSelected={selectedEmotions.includes(emotion)}
          disabled={isFull && !selectedEmotions.includes(emotion)}
          onPress={() => onChange(toggleItem(selectedEmotions, emotion))}
        />
      ))}
      {!isExpanded && <Chip label="More" icon="chevron-down" onPress={() => setIsExpanded(true)} />}
    </ChipGroup>
  );
}
