import { useState } from 'react';
import { toggleItem } from '../domain/arrays';
import { useTagStore } from '../stores/tagStore';
import { Chip, ChipGroup } from './Chip';
import { TagNameSheet } from './TagNameSheet';

const COLLAPSED_TAG_COUNT = 12;

export function TagPicker({ selectedIds, onChange }) {
  const tags = useTagStore((state) => state.tags);
  const createTag = useTagStore((state) => state.createTag);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const visibleTags = tags.filter(
    (tag, index) => isExpanded || index < COLLAPSED_TAG_COUNT || selectedIds.includes(tag.id),
  );

  return (
    <ChipGroup>
      {visibleTags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          isSelected={selectedIds.includes(tag.id)}
          onPress={() => onChange(toggleItem(selectedIds, tag.id))}
        />
      ))}
      {visibleTags.length < tags.length && (
        <Chip label="All tags" icon="chevron-down" onPress={() => setIsExpanded(true)} />
      )}
      <Chip label="New tag" icon="plus" onPress={() => setIsCreating(true)} />
      {isCreating && (
        <TagNameSheet
          title="New tag"
          submitLabel="Add tag"
          onSubmit={async (name) => onChange([...selectedIds, await createTag(name)])}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ChipGroup>
  );
}
